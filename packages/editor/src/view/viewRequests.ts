import { EditorView } from '@codemirror/view';
import type { ViewRequests } from '@tabbed/core';
import type { Handlers, Page } from '../page';

const clamp = (value: number, max: number) => Math.max(1, Math.min(value, max));

export function viewRequests(page: Page): Handlers<keyof ViewRequests> {
  return {
    configure(options) {
      page.options = options;
      page.panes.refresh();
    },

    arrange: (arrangement) => page.panes.arrange(arrangement),

    act: ({ action, text }) => page.act(action, text),

    goTo({ line, column }) {
      const { view } = page;
      if (!view) return;
      const { from, length } = view.state.doc.line(clamp(line, view.state.doc.lines));
      const anchor = from + clamp(column, length + 1) - 1;
      view.dispatch({ selection: { anchor }, effects: EditorView.scrollIntoView(anchor, { y: 'center' }) });
    },

    selectedText() {
      const state = page.view?.state;
      return state?.sliceDoc(state.selection.main.from, state.selection.main.to) ?? '';
    },

    focus: () => page.panes.focus(),
  };
}
