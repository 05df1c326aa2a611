import type { FileFormat } from '@tabbed/core';
import type { FileRef } from '../platform/files/types';
import type { OpenDocument } from './openDocument';
import { rememberFile } from './recents';
import type { Workspace } from './workspace';

interface Receipt {
  /** The text that the file holds, as the page holds it, and the document's version then. */
  key: string;
  version: number;
  hash: string;
  format: FileFormat;
  /** Where it went, for Save as. */
  file?: FileRef;
}

/** Records that a file holds one version of the document. What was typed since stays unsaved. */
export async function markSaved(
  workspace: Workspace,
  document: OpenDocument,
  receipt: Receipt,
): Promise<void> {
  const { key, version, hash, format, file } = receipt;
  const { id, journal } = document;
  if (!journal) return;
  workspace.editor.tell('markSaved', { id, key, version });
  const modified = journal.version !== version;
  // A draft that is still needed keeps its snapshot. One that leaned on the old file must lean on the new.
  if (!modified || !journal.base.snapshot) journal.rebase({ version, snapshot: null });
  document.noticedHash = null;
  document.set({
    ...(file && { file, name: file.name }),
    fileHash: hash,
    savedFormat: format,
    savedVersion: version,
    modified,
    orphaned: false,
    problem: null,
    lastSavedAt: new Date().toISOString(),
  });
  rememberFile(workspace.recents, document);
  await workspace.drafts.store(document);
}
