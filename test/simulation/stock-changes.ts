import { acceptFindings, readFindings } from '@stockbook/device/attention/findings';
import { readFarm } from '@stockbook/device/device';
import { addRecord } from '@stockbook/device/records/save-record';
import { saveTreatment } from '@stockbook/device/records/treatments';
import { goAhead } from '@stockbook/domain/corrections/question';
import { addDays } from '@stockbook/domain/values/day';
import { refuse } from '@stockbook/domain/values/refusal';

const ANSWERED = { answer: goAhead };

/** Most of what this phone thinks is somewhere, so that two phones often take more than there is. */
function mostOfAPlace({ device, farmId, random, words }) {
  const stocked = device.workingSet
    .list(farmId, 'balances')
    .filter((each) => each.quantityMilli > 0);
  if (stocked.length === 0) refuse('', 'There is no stock.');
  const { stockTypeId, locationId, quantityMilli } = random.pick(stocked);
  return {
    ...{ stockTypeId, locationId, reference: words },
    date: addDays(device.today(), -random.between(0, 10)),
    quantityMilli: Math.ceil(quantityMilli / 1500) * 1000,
  };
}

function treat(at) {
  const dose = { kind: 'treatment', product: at.words, meatDays: at.random.pick([28, 400]) };
  const input = {
    ...mostOfAPlace(at),
    ...dose,
    ...(at.random.chance(0.6) && { quantityMilli: 0 }),
  };
  return saveTreatment(at.device, at.farmId, input, ANSWERED);
}

function take(at) {
  const move = { kind: 'transfer', toLocationId: at.pick('locations').id };
  const input = { ...mostOfAPlace(at), ...at.random.pick([move, { kind: 'sale' }]) };
  return addRecord(at.device, at.farmId, input, ANSWERED);
}

async function acceptShortfall({ device, farmId }) {
  const found = await readFarm(device, farmId, (farm) => readFindings(farm, 'shortfall', 1));
  await acceptFindings(device, farmId, found);
}

/** More of `USER_CHANGES`, which make shortfalls and move withheld stock. */
export const STOCK_CHANGES = [
  ['treat', 2, treat],
  ['sell or move most of a place', 4, take],
  ['accept a shortfall', 1, acceptShortfall],
];
