import { bookmarkSchema } from '@tabbed/core';
import * as v from 'valibot';
import type { OpenDocument } from './openDocument';
import type { Workspace } from './workspace';

/** The bookmarks of a file as it is saved, by its uri. A tab's own are stored with its draft. */
export const fileBookmarksSchema = v.object({ id: v.string(), bookmarks: v.array(bookmarkSchema) });

/** Keeps documents level with the page's bookmarks, and each file with those of its unedited document. */
export function keepBookmarks({ editor, tabs, fileBookmarks }: Workspace): void {
  const remember = ({ state }: OpenDocument) => {
    const { file, modified, bookmarks } = state;
    if (!file || modified) return;
    const stored = fileBookmarks.get(file.uri)?.bookmarks ?? [];
    if (JSON.stringify(stored) === JSON.stringify(bookmarks)) return;
    if (bookmarks.length > 0) fileBookmarks.put({ id: file.uri, bookmarks });
    else fileBookmarks.remove(file.uri);
  };
  tabs.subscribe(() => tabs.state.documents.forEach(remember));
  editor.on('bookmarks', ({ id, bookmarks }) => tabs.find(id)?.set({ bookmarks: [...bookmarks] }));
}
