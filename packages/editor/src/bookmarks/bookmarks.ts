import type { Text, Transaction } from '@codemirror/state';
import type { Bookmark } from '@tabbed/core';
import { followLines } from './follow';

/** How many overwriting changes can be undone with the bookmarks put back exactly. */
const REMEMBERED = 20;

/** A document's bookmarks, in the order of their lines. No change to the text ever removes one. */
export class Bookmarks {
  all: readonly Bookmark[] = [];
  private earlier: { text: Text; marks: readonly Bookmark[] }[] = [];

  /** A bookmark past the end of `text` moves to its last line. */
  set(marks: readonly Bookmark[], text: Text): void {
    this.all = marks
      .map((mark) => ({ ...mark, line: Math.min(mark.line, text.lines) }))
      .sort((a, b) => a.line - b.line);
  }

  has(line: number): boolean {
    return this.all.some((mark) => mark.line === line);
  }

  /** True if the change moved any. */
  follow(edit: Transaction): boolean {
    const { all } = this;
    if (all.length === 0) return false;
    const { startState, newDoc, changes } = edit;
    const lines = all.map(({ line }) => line);
    const followed = followLines(lines, startState.doc, newDoc, changes);
    const travelling = edit.isUserEvent('undo') || edit.isUserEvent('redo');
    const known = travelling ? this.earlier.find(({ text }) => text.eq(newDoc))?.marks : undefined;
    if (followed.some(({ guessed }) => guessed)) {
      this.earlier = [{ text: startState.doc, marks: all }, ...this.earlier].slice(0, REMEMBERED);
    }
    const moved = all.map((mark, index) => ({
      ...mark,
      line: known?.find(({ id }) => id === mark.id)?.line ?? followed[index]!.line,
    }));
    if (moved.every(({ line }, index) => line === lines[index])) return false;
    this.set(moved, newDoc);
    return true;
  }
}
