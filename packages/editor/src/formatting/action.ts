import { isolateHistory } from '@codemirror/commands';
import { formatChanges } from '.';
import type { Action } from '../actions/types';
import type { Page } from '../page';
import { languageOf } from '../view/language';

const running = new WeakMap<Page, AbortController>();

export function cancelFormat(page: Page): void {
  running.get(page)?.abort();
}

/** Formats the active pane's document as one undo step. Typing goes on meanwhile, and wins. */
export const format: Action = async (view, { page }) => {
  const { state } = view;
  const pane = page.panes.active;
  const { document } = pane;
  const language = languageOf(state);
  const job = new AbortController();
  let phase: 'unchanged' | 'ended' = 'ended';
  cancelFormat(page);
  running.set(page, job);
  page.emit('formatting', { phase: 'started' });
  try {
    const changes = await formatChanges(state, language, page.options!.settings, page.workers, job.signal);
    const stale =
      pane.document !== document || view.state.doc !== state.doc || languageOf(view.state).id !== language.id;
    if (stale) throw new Error('The document changed while Format was running, so the result was dropped.');
    if (changes.empty) phase = 'unchanged';
    else view.dispatch({ changes, annotations: isolateHistory.of('full'), scrollIntoView: true });
  } catch (error) {
    if (!job.signal.aborted) throw error;
  } finally {
    if (running.get(page) === job) page.emit('formatting', { phase });
  }
};
