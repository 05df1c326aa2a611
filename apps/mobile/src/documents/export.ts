import type { OpenDocument } from './openDocument';
import { stageText } from './stageText';
import { withTextKey, type Workspace } from './workspace';

/** Shares a copy of the text in an encoding of the user's choice or, when it can't be edited, the file as saved. */
export async function exportDocument(workspace: Workspace, document: OpenDocument): Promise<void> {
  const { access, dialogs, editor, files, writer } = workspace;
  const { file, name, readOnly, format, savedFormat } = document.state;
  if (file && (readOnly || access.state.locked)) return files.share(file.uri, name);
  const chosen = await dialogs.ask('format', {
    name,
    current: format,
    saved: savedFormat,
    confirm: 'Export',
  });
  if (!chosen || chosen === 'reopen' || !access.demand()) return;
  await withTextKey(workspace, async (key) => {
    await editor.call('hold', { id: document.id, key });
    const ready = await stageText(workspace, document, key, chosen);
    if (ready) await writer.share(ready.staged, name);
  });
}
