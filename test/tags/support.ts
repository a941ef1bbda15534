import { readHerd } from '@stockbook/device/animals/read-herd';
import { readLife } from '@stockbook/device/animals/read-life';
import { animalsForTags } from '@stockbook/device/animals/save-animal';
import { ledgerSource } from '@stockbook/device/ledger/source';
import { withReadings } from '@stockbook/domain/animals/readings';
import { withheldOn } from '@stockbook/domain/ledger/withheld-stock';
import { weightGainReport } from '@stockbook/domain/reports/weight-gain';
import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import { correctedFarm, TODAY } from '../corrections/support';

export { asked, TODAY } from '../corrections/support';

/** A farm whose animals go by their VIDs. */
export async function taggedFarm() {
  const farm = await correctedFarm();
  const { device, farmId } = farm;
  const setup = () => device.workingSet.setup(farmId);
  const ids = {};
  const idOf = async (vid) =>
    (ids[vid] ??= (await animalsForTags(device, farmId, [{ vid }]))[0].animal.id);
  const herd = () => readHerd(device, farmId);
  const now = async (vid) => (await herd()).get(await idOf(vid));
  return {
    ...farm,
    setup,
    idOf,
    herd,
    now,
    life: async (vid) => readLife(device, farmId, await idOf(vid)),
    /** `tags` is as "A=300 B=320 C". */
    async tag(date, kind, tags, fields = {}, ...answers) {
      const readings = [];
      for (const [vid, kg] of tags.split(' ').map((each) => each.split('=')))
        readings.push({ id: await idOf(vid), weightMilli: kg && kg * 1000 });
      const usual = {
        treatment: { product: 'Drench', meatDays: 28 },
        transfer: { toLocationId: farm.south },
      }[kind];
      const input = { ...usual, ...withoutUndefined(withReadings(readings)), ...fields };
      return farm.add(date, kind, readings.length, input, ...answers);
    },
    where: async (vid) => setup().locationName((await now(vid)).locationId),
    isWithheld: async (vid) => !!withheldOn([(await now(vid)).withheld], TODAY),
    gain: async () =>
      (
        await weightGainReport(
          ledgerSource(device, farmId),
          { from: '2020-01-01', to: TODAY },
          setup(),
        )
      )[0].gainPerDay,
    at: async (locationId) =>
      (await farm.stockOf(farm.ewes)).locations.find((each) => each.locationId === locationId),
  };
}
