import type { Contact } from '@stockbook/domain/model/contact';
import type { Fee, RecordKind } from '@stockbook/domain/model/record';
import type { Fields } from '@stockbook/domain/model/row';
import { compareNames, nameKey } from '@stockbook/domain/model/setup';
import { addMonths } from '@stockbook/domain/values/day';
import { groupBy } from '@stockbook/domain/values/group-by';
import { type Device, farmSetup, readFarm } from '../device';
import { changeFarm, type FarmChange } from '../farm-change';
import { listRecords } from '../records/list-records';
import { writeNamed } from '../setup/named-rows';
import { readTable } from '../store/rows';
import { selectBodies } from '../store/sqlite';

const MOST_OFFERED = 3;

function firstOfEach<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  return [...groupBy(items, keyOf).values()].flatMap((alike) => alike.slice(0, 1));
}

/** The contacts of the account's other farms that this one lacks, one of each name. */
export async function contactsElsewhere(device: Device, farmId: string): Promise<Contact[]> {
  const own = new Set((await farmSetup(device, farmId)).contacts.map(({ name }) => nameKey(name)));
  const contacts = await device.store.read((sql) =>
    selectBodies<Contact>(
      sql,
      `SELECT body FROM farm_rows WHERE table_name = 'contacts' AND deleted_at IS NULL
         AND copy IN (SELECT copy FROM farm_copies WHERE live AND farm_id <> ?)`,
      [farmId],
    ),
  );
  const lacking = contacts
    .filter(({ name }) => !own.has(nameKey(name)))
    .sort((a, b) => compareNames(a.name, b.name) || b.updatedAt - a.updatedAt);
  return firstOfEach(lacking, ({ name }) => nameKey(name));
}

/** Gives the farm's contact of that name, added if need be. Notes are one client's business, and stay. */
export async function contactNamed(
  change: FarmChange,
  { name, role, phone }: Fields<Contact>,
): Promise<string> {
  const known = (await change.setup()).contacts.find(
    (each) => nameKey(each.name) === nameKey(name),
  );
  return (known ?? (await writeNamed(change, 'contacts', undefined, { name, role, phone }))).id;
}

export function takeContact(
  device: Device,
  farmId: string,
  contact: Fields<Contact>,
): Promise<string> {
  return changeFarm(device, farmId, (change) => contactNamed(change, contact));
}

export interface UsualFees {
  fees: Fee[];
  contactName?: string;
  otherFarmName?: string;
}

/** The fees of the past year's trades on any farm: this contact's first, then this farm's, then the latest. */
export async function usualFees(
  device: Device,
  farmId: string,
  kind: RecordKind,
  contactName = '',
): Promise<UsualFees[]> {
  const { currency } = (await farmSetup(device, farmId)).farm;
  const from = addMonths(device.today(), -12);
  const farms = device.workingSet.farms().filter(({ farm }) => farm.currency === currency);
  const byFarm = farms.map(async ({ farm }) => {
    const { records } = await listRecords(device, farm.id, { kind, from });
    const contacts = await readFarm(device, farm.id, (copy) => readTable(copy, 'contacts'));
    return records.map(({ date, contactId, fees = [], docketFees = [] }) => ({
      date,
      fees: [...docketFees, ...fees],
      contactName: contacts.find(({ id }) => id === contactId)?.name,
      otherFarmName: farm.id === farmId ? undefined : farm.name,
    }));
  });
  const charged = (await Promise.all(byFarm)).flat().filter(({ fees }) => fees.length > 0);
  const dealtWith = (usual: UsualFees): string => nameKey(usual.contactName ?? '');
  const distance = (usual: UsualFees): number =>
    2 * Number(contactName !== '' && dealtWith(usual) !== nameKey(contactName)) +
    Number(Boolean(usual.otherFarmName));
  charged.sort((a, b) => distance(a) - distance(b) || b.date.localeCompare(a.date));
  return firstOfEach(charged, dealtWith).slice(0, MOST_OFFERED);
}
