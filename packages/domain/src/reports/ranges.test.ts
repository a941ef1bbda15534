import { expect, test } from 'vitest';
import { presetRange } from './ranges';

test.each([
  ['thisMonth', '2024-02-10', 7, '2024-02-01', '2024-02-10'],
  ['lastMonth', '2024-03-31', 7, '2024-02-01', '2024-02-29'],
  ['thisYear', '2026-06-30', undefined, '2025-07-01', '2026-06-30'],
  ['thisYear', '2026-07-01', 7, '2026-07-01', '2026-07-01'],
  ['lastYear', '2026-07-01', 7, '2025-07-01', '2026-06-30'],
  ['lastYear', '2024-03-15', 3, '2023-03-01', '2024-02-29'],
  ['lastYear', '2026-12-31', 1, '2025-01-01', '2025-12-31'],
  ['twelveMonths', '2024-02-29', 7, '2023-03-01', '2024-02-29'],
])('%s on %s, in a year from month %s, is %s to %s', (preset, today, yearStartMonth, from, to) => {
  expect(presetRange(preset, today, { yearStartMonth })).toEqual({ from, to });
});
