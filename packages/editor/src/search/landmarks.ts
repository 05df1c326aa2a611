import type { Page } from '../page';

/** The places in the active document that must stay with their text through Replace all, ascending. */
export function landmarksOf({ panes }: Page): number[] {
  const { active } = panes;
  const positions = [active, panes.other(active)].map((pane) =>
    pane.document === active.document ? pane.position : active.document?.positions[pane.index],
  );
  return positions.flatMap((at) => (at ? [at.anchor, at.head, at.top] : [])).sort((a, b) => a - b);
}
