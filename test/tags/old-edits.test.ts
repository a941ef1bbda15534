import { readFarm } from '@stockbook/device/device';
import { withRelatedTypes } from '@stockbook/device/ledger/related-types';
import { expect, test } from 'vitest';
import { taggedFarm } from './support';

test('an old edit replays the types that a tag could cross between, and no others', async () => {
  const farm = await taggedFarm();
  const { ewes, lambs, steers } = farm;
  const related = async (id) =>
    new Set(
      await readFarm(farm.device, farm.farmId, (copy) =>
        withRelatedTypes(copy, '2025-11-05', [id]),
      ),
    );
  await farm.tag('2025-10-01', 'opening', 'A B');
  await farm.add('2025-10-01', 'opening', 5, { stockTypeId: steers });
  await farm.add('2025-11-02', 'opening', 5, { stockTypeId: lambs });
  expect(await related(lambs)).toEqual(new Set([lambs]));

  await farm.tag('2025-12-01', 'birth', 'C', { stockTypeId: lambs });
  expect(await related(lambs)).toEqual(new Set([lambs, ewes]));
  expect(await related(ewes)).toEqual(new Set([lambs, ewes]));
  expect(await related(steers)).toEqual(new Set([steers]));
});
