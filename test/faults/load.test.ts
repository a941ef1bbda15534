import { expect, test } from 'vitest';
import { runLoad } from '../../bench/load/load';

test('no acknowledged record is lost when a server is killed and the database cut off under load', async () => {
  const result = await runLoad({ phones: 20, recordsEach: 600 });
  expect(result).toMatchObject({ stored: 12_000, lost: 0, phonesBehind: 0 });
  expect(result.connectionsCut).toBeGreaterThan(0);
});
