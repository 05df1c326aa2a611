import { editorColors, type ColorScheme } from '@tabbed/core';

/** The strip above a pane of a split, which names its document and marks the pane that takes the typing. */
export class Caption {
  private readonly element = document.createElement('div');

  constructor(pane: HTMLElement) {
    this.element.className = 'pane-caption';
    Object.assign(this.element.style, {
      flex: 'none',
      padding: '4px 12px',
      font: "12px/17px 'JetBrains Mono', monospace",
      overflow: 'hidden',
      whiteSpace: 'nowrap',
      textOverflow: 'ellipsis',
      userSelect: 'none',
    });
    // The press makes its pane the active one, which then takes the keyboard over from the other.
    this.element.addEventListener('mousedown', (event) => event.preventDefault());
    pane.append(this.element);
  }

  /** No name hides it. */
  show(name: string | undefined, active: boolean, scheme: ColorScheme): void {
    const colors = editorColors[scheme];
    this.element.textContent = name ?? '';
    this.element.hidden = name === undefined;
    this.element.setAttribute('aria-current', String(active));
    Object.assign(this.element.style, {
      color: active ? colors.text : colors.gutter,
      background: active ? colors.selection : colors.activeLine,
      boxShadow: active ? `inset 3px 0 ${colors.text}` : 'none',
    });
  }
}
