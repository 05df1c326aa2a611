import type { Page } from '../page';

/** Tells the app of the gestures that it answers: a right click, and a tap on a fold marker. */
export function listenForGestures(page: Page, root: HTMLElement): void {
  root.addEventListener('contextmenu', (event) => {
    // Android sends this for a long press too, which belongs to the native selection menu.
    if (!page.view || ['touch', 'pen'].includes((event as PointerEvent).pointerType)) return;
    event.preventDefault();
    page.emit('contextMenu', { x: event.clientX, y: event.clientY });
  });
  const onClick = ({ target }: Event) => {
    const cell = (target as Element).closest('.cm-foldGutter .cm-gutterElement, .cm-foldPlaceholder');
    if (cell?.hasChildNodes()) page.emit('foldTapped', null);
  };
  // Capturing, because the click replaces the marker.
  root.addEventListener('click', onClick, true);
}
