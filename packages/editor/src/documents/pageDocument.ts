import { ChangeSet, type EditorState, type StateEffect, type Text } from '@codemirror/state';
import type { PaneIndex, ParamsOf, PerPane, Position } from '@tabbed/core';
import { Bookmarks } from '../bookmarks/bookmarks';
import { SharedHistory } from './sharedHistory';

/** A document as one pane last showed it. */
export interface Parked {
  state: EditorState;
  scroll: StateEffect<unknown>;
}

type Stored = Omit<ParamsOf<'open'>[0], 'key' | 'replaces' | 'bookmarks'>;

export class PageDocument {
  /** The text that the file holds, where that is known. */
  saved: { text: Text; version: number } | null = null;
  /** Only the start has loaded. */
  partial = false;
  /** Where each pane starts, if it has nothing parked. */
  readonly positions: [Position | null, Position | null];
  readonly parked: [Parked | null, Parked | null] = [null, null];
  readonly bookmarks = new Bookmarks();
  lastEditedIn: PaneIndex | null = null;

  private constructor(
    readonly id: string,
    readonly history: SharedHistory,
    public version: number,
    positions: PerPane<Position | null>,
  ) {
    this.positions = [...positions];
  }

  static preview(id: string, start: Text): PageDocument {
    return Object.assign(new PageDocument(id, new SharedHistory(start), 0, [null, null]), { partial: true });
  }

  /** Replays changes on `base`. Those that came after the stored history can be undone too. */
  static restore(
    base: Text,
    { id, version, changes, savedVersion, history, positions }: Stored,
  ): PageDocument {
    const last = version + changes.length;
    const usable = history && history.version >= version && history.version <= last ? history : null;
    let text = base;
    let shared: SharedHistory | null = null;
    let saved: PageDocument['saved'] = null;
    for (let at = version; ; at++) {
      if (at === savedVersion) saved = { text, version: at };
      if (at === (usable?.version ?? version)) shared = new SharedHistory(text, usable?.json);
      if (at === last) break;
      const change = ChangeSet.fromJSON(JSON.parse(changes[at - version]!));
      shared?.replay(change);
      text = shared?.text ?? change.apply(text);
    }
    return Object.assign(new PageDocument(id, shared!, last, positions), { saved });
  }

  get text(): Text {
    return this.history.text;
  }

  get modified(): boolean {
    return !this.saved?.text.eq(this.text);
  }

  /** Brings a pane's place in the document up to date with a change made while it showed another. */
  follow(pane: PaneIndex, changes: ChangeSet): void {
    const parked = this.parked[pane];
    const position = this.positions[pane];
    if (parked) {
      const state = parked.state.update({ changes, filter: false }).state;
      this.parked[pane] = { state, scroll: parked.scroll.map(changes) ?? parked.scroll };
    } else if (position) {
      const map = (offset: number) => changes.mapPos(Math.min(offset, changes.length));
      this.positions[pane] = {
        anchor: map(position.anchor),
        head: map(position.head),
        top: map(position.top),
      };
    }
  }
}
