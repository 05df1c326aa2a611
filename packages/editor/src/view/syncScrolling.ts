import type { PerPane } from '@tabbed/core';
import type { Pane } from './pane';

/** While `enabled`, the pane that the user last touched leads, and the other scrolls by as much. */
export function syncScrolling(panes: PerPane<Pane>, enabled: () => boolean): void {
  let leader: Pane | null = null;
  panes.forEach((pane, index) => {
    const scroller = pane.view.scrollDOM;
    const follower = panes[1 - index]!.view.scrollDOM;
    let last = { top: 0, left: 0 };
    for (const type of ['pointerdown', 'wheel', 'focusin', 'keydown']) {
      scroller.addEventListener(type, () => (leader = pane), { passive: true });
    }
    scroller.addEventListener('scroll', () => {
      const { scrollTop: top, scrollLeft: left } = scroller;
      if (leader === pane && enabled()) follower.scrollBy(left - last.left, top - last.top);
      last = { top, left };
    });
  });
}
