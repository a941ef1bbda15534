import { readFarm } from '@stockbook/device/device';
import { readDocket } from '@stockbook/device/dockets/read-docket';
import { saveDocket } from '@stockbook/device/dockets/save-docket';
import { goAhead } from '@stockbook/domain/corrections/question';

export const ACCOUNT_SALE = {
  reference: 'AS 5521',
  taxRateE4: 150_000,
  docketFees: [
    { label: 'Commission', basis: 'percent', valueE4: 55_000 },
    { label: 'Freight', basis: 'amount', valueE4: 9_600_000 },
    { label: 'Levy', basis: 'perHead', valueE4: 7500 },
  ],
};

export const docketOn = ({ device, farmId }, id) =>
  readFarm(device, farmId, (farm) => readDocket(farm, id));

export const headOf = ({ lines }) => lines.map(({ quantityMilli }) => quantityMilli / 1000);

/** Joins these trades' dockets, and gives their lines these [head, price]. Any more are split from the first. */
export async function enterDocket(
  farm,
  trades,
  priced,
  { terms = {}, reconcile = false, answer = goAhead } = {},
) {
  const dockets = await Promise.all(trades.map(({ id }) => docketOn(farm, id)));
  const opened = dockets.flatMap(({ lines }) => lines);
  const lines = priced.map(([head, price], at) => ({
    id: opened[at]?.id ?? farm.device.newId(),
    splitFromId: opened[at] ? opened[at].splitFromId : opened[0].id,
    fields: { quantityMilli: head * 1000, priceMode: 'perHead', pricePerHeadE4: price * 10_000 },
  }));
  return saveDocket(farm.device, farm.farmId, { opened, lines, terms, reconcile }, { answer });
}
