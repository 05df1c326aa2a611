import { openFolder, revealInFolder, showFolder } from '../documents/folders/browse';
import { replaceInFolder } from '../documents/folders/replace';
import { needsFile } from './fileCommands';
import { documentCommand, type Command } from './types';

export const folderCommands: Command[] = [
  {
    id: 'openFolder',
    title: 'Open folder',
    icon: 'folder-open-outline',
    run: ({ workspace }) => openFolder(workspace),
  },
  {
    id: 'searchFolder',
    title: 'Search in folder',
    icon: 'search-outline',
    keys: ['Mod+Shift+F'],
    run({ workspace }) {
      const latest = workspace.folders.state.items.at(-1);
      return latest ? showFolder(workspace, latest) : openFolder(workspace);
    },
  },
  {
    id: 'replaceInFolder',
    title: 'Replace all in folder',
    icon: 'repeat-outline',
    edits: true,
    hidden: true,
    run: ({ workspace }) => replaceInFolder(workspace),
  },
  documentCommand({
    id: 'revealInFolder',
    title: 'Reveal in folder',
    icon: 'folder-outline',
    tabOnly: true,
    unavailable: needsFile,
    run: ({ workspace, document: { state } }) => state.file && revealInFolder(workspace, state.file),
  }),
];
