import { MAX_SEARCHED_FILES, messageOf, type Query } from '@tabbed/core';
import { FileError } from '../../platform/files/types';
import { ensureLoaded } from '../open';
import type { Workspace } from '../workspace';
import { isExpiry } from './browse';
import type { FoundFile, Hit } from './folderView';
import { withHeldFile } from './heldFile';
import { Progress } from './progress';
import { walk } from './walk';

/** Reading a file is mostly waiting, so several are read at once. */
const FILES_AT_ONCE = 8;
/** Matches past these previews are still counted, and replaced. */
const LINES_PER_FILE = 100;
const LINES_IN_ALL = 20_000;

/** Takes a list such as `js, .ts *.d.ts`. An empty one lets every name through. */
export function extensionFilter(list: string): (name: string) => boolean {
  const endings = (list.toLowerCase().match(/[^\s,;*.][^\s,;]*/g) ?? []).map((extension) => `.${extension}`);
  return (name) => endings.length === 0 || endings.some((ending) => name.toLowerCase().endsWith(ending));
}

/** Searches what the user would see on opening the file, which is a tab's text if that has unsaved edits. */
async function searchFile(
  workspace: Workspace,
  file: FoundFile,
  job: { query: Query; maxLines: number },
): Promise<Hit | null> {
  const { editor, tabs } = workspace;
  const tab = tabs.state.documents.find(({ state }) => state.modified && state.file?.uri === file.uri);
  if (tab) await ensureLoaded(workspace, tab);
  if (tab?.state.status === 'ready' && !tab.closed) {
    const matches = await editor.call('searchFile', { ...job, source: { id: tab.id } });
    return matches.count > 0 ? { ...matches, file, hash: null } : null;
  }
  return withHeldFile(workspace, file, async (source, contents) => {
    const matches = await editor.call('searchFile', { ...job, source });
    return matches.count > 0 ? { ...matches, file, hash: await contents.hash() } : null;
  });
}

/** Searches the granted folder that is on screen. What goes wrong is left in the view, not thrown. */
export async function searchFolder(workspace: Workspace): Promise<void> {
  const { folderView, files, editor } = workspace;
  const { folder, query, extensions } = folderView.state;
  if (!folder || !query.pattern) return;
  const progress = new Progress(folderView, 'search', (cancelled) => {
    cancelled.end('cancelled');
    editor.tell('stopFileSearch');
  });
  const skip = (file: FoundFile, error: unknown) => progress.skipped.push({ file, reason: messageOf(error) });
  const included = extensionFilter(extensions);
  let lines = 0;

  const begin = (file: FoundFile) => {
    const job = { query, maxLines: lines < LINES_IN_ALL ? LINES_PER_FILE : 0 };
    const outcome = searchFile(workspace, file, job).then(
      (hit) => ({ hit }),
      (error: unknown) => ({ error }),
    );
    // Results are taken in the order of the files, whichever is ready first.
    return async () => {
      const result = await outcome;
      progress.files++;
      if ('error' in result) {
        // Any other fault lies with the pattern or the page, and every file would meet it.
        if (!(result.error instanceof FileError)) throw result.error;
        skip(file, result.error);
      } else if (result.hit) {
        progress.hits.push(result.hit);
        progress.matches += result.hit.count;
        lines += result.hit.lines.length;
      }
      progress.changed();
    };
  };

  try {
    const underWay: (() => Promise<void>)[] = [];
    let begun = 0;
    for await (const listed of walk(files, folder.id, skip)) {
      for (const file of listed) {
        if (!included(file.name) || ++begun > MAX_SEARCHED_FILES) continue;
        if (underWay.length === FILES_AT_ONCE) await underWay.shift()?.();
        if (!progress.running) return;
        underWay.push(begin(file));
      }
      if (begun > MAX_SEARCHED_FILES || !progress.running) break;
    }
    for (const finish of underWay) await finish();
    progress.end(begun > MAX_SEARCHED_FILES ? 'at-limit' : 'done');
  } catch (error) {
    if (!progress.running) return;
    folderView.reset({ expired: isExpiry(error) });
    if (!isExpiry(error)) folderView.set({ error: messageOf(error) });
  }
}
