import type { ViewRequests } from '@tabbed/core';
import type { Handlers, Page } from '../page';
import { moveCaret } from './moveCaret';

export function viewRequests(page: Page): Handlers<keyof ViewRequests> {
  return {
    configure(options) {
      page.options = options;
      page.panes.refresh();
    },

    arrange: (arrangement) => page.panes.arrange(arrangement),

    act: ({ action, text }) => page.act(action, text),

    goTo({ line, column }) {
      if (page.view) moveCaret(page.view, line, column);
    },

    selectedText() {
      const state = page.view?.state;
      if (state) page.recorder.copied(state);
      return state?.sliceDoc(state.selection.main.from, state.selection.main.to) ?? '';
    },

    focus: () => page.panes.focus(),
  };
}
