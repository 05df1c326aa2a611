import { counted } from '../counted';
import type { Workspace } from '../documents/workspace';
import { documentCommand, type Command } from './types';

/** Runs `work` if the find bar has a pattern to work with, and otherwise opens it. */
const withPattern =
  (work: (workspace: Workspace) => Promise<void>) =>
  ({ workspace }: { workspace: Workspace }) => {
    const { open, query } = workspace.find.state;
    return open && query.pattern ? work(workspace) : workspace.find.show();
  };

const step = (backwards: boolean) => withPattern(({ editor }) => editor.call('findNext', { backwards }));

const replace = (all: boolean) =>
  withPattern(async ({ editor, find, notices }) => {
    const count = await editor.call('replace', { replacement: find.state.replacement, all });
    if (count === null) {
      if (!find.state.error)
        notices.inform('Nothing was replaced: the text or the pattern changed meanwhile.');
    } else if (all) {
      notices.inform(`Replaced ${counted(count, 'match', 'matches')}.`);
    }
  });

export const findCommands: Command[] = [
  documentCommand({
    id: 'find',
    title: 'Find',
    icon: 'search-outline',
    keys: ['Mod+F'],
    run: ({ workspace }) => workspace.find.show(),
  }),
  documentCommand({
    id: 'findNext',
    title: 'Find next',
    icon: 'chevron-down',
    keys: ['F3'],
    run: step(false),
  }),
  documentCommand({
    id: 'findPrevious',
    title: 'Find previous',
    icon: 'chevron-up',
    keys: ['Shift+F3'],
    run: step(true),
  }),
  documentCommand({
    id: 'replace',
    title: 'Replace',
    icon: 'repeat-outline',
    edits: true,
    run: replace(false),
  }),
  documentCommand({
    id: 'replaceAll',
    title: 'Replace all',
    icon: 'repeat-outline',
    edits: true,
    run: replace(true),
  }),
  {
    id: 'closeFind',
    title: 'Close find',
    icon: 'close',
    hidden: true,
    run({ workspace: { find, editor } }) {
      find.close();
      editor.focus();
    },
  },
];
