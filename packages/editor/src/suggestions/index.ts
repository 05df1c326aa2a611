import { Prec, type Extension } from '@codemirror/state';
import { keymap, ViewPlugin, type EditorView, type ViewUpdate } from '@codemirror/view';
import type { SuggestionList } from '@tabbed/core';
import { placeList } from './placement';
import { accept, dismiss, move, offerField, offerOf, suggest } from './state';

export { offerField as suggestions, suggest };

type Report = (list: SuggestionList | null) => void;

function measureList(view: EditorView): SuggestionList | null {
  const offer = offerOf(view.state);
  const word = offer && view.hasFocus && view.coordsAtPos(offer.from);
  if (!word) return null;
  const pane = view.scrollDOM.getBoundingClientRect();
  const { rows, ...place } = placeList(
    word,
    { width: innerWidth, height: innerHeight },
    offer.candidates.length,
  );
  if (rows === 0 || word.bottom < pane.top || word.top > pane.bottom) return null;
  const items = offer.candidates.slice(0, rows).map(({ kind, label }) => ({ kind, label }));
  return { ...place, items, selected: offer.selected };
}

/** Keeps the app's popup in step with the offer. It draws nothing, so it can't disturb an input method. */
class Reporter {
  shown: SuggestionList | null = null;

  constructor(
    private readonly view: EditorView,
    private readonly report: Report,
  ) {}

  update({ state }: ViewUpdate): void {
    if (offerOf(state)) this.measure();
    else this.show(null);
  }

  measure(): void {
    this.view.requestMeasure({ key: this, read: measureList, write: (list) => this.show(list) });
  }

  destroy(): void {
    this.show(null);
  }

  private show(list: SuggestionList | null): void {
    if (JSON.stringify(list) !== JSON.stringify(this.shown)) this.report(list);
    this.shown = list;
  }
}

/** The popup's keys, and the reports from which the app draws it. Idle in a state without `suggestions`. */
export function suggestionPopup(report: Report): Extension {
  const reporter = ViewPlugin.define((view) => new Reporter(view, report), {
    eventObservers: {
      scroll() {
        if (this.shown) this.measure();
      },
      blur: (_, view) => void dismiss(view),
    },
  });
  const shownRows = (view: EditorView) => view.plugin(reporter)?.shown?.items.length ?? 0;
  return [
    reporter,
    Prec.highest(
      keymap.of([
        { key: 'Ctrl-Space', run: suggest },
        { key: 'Escape', run: dismiss },
        { key: 'ArrowDown', run: (view) => move(1, shownRows(view))(view) },
        { key: 'ArrowUp', run: (view) => move(-1, shownRows(view))(view) },
        { key: 'Enter', run: accept(({ selected }) => selected) },
        { key: 'Tab', run: (view) => shownRows(view) > 0 && accept(({ selected }) => selected ?? 0)(view) },
      ]),
    ),
  ];
}

export function acceptSuggestion(view: EditorView, label: string): void {
  accept(({ candidates }) => candidates.findIndex((candidate) => candidate.label === label))(view);
}
