import assert from 'node:assert/strict';
import { readFindings } from '@stockbook/device/attention/findings';
import { readFarm } from '@stockbook/device/device';
import { stockAsAt } from '@stockbook/device/ledger/source';
import { comparePositions, destinationOf, placeKey } from '@stockbook/domain/ledger/placement';
import { KINDS, takesStock } from '@stockbook/domain/records/kinds';
import { addDays } from '@stockbook/domain/values/day';

/** How many are at each place, and the most that could have had one treatment, by sums alone. */
class PlainBook {
  onHand = new Map();
  treated = new Map();
  /** By record. */
  shortBy = new Map();

  constructor(records, treatment?) {
    for (const record of records) {
      const place = placeKey(record);
      const here = Math.max(0, this.onHand.get(place) ?? 0);
      if (record === treatment)
        this.treated.set(place, Math.min(record.quantityMilli || here, here));
      else if (takesStock(record.kind)) this.take(record, place, here);
      else if (KINDS[record.kind].effect === 'in') add(this.onHand, place, record.quantityMilli);
      else if (record.kind === 'count') this.leave(place, record.quantityMilli);
    }
  }

  private take(record, place, here) {
    const { id, kind, quantityMilli } = record;
    if (quantityMilli > here) this.shortBy.set(id, quantityMilli - here);
    const going = Math.min(this.treated.get(place) ?? 0, quantityMilli);
    this.leave(place, (this.onHand.get(place) ?? 0) - quantityMilli);
    if (KINDS[kind].effect !== 'move') return;
    const to = placeKey(destinationOf(record));
    add(this.treated, to, going);
    this.leave(to, (this.onHand.get(to) ?? 0) + quantityMilli);
  }

  private leave(place, quantityMilli) {
    this.onHand.set(place, quantityMilli);
    this.treated.set(place, Math.max(0, Math.min(this.treated.get(place) ?? 0, quantityMilli)));
  }
}

const add = (sums, key, more) => sums.set(key, (sums.get(key) ?? 0) + more);

async function checkShortfalls({ farmId, note }, { name, device }, records, notices) {
  const listed = await readFarm(device, farmId, (farm) => readFindings(farm, 'shortfall', 10_000));
  for (const [id, shortMilli] of new PlainBook(records).shortBy) {
    note('shortfall checked', id);
    const isListed = listed.some(
      (each) => each.record.id === id && each.quantityMilli >= shortMilli,
    );
    const isAccepted = notices.some(
      (each) => each.rowId === id && each.acceptedMilli >= shortMilli,
    );
    assert(isListed || isAccepted, `Hidden shortfall: ${name} does not list ${id}`);
  }
}

async function checkWithholding({ farmId, note }, { name, device }, records, treatment) {
  const lastDay = addDays(treatment.date, treatment.meatDays);
  const { treated } = new PlainBook(
    records.filter(({ date }) => date <= lastDay),
    treatment,
  );
  const { stockTypes } = await stockAsAt(device, farmId, lastDay);
  for (const { stockTypeId, locations } of stockTypes.filter(({ ageBands }) => ageBands)) {
    for (const { locationId, withheld } of locations) {
      const head = (treated.get(placeKey({ stockTypeId, locationId })) ?? 0) / 1000;
      if (head === 0) continue;
      note('withholding checked', treatment.id);
      const isNamed = withheld?.products.some(({ product }) => product === treatment.product);
      assert(isNamed && withheld.head >= head, `Lost withholding: ${treatment.id} on ${name}`);
    }
  }
}

/** Every phone lists each shortfall, and withholds all that each treatment could have reached. */
export async function checkStock(world, { transactions, notices }) {
  const records = transactions.filter(({ deletedAt }) => !deletedAt).sort(comparePositions);
  for (const phone of world.phones) {
    await checkShortfalls(world, phone, records, notices);
    for (const treatment of records.filter(({ meatDays }) => meatDays > 0)) {
      await checkWithholding(world, phone, records, treatment);
    }
  }
}
