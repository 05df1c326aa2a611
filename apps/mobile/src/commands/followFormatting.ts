import type { Workspace } from '../documents/workspace';

/** A quicker Format shows no notice. */
const SLOW_MS = 300;

/** Offers Cancel while a slow Format runs, whichever route started it. */
export function followFormatting({ editor, notices }: Workspace): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const end = () => {
    clearTimeout(timer);
    notices.dismiss('formatting');
  };
  const action = { title: 'Cancel', run: () => editor.tell('cancelFormat') };
  editor.on('lost', end);
  editor.on('formatting', ({ phase }) => {
    end();
    if (phase === 'unchanged') notices.inform('Already formatted.');
    if (phase !== 'started') return;
    timer = setTimeout(
      () => notices.show({ tone: 'info', text: 'Formatting…', action }, 'formatting'),
      SLOW_MS,
    );
  });
}
