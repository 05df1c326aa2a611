import { configurePage } from './commands/configurePage';
import { followTools } from './commands/followTools';
import { startWorkspace } from './documents/life';
import { createWorkspace, type Workspace } from './documents/workspace';
import type { Platform } from './platform/types';

/** Makes the app, less its screens. `life.started` says when its stored state is back. */
export function launch(platform: Platform): Workspace {
  const workspace = createWorkspace(platform);
  configurePage(workspace);
  followTools(workspace);
  startWorkspace(workspace).catch(workspace.notices.fail);
  return workspace;
}
