import { describe, expect, test } from 'vitest';
import { DARK, LIGHT } from './colours';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const level = parseInt(hex.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAPERS = ['ground', 'surface', 'sunken'];
const TINTS = ['greenSoft', 'amberSoft', 'redSoft'];
const GROUNDS_OF = {
  ink: [...PAPERS, ...TINTS],
  muted: [...PAPERS, ...TINTS],
  green: [...PAPERS, ...TINTS],
  amber: [...PAPERS, 'amberSoft'],
  red: [...PAPERS, 'redSoft'],
  onGreen: ['green'],
  onCover: ['cover', 'farHill'],
};
const PAIRS = Object.entries(GROUNDS_OF).flatMap(([text, grounds]) =>
  grounds.map((ground) => [text, ground]),
);

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s colours', (_, colours) => {
  test.each(PAIRS)('%s text on %s is 7:1 or better', (text, ground) => {
    expect(contrast(colours[text], colours[ground])).toBeGreaterThanOrEqual(7);
  });

  test.each(PAPERS)('the edge of a field on %s is 3:1 or better', (ground) => {
    expect(contrast(colours.outline, colours[ground])).toBeGreaterThanOrEqual(3);
  });
});
