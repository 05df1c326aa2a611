import { chordOf } from '@tabbed/core';
import { isAction } from '../actions';
import type { Page } from '../page';

/** Runs the command table's shortcuts. Actions run here and now, so that they stay in order with typing. */
export function listenForChords(page: Page, root: HTMLElement): void {
  const onKeyDown = (event: KeyboardEvent) => {
    const { options, view } = page;
    const chord = options && !event.isComposing && chordOf(event, options.apple);
    const command = chord && options.keys[chord];
    if (!command) return;
    event.preventDefault();
    event.stopPropagation();
    // The app explains what can't be done in a read-only text.
    if (isAction(command) && view && !view.state.readOnly) page.trigger(command);
    else page.emit('command', { command });
  };
  root.addEventListener('keydown', onKeyDown, true);
}
