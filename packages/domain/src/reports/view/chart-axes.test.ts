import { expect, test } from 'vitest';
import { createFormat } from '../../values/format';
import { chartAxes } from './chart-axes';

function labels(type, values, days = ['2026-01-01', '2026-01-11']) {
  const chart = { kind: 'line', type, days, series: [{ values }] };
  const { x, y } = chartAxes(chart, createFormat('en-NZ'), 4);
  return { x: x.ticks.map(({ label }) => label), y: y.ticks.map(({ label }) => label) };
}

test.each([
  ['weight', [50, 60], ['50', '55', '60']],
  ['weight', [39.5, 39.5], ['39', '40']],
  ['count', [1620, 3378], ['0', '1,000', '2,000', '3,000', '4,000']],
  ['count', [-10, 20], ['-10', '0', '10', '20']],
  ['money', [0, 0], ['0', '1']],
  ['money', [0, 15_781_500], ['0', '50k', '100k', '150k', '200k']],
  ['money', [0, 140_000_000], ['0', '0.5M', '1M', '1.5M']],
])('a %s axis over %j has round steps', (type, values, expected) => {
  expect(labels(type, values).y).toEqual(expected);
});

test('dates are days over a few weeks, and months over longer', () => {
  expect(labels('count', [1, 2]).x).toEqual(['1 Jan', '4 Jan', '7 Jan', '10 Jan']);
  expect(labels('count', [1, 2], ['2025-07-01', '2026-06-30']).x).toEqual([
    'Jul 2025',
    'Oct 2025',
    'Jan 2026',
    'Apr 2026',
  ]);
});
