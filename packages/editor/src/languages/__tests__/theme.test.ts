import { editorColors } from '@tabbed/core';
import { roles } from '../theme';

const linear = (hex) =>
  hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });

function contrast(...colors) {
  const [dark, light] = colors
    .map((hex) => linear(hex).reduce((sum, value, i) => sum + value * [0.2126, 0.7152, 0.0722][i], 0.05))
    .sort((a, b) => a - b);
  return light / dark;
}

/** Distance in the Oklab space, where about 0.02 is just noticeable. */
function distance(...colors) {
  const times = (rows, vector) => rows.map((row) => row.reduce((sum, n, i) => sum + n * vector[i], 0));
  const toCones = [
    [0.4122, 0.5363, 0.0514],
    [0.2119, 0.6807, 0.1074],
    [0.0883, 0.2817, 0.63],
  ];
  const toLab = [
    [0.2105, 0.7936, -0.0041],
    [1.978, -2.4286, 0.4506],
    [0.0259, 0.7828, -0.8087],
  ];
  const [a, b] = colors.map((hex) => times(toLab, times(toCones, linear(hex)).map(Math.cbrt)));
  return Math.hypot(...a.map((value, i) => value - b[i]));
}

describe.each(['light', 'dark'])('the %s colours', (scheme) => {
  it.each(['background', 'activeLine', 'selection', 'match'])('keep 4.5:1 on the %s', (surface) => {
    const faint = Object.keys(roles).filter(
      (role) => contrast(roles[role][scheme], editorColors[scheme][surface]) < 4.5,
    );
    expect(faint).toEqual([]);
  });

  it('tell the kinds of token from each other and from plain text', () => {
    const kinds = 'keyword type function property string escape number comment attribute directive'.split(
      ' ',
    );
    const colors = [...kinds.map((kind) => [kind, roles[kind][scheme]]), ['text', editorColors[scheme].text]];
    const alike = colors.flatMap(([kind, color], i) =>
      colors
        .slice(0, i)
        .flatMap(([other, second]) => (distance(color, second) < 0.06 ? `${kind}, ${other}` : [])),
    );
    expect(alike).toEqual([]);
  });
});
