import { EditorSelection, EditorState, type Extension, type Transaction } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { PaneIndex, Position } from '@tabbed/core';
import { bookmarkGutter } from '../bookmarks/gutter';
import type { PageDocument, Parked } from '../documents/pageDocument';
import type { Page } from '../page';
import { Caption } from './caption';
import { commonExtensions } from './extensions';
import { reportReadOnlyInput } from './readOnlyInput';
import { configuration, reconfiguration, type Setup } from './setup';

/** How long scrolling must rest before the app hears of it. */
const SCROLL_REST_MS = 200;

/** One view, which shows one document at a time. Every change that the user makes passes `dispatch`. */
export class Pane {
  readonly view: EditorView;
  readonly caption: Caption;
  document: PageDocument | null = null;
  private readonly extensions: Extension;
  /** The first character in view, as last measured. Measuring on each keystroke would force a layout. */
  private top = 0;
  private scrollTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly page: Page,
    readonly index: PaneIndex,
    readonly element: HTMLElement,
  ) {
    this.caption = new Caption(element);
    this.extensions = [
      reportReadOnlyInput(() => this.reportBlocked()),
      page.recorder.extension,
      commonExtensions(page),
      bookmarkGutter(() => this.document?.bookmarks),
    ];
    this.view = new EditorView({ dispatchTransactions: (transactions) => this.dispatch(transactions) });
    this.view.scrollDOM.addEventListener('scroll', () => {
      clearTimeout(this.scrollTimer);
      this.scrollTimer = setTimeout(() => this.reportScroll(), SCROLL_REST_MS);
    });
  }

  get position(): Position {
    const { anchor, head } = this.view.state.selection.main;
    return { anchor, head, top: this.top };
  }

  show(document: PageDocument, setup: Setup): void {
    if (document === this.document) {
      const effects = reconfiguration(this.view.state, setup);
      if (effects.length > 0) this.view.dispatch({ effects });
      return;
    }
    this.park();
    // A document's first showing in this pane starts where the other pane has it, or had it.
    const other = this.page.panes.other(this);
    document.positions[this.index] ??=
      other.document === document ? other.position : document.positions[other.index];
    const { state, scroll } = document.parked[this.index] ?? this.start(document, setup);
    document.parked[this.index] = null;
    this.document = document;
    this.top = document.positions[this.index]?.top ?? 0;
    if (!this.view.dom.isConnected) this.element.append(this.view.dom);
    this.view.setState(state);
    this.view.dispatch({ effects: [scroll, ...reconfiguration(state, setup)] });
    this.reportPosition();
  }

  clear(): void {
    if (!this.document) return;
    this.park();
    this.view.dom.remove();
    this.view.setState(EditorState.create());
  }

  /** Undoes or redoes. The caret goes to the change, unless the other pane shows it and made it. */
  travel(direction: 'undo' | 'redo'): void {
    const { document, view } = this;
    if (view.state.readOnly) return this.reportBlocked();
    const step = document?.history.travel(direction);
    if (!document || !step) return;
    const stays = document.lastEditedIn !== this.index && this.page.panes.other(this).document === document;
    const caret = stays ? {} : { selection: step.newSelection, scrollIntoView: true };
    const edit = view.state.update({ changes: step.changes, userEvent: direction, filter: false, ...caret });
    this.publish(document, edit);
    view.update([edit]);
    this.page.recorder.observe(edit);
    this.reportPosition();
  }

  /** Follows a change made in the other pane. */
  follow({ changes }: Transaction): void {
    this.view.update([this.view.state.update({ changes, filter: false })]);
    this.reportPosition();
  }

  private dispatch(transactions: readonly Transaction[]): void {
    const { document, view } = this;
    const edits = transactions.filter(({ docChanged }) => docChanged);
    if (edits.length > 0) {
      if (!document || view.state.readOnly) return this.reportBlocked();
      if (transactions[0]!.startState !== view.state) throw new RangeError('The text has changed meanwhile.');
      // The app hears first, so that a fault in drawing can't cost it a change.
      for (const edit of edits) {
        document.history.record(edit);
        document.lastEditedIn = this.index;
        this.publish(document, edit);
      }
    }
    view.update(transactions);
    for (const transaction of transactions) this.page.recorder.observe(transaction);
    if (transactions.some(({ docChanged, selection }) => docChanged || selection)) this.reportPosition();
  }

  private publish(document: PageDocument, edit: Transaction): void {
    const { id, modified } = document;
    this.page.emit('change', {
      id,
      version: ++document.version,
      change: JSON.stringify(edit.changes),
      modified,
    });
    if (document.bookmarks.follow(edit))
      this.page.emit('bookmarks', { id, bookmarks: document.bookmarks.all });
    const other = this.page.panes.other(this);
    if (other.document === document) other.follow(edit);
    else document.follow(other.index, edit.changes);
  }

  private start(document: PageDocument, setup: Setup): Parked {
    const { anchor = 0, head = 0, top = 0 } = document.positions[this.index] ?? {};
    const within = (offset: number) => Math.min(offset, document.text.length);
    const state = EditorState.create({
      doc: document.text,
      selection: EditorSelection.single(within(anchor), within(head)),
      extensions: [configuration(setup), this.extensions],
    });
    return { state, scroll: EditorView.scrollIntoView(within(top), { y: 'start', yMargin: top ? 0 : 100 }) };
  }

  private park(): void {
    if (!this.document) return;
    this.document.positions[this.index] = this.position;
    this.document.parked[this.index] = { state: this.view.state, scroll: this.view.scrollSnapshot() };
    this.document = null;
  }

  private reportScroll(): void {
    // A hidden page has no scroll position worth keeping.
    if (this.view.scrollDOM.clientHeight === 0) return;
    this.top = this.view.lineBlockAtHeight(this.view.scrollDOM.scrollTop).from;
    this.reportPosition();
  }

  private reportPosition(): void {
    if (!this.document) return;
    const { position } = this;
    const line = this.view.state.doc.lineAt(position.head);
    const column = position.head - line.from + 1;
    this.page.emit('position', {
      id: this.document.id,
      pane: this.index,
      position,
      line: line.number,
      column,
    });
  }

  private reportBlocked(): void {
    if (this.document) this.page.emit('blocked', { id: this.document.id });
  }
}
