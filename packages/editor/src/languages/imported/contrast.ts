import { editorColors, type ColorScheme } from '@tabbed/core';

const MIN_CONTRAST = 4.5;
const STEPS = 50;

const channels = (color: string) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

function luminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = channels(color)
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio of two `#RRGGBB` colours. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Darkens or lightens a colour just enough to be read on every surface of the scheme. */
export function readable(color: string, scheme: ColorScheme): string {
  const { background, activeLine, selection, match, text } = editorColors[scheme];
  const extreme = scheme === 'light' ? 0 : 255;
  for (let step = 0; step < STEPS; step++) {
    const mixed = `#${channels(color)
      .map((channel) => Math.round(channel + ((extreme - channel) * step) / STEPS))
      .map((channel) => channel.toString(16).padStart(2, '0'))
      .join('')}`;
    if ([background, activeLine, selection, match].every((under) => contrast(mixed, under) >= MIN_CONTRAST))
      return mixed;
  }
  return text;
}
