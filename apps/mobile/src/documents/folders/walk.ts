import type { FileRef, Files, FolderEntry } from '../../platform/files/types';
import type { FoundFile } from './folderView';

/** A replacement in these would break the repository. */
const VERSION_CONTROL = ['.git', '.hg', '.svn'];

const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** A folder's entries by name, its folders first. */
export async function listSorted(files: Files, uri: string): Promise<FolderEntry[]> {
  const keyed = (await files.list(uri)).map((entry) => ({
    entry,
    key: `${entry.kind === 'folder' ? 0 : 1}${entry.name.toLowerCase()}`,
  }));
  return keyed.sort((a, b) => compare(a.key, b.key)).map(({ entry }) => entry);
}

/**
 * The files under a folder, a listing at a time and the shallowest first. It fails only if the folder itself
 * can't be listed.
 */
export async function* walk(
  files: Files,
  uri: string,
  onUnlisted: (folder: FoundFile, error: unknown) => void = () => {},
): AsyncGenerator<FoundFile[]> {
  const waiting: FoundFile[] = [];
  const sortOut = (entries: FolderEntry[], parents: readonly FileRef[]) =>
    entries.flatMap(({ uri, name, kind }) => {
      if (kind === 'folder' && !VERSION_CONTROL.includes(name)) waiting.push({ uri, name, parents });
      return kind === 'file' ? { uri, name, parents } : [];
    });

  yield sortOut(await listSorted(files, uri), []);
  for (let folder; (folder = waiting.shift());) {
    try {
      yield sortOut(await listSorted(files, folder.uri), [...folder.parents, folder]);
    } catch (error) {
      onUnlisted(folder, error);
    }
  }
}
