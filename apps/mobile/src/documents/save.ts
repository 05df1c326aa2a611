import { messageOf, type FileFormat } from '@tabbed/core';
import type { FileRef } from '../platform/files/types';
import { discardDocument } from './discard';
import { detectLanguageOf, problemOf, readFile } from './load';
import type { OpenDocument } from './openDocument';
import { askAboutConflict, askAboutLostFile, askFormat } from './saveQuestions';
import { markSaved } from './saved';
import { stageText } from './stageText';
import { withTextKey, type Workspace } from './workspace';

/** Writes the document to its file, or asks for one. False if the user backed out. Failures are thrown. */
export function save(workspace: Workspace, document: OpenDocument): Promise<boolean> {
  return inTurn(workspace, document, async () => {
    const { file, format } = document.state;
    if (!file) return saveElsewhere(workspace, document);
    if (!document.dirty) return true;
    // The browser asks for leave to write only just after a gesture.
    await workspace.files.prepareToWrite(file.uri);
    const chosen = format.mixed ? await askFormat(workspace, document) : format;
    return chosen !== null && write(workspace, document, file, chosen, 'same file');
  });
}

export function saveAs(workspace: Workspace, document: OpenDocument): Promise<boolean> {
  return inTurn(workspace, document, () => saveElsewhere(workspace, document));
}

async function inTurn(
  workspace: Workspace,
  document: OpenDocument,
  work: () => Promise<boolean>,
): Promise<boolean> {
  if (!workspace.access.demand()) return false;
  try {
    return await document.queue.run(async () => {
      const { status, readOnly } = document.state;
      if (status !== 'ready' || readOnly) throw new Error('Its text isn’t wholly loaded.');
      return !document.closed && work();
    });
  } catch (error) {
    throw new Error(`${document.state.name} wasn’t saved. ${messageOf(error)}`, { cause: error });
  }
}

async function saveElsewhere(workspace: Workspace, document: OpenDocument): Promise<boolean> {
  const { files, writer, tabs } = workspace;
  const { file, name } = document.state;
  const pick = () => files.pickSaveTarget(name);
  const target = await (file ? writer.shield(file, pick) : pick());
  if (!target) return false;
  const format = await askFormat(workspace, document, target.name);
  const displaced = tabs.withFile(target.uri);
  if (!format || !(await write(workspace, document, target, format, 'picked file'))) {
    const text = `Nothing was saved. The system’s picker has left ${target.name} empty.`;
    if (target.uri !== file?.uri) workspace.notices.show({ tone: 'caution', text });
    return false;
  }
  // One file has one tab. Unsaved text in the other tab stays, as a change to a file that has moved on.
  if (displaced && displaced !== document && !displaced.dirty) await discardDocument(workspace, displaced);
  return true;
}

function write(
  workspace: Workspace,
  document: OpenDocument,
  target: FileRef,
  wanted: FileFormat,
  place: 'same file' | 'picked file',
): Promise<boolean> {
  const { editor, writer, drafts } = workspace;
  const formatBefore = document.state.format;
  return withTextKey(workspace, async (key) => {
    const { version, start } = await editor.call('hold', { id: document.id, key });
    // The draft must not lean on the file that is about to change.
    const draftStored = await drafts.store(document);
    const ready = await stageText(workspace, document, key, wanted);
    if (!ready) return false;
    const { staged, format } = ready;

    const verdict = await inspectTarget(workspace, document, target, place).catch(async (error: unknown) => {
      await writer.discard(staged);
      throw error;
    });
    if (verdict === null || typeof verdict === 'string') {
      await writer.discard(staged);
      if (verdict === 'reload') await readFile(workspace, document);
      return verdict === 'save as' && saveElsewhere(workspace, document);
    }

    await writer.commit(staged, target, verdict.hash, !draftStored);
    if (document.state.format === formatBefore) document.set({ format });
    const stored = markSaved(workspace, document, { key, version, format, hash: staged.hash, file: target });
    if (place === 'picked file') detectLanguageOf(workspace, document, start);
    await stored;
    return true;
  });
}

/** The hash of the bytes that may be written over, or what the user wants instead. */
async function inspectTarget(
  workspace: Workspace,
  document: OpenDocument,
  target: FileRef,
  place: 'same file' | 'picked file',
): Promise<{ hash: string } | 'save as' | 'reload' | null> {
  if (place === 'picked file') return { hash: await workspace.files.hash(target.uri) };
  for (let accepted = document.state.fileHash; ;) {
    let hash: string;
    try {
      hash = await workspace.files.hash(target.uri);
    } catch (error) {
      const problem = problemOf(error);
      if (problem.kind === 'failed') throw error;
      document.set({ problem });
      return askAboutLostFile(workspace, document, problem.message);
    }
    if (hash === accepted) return { hash };
    const answer = await askAboutConflict(workspace, document);
    if (answer !== 'overwrite') return answer;
    accepted = hash;
  }
}
