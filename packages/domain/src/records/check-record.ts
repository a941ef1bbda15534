import { countListed } from '../animals/readings';
import { priceProblems } from '../dockets/check-docket';
import { RECORD_FIELDS, type RecordInput } from '../model/record';
import type { FieldDescriptions } from '../model/record-fields/description';
import { ENTER_DAYS } from '../model/record-fields/treatment';
import type { Setup } from '../model/setup';
import { ALL_LIVESTOCK, isLivestock, type StockType, unitOf } from '../model/stock-type';
import { carcassWeightMicro, totalWeightMicro } from '../pricing/price';
import type { Day } from '../values/day';
import { ONE_MILLI } from '../values/decimal';
import { MapOf } from '../values/map-of';
import type { Problem } from '../values/refusal';
import { suitsOwner } from './defaults';
import { isTrade, KINDS, type RecordKind } from './kinds';

const MOST_HEAD = 100_000;
const MOST_WEIGHT_MICRO = 1e14;
const MAY_BE_NONE: readonly RecordKind[] = ['count', 'treatment', 'valuation'];
const NOT_BOTH = 'Give a total or an average weight, not both.';

export type LookUps = Pick<Setup, 'stockType' | 'location' | 'contact'>;

type Report = (field: string, message: string) => void;

function collect(check: (report: Report) => void): Problem[] {
  const problems: Problem[] = [];
  check((field, message) => problems.push({ field, message }));
  return problems;
}

/** The rules that need only the record. The server holds every backed-up record to them too. */
export function shapeProblems(record: RecordInput): Problem[] {
  return collect((report) => {
    if (record.quantityMilli === 0 && !MAY_BE_NONE.includes(record.kind) && !record.lostHead) {
      report('quantityMilli', 'Enter a number above zero.');
    }
    checkDestination(record, report);
    checkWeight(record, report);
    if (isTrade(record.kind)) {
      for (const { field, message } of priceProblems(record)) report(field, message);
    }
    if (record.kind === 'treatment') checkTreatment(record, report);
    else if (record.stockTypeId === ALL_LIVESTOCK) report('stockTypeId', 'Choose a stock type.');
    if (record.kind === 'scanning') checkScanning(record, report);
    if (record.mob && record.groupId) report('mob', 'Choose a mob or a group, not both.');
    if (record.animals) checkListed(record, report);
    checkFieldsSuitKind(record, report);
  });
}

function checkListed(record: RecordInput, report: Report): void {
  const listed = countListed(record);
  if (listed * ONE_MILLI > record.quantityMilli)
    report('quantityMilli', `It lists ${listed} by tag, so it needs at least ${listed} head.`);
  if (record.everywhere ?? record.stockTypeId === ALL_LIVESTOCK)
    report('animals', 'A record with tags needs one stock type and one location.');
}

/** The fields that each kind lacks, with their labels. */
const FOREIGN_FIELDS = new MapOf((kind: RecordKind) => {
  const described = Object.entries<FieldDescriptions[string]>(RECORD_FIELDS);
  const foreign = described.filter(([, { kinds }]) => !kinds.includes(kind));
  return new Map(foreign.map(([field, { label }]) => [field, label]));
});

function checkFieldsSuitKind(record: RecordInput, report: Report): void {
  const foreign = FOREIGN_FIELDS.at(record.kind);
  for (const field in record) {
    const label = foreign.get(field);
    if (label !== undefined && Reflect.get(record, field) !== undefined)
      report(field, `“${KINDS[record.kind].label}” has no “${label}”.`);
  }
}

/** The rules that need the farm's setup and the user's own today, so only a device applies them. */
export function entryProblems(record: RecordInput, setup: LookUps, today: Day): Problem[] {
  return collect((report) => {
    if (record.date > today) report('date', 'The date cannot be later than today.');
    for (const field of ['locationId', 'toLocationId', 'fedInId'] as const) {
      if (record[field] && !setup.location(record[field])) report(field, 'Choose a location.');
    }
    if (record.contactId && !setup.contact(record.contactId)) {
      report('contactId', 'Choose a contact.');
    }
    // The server cannot ask this, since a value in a currency that the farm has left is cleared.
    if (record.kind === 'valuation' && record.valueE4 === undefined)
      report('valueE4', 'Enter what each is worth.');
    const stockType = setup.stockType(record.stockTypeId);
    if (stockType) checkStockType(record, stockType, setup, report);
    else report('stockTypeId', 'Choose a stock type.');
  });
}

function checkStockType(
  record: RecordInput,
  type: StockType,
  setup: LookUps,
  report: Report,
): void {
  const { label, onlyFor = type.category } = KINDS[record.kind];
  if (onlyFor !== type.category) {
    const suits = onlyFor === 'livestock' ? 'livestock' : 'feed, fuel, wool and the like';
    report('stockTypeId', `“${label}” is for ${suits}, not ${type.name}.`);
  } else if (!suitsOwner(type, record.kind)) {
    const owner = setup.contact(type.ownerId)?.name ?? 'someone else';
    report(
      'stockTypeId',
      type.ownerId
        ? `“${label}” is for your own stock, and ${type.name} belong to ${owner}.`
        : `“${label}” is for other people’s stock, and ${type.name} have no other owner.`,
    );
  }
  if (isLivestock(type) && record.fedInId) report('fedInId', 'Only feed is fed out.');
  const head = record.quantityMilli / ONE_MILLI;
  if (isLivestock(type) && (!Number.isInteger(head) || head > MOST_HEAD)) {
    report('quantityMilli', 'Enter a whole number of head, from 1 to 100,000.');
  }
  if (!isLivestock(type) && record.ageMonths !== undefined) {
    report('ageMonths', 'Only livestock has an age.');
  }
  if (!isLivestock(type) && (record.mob ?? record.toMob ?? record.groupId ?? record.evenMix)) {
    report('mob', 'Only livestock runs in mobs.');
  }
  if (!isLivestock(type) && record.inYoung) report('inYoung', 'Only livestock can be pregnant.');
  if (!isLivestock(type) && record.animals) report('animals', 'Only livestock has tags.');
  if (!record.toStockTypeId) return;
  const becomes = setup.stockType(record.toStockTypeId);
  if (!becomes) report('toStockTypeId', 'Choose what they become.');
  else if (unitOf(becomes) !== unitOf(type)) {
    report('toStockTypeId', `${becomes.name} is not counted in ${unitOf(type)}.`);
  } else if (becomes.ownerId !== type.ownerId) {
    report('toStockTypeId', `${type.name} and ${becomes.name} have different owners.`);
  }
}

function checkDestination(record: RecordInput, report: Report): void {
  const { kind, toLocationId, toStockTypeId } = record;
  if (kind === 'transfer' && toLocationId === record.locationId && !record.toMob) {
    report('toLocationId', 'A transfer needs two different locations.');
  }
  if (kind === 'reclass' && (!toStockTypeId || toStockTypeId === record.stockTypeId)) {
    report('toStockTypeId', 'Choose a different stock type for them to become.');
  }
}

function checkTreatment(record: RecordInput, report: Report): void {
  if (!record.product?.trim()) report('product', 'Enter the product.');
  // A blank is never taken as 0, which would clear the stock for sale.
  if (record.meatDays === undefined) report('meatDays', ENTER_DAYS);
  if (record.lastDoseOn && record.lastDoseOn < record.date) {
    report('lastDoseOn', 'The last dose cannot be before the first.');
  }
  if (record.everywhere && record.locationId) {
    report('locationId', 'Choose one location or everywhere, not both.');
  }
}

function checkScanning(
  { quantityMilli, pregnantHead, foetuses }: RecordInput,
  report: Report,
): void {
  if (pregnantHead === undefined) report('pregnantHead', 'Enter how many were pregnant.');
  else if (pregnantHead * ONE_MILLI > quantityMilli)
    report('pregnantHead', 'More cannot be pregnant than were scanned.');
  else if (foetuses !== undefined && foetuses < pregnantHead)
    report('foetuses', 'There is at least one foetus for each pregnant female.');
  else if (foetuses && !pregnantHead) report('foetuses', 'None of them was pregnant.');
}

function checkWeight(record: RecordInput, report: Report): void {
  const { kind, totalWeightMilli, averageWeightMilli } = record;
  const liveMicro = totalWeightMicro(record) ?? 0;
  const carcassMicro = carcassWeightMicro(record) ?? 0;
  const weighed = liveMicro + carcassMicro > 0 || averageWeightMilli !== undefined;
  if (totalWeightMilli && averageWeightMilli) {
    report('totalWeightMilli', NOT_BOTH);
  } else if (record.carcassWeightMilli && record.averageCarcassWeightMilli) {
    report('carcassWeightMilli', NOT_BOTH);
  } else if (Math.max(liveMicro, carcassMicro) > MOST_WEIGHT_MICRO) {
    report('averageWeightMilli', 'That comes to more than 100,000,000 in all.');
  } else if (liveMicro > 0 && carcassMicro > liveMicro) {
    report('carcassWeightMilli', 'The carcass weight cannot be more than the live weight.');
  } else if ((kind === 'count' || kind === 'treatment' || KINDS[kind].offLedger) && weighed) {
    report('totalWeightMilli', `A ${kind} has no weight. Record a weighing as well.`);
  } else if (!weighed && kind === 'weighing') {
    report('totalWeightMilli', 'Enter the weight.');
  }
}
