import { chordLabel } from '@tabbed/core';
import { keysOf } from '../commands/keys';
import { commandById } from '../commands/table';
import { useDerived, useWorkspace } from './useWorkspace';

/** A command's first chord as the keyboard labels it, if it has one. */
export function useShortcutLabel(id: string): string | undefined {
  const workspace = useWorkspace();
  const command = commandById(id);
  const chord = useDerived([workspace.shortcuts], () => keysOf(workspace, command)[0] ?? command.systemKey);
  return chord && chordLabel(chord, workspace.platform.apple);
}
