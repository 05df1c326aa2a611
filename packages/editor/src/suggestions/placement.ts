import type { Rect } from '@codemirror/view';
import { SUGGESTION_ROW_HEIGHT } from '@tabbed/core';

const WIDTH = 260;
const MARGIN = 4;

/** Where a list of `count` rows goes, and how many fit: under the word, or over it if more fit there. */
export function placeList(word: Rect, page: { width: number; height: number }, count: number) {
  const fitting = (room: number) =>
    Math.max(0, Math.min(count, Math.floor((room - 2 * MARGIN) / SUGGESTION_ROW_HEIGHT)));
  const [below, above] = [fitting(page.height - word.bottom), fitting(word.top)];
  const width = Math.min(WIDTH, page.width - 2 * MARGIN);
  return {
    rows: Math.max(below, above),
    left: Math.max(MARGIN, Math.min(word.left, page.width - width - MARGIN)),
    top: below >= above ? word.bottom + MARGIN : word.top - MARGIN - above * SUGGESTION_ROW_HEIGHT,
    width,
  };
}
