import { ageInMonths } from '../ledger/age';
import { PERIODS } from '../ledger/placement';
import { describeAgeRange } from '../ledger/stock-words';
import { withheldOn } from '../ledger/withheld-stock';
import { type Animal, SEXES } from '../model/animal';
import type { StockRecord } from '../model/record';
import type { Setup } from '../model/setup';
import { describePlace, describePlaces, kindLabel, recordTitle } from '../records/describe';
import { KINDS } from '../records/kinds';
import { describeClearDays, PERIOD_WORDS } from '../records/treatment-words';
import type { Chart } from '../reports/view/report-view';
import { type Day, toDayNumber } from '../values/day';
import { MILLI, sumOf, toNumber } from '../values/decimal';
import type { Format } from '../values/format';
import { type AnimalNow, STATUS_LABELS } from './herd';
import type { AnimalLife } from './life';
import { movementEnds } from './movements';
import { showEid } from './tags';

/* How an animal reads, in the app and on the website. */

export function showWeight(
  milli: number | undefined,
  { farm }: Setup,
  format: Format,
): string | undefined {
  return milli === undefined ? undefined : format.weight(toNumber(milli, MILLI), farm.weightUnit);
}

export function showGain(
  milli: number | undefined,
  { farm }: Setup,
  format: Format,
): string | undefined {
  return milli === undefined ? undefined : format.gain(toNumber(milli, MILLI), farm.weightUnit);
}

/** "20 head, average 412.5 kg" */
export function describeLot(
  readings: readonly { weightMilli?: number }[],
  setup: Setup,
  format: Format,
  noun = 'head',
): string {
  const count = `${format.count(readings.length)} ${noun}`;
  const weighed = sumOf(readings, ({ weightMilli }) => (weightMilli ? 1 : 0));
  const totalMilli = sumOf(readings, ({ weightMilli = 0 }) => weightMilli);
  const average = showWeight(weighed > 1 ? totalMilli / weighed : undefined, setup, format);
  return average ? `${count}, average ${average}` : count;
}

export function describeWhere(now: AnimalNow, setup: Setup, format: Format): string {
  const { status, stockTypeId, locationId, goneOn, lastSeen } = now;
  if (goneOn) return `${STATUS_LABELS[status]}, ${format.day(goneOn)}`;
  if (lastSeen)
    return `Last seen at ${setup.locationName(lastSeen.locationId)}, ${format.day(lastSeen.date)}`;
  return stockTypeId ? describePlace({ stockTypeId, locationId }, setup) : STATUS_LABELS[status];
}

export function withheldWords({ withheld }: AnimalNow, day: Day, format: Format): string[] {
  return PERIODS.flatMap((period) => {
    const clearOn = withheldOn([withheld], day, period)?.products[0].clearOn;
    return clearOn ? `${PERIOD_WORDS[period].withheld} until ${format.day(clearOn)}` : [];
  });
}

export function describeAge(
  { animal: { bornOn }, goneOn }: AnimalNow,
  today: Day,
): string | undefined {
  if (!bornOn) return undefined;
  const months = Math.max(0, ageInMonths(toDayNumber(bornOn), toDayNumber(goneOn ?? today)));
  return describeAgeRange({ youngest: months, oldest: months });
}

/** Its EID, where its name is another tag. */
export function secondTag({ eid, vid }: Animal): string | undefined {
  return eid && vid !== undefined ? showEid(eid) : undefined;
}

export function lifeFacts(
  life: AnimalLife,
  today: Day,
  setup: Setup,
  format: Format,
): { label: string; value: string }[] {
  const { sex, breed, bornOn, formerEids = [], formerVids = [], damName, sireName } = life.animal;
  return Object.entries({
    Mob: life.mob,
    Sex: sex && SEXES[sex],
    Breed: breed,
    Born: bornOn && `${format.day(bornOn)} · ${describeAge(life, today) ?? ''}`,
    Dam: life.dam ? undefined : damName,
    Sire: life.sire ? undefined : sireName,
    'Gain since first weighed': showGain(
      life.weights.length > 2 ? life.lifeGainMilli : undefined,
      setup,
      format,
    ),
    '205-day weight': showWeight(life.weight205Milli, setup, format),
    'Earlier tags': [...formerVids, ...formerEids.map(showEid)].join(', '),
  }).flatMap(([label, value]) => (value ? { label, value } : []));
}

/** One record, as it bears on one animal. */
export function describeEvent(
  { record, how }: AnimalLife['events'][number],
  setup: Setup,
  format: Format,
): { title: string; detail: string } {
  const { kind, product, stockTypeId, toStockTypeId, contactId } = record;
  const title = product ?? kindLabel(kind, setup.stockType(stockTypeId));
  const parts = [
    format.day(record.date),
    how === 'maybe' && recordTitle(record, setup, format),
    toStockTypeId && `Now ${setup.stockTypeName(toStockTypeId)}`,
    !product && describePlaces(record, setup),
    setup.contact(contactId)?.name,
    how === 'followed' && 'With its mob',
    product && describeClearDays(record, format),
  ];
  return {
    title: how === 'maybe' ? `${title}, perhaps` : title,
    detail: parts.filter(Boolean).join(' · '),
  };
}

/** None until there are two weights to join. */
export function weightCurve({ weights }: AnimalLife): Chart | undefined {
  if (weights.length < 2) return undefined;
  const values = weights.map(({ weightMilli }) => toNumber(weightMilli, MILLI));
  return {
    key: 'weight',
    title: 'Weight',
    kind: 'line',
    type: 'weight',
    days: weights.map(({ date }) => date),
    series: [{ label: 'Weight', tone: 'green', values }],
  };
}

/** What a register asks of a movement, and where each part is entered. */
export function movementFacts(
  record: StockRecord,
  setup: Setup,
): { label: string; value: string | undefined; keptOn: 'farm' | 'contact' | 'record' }[] {
  const { from, to } = movementEnds(record, setup);
  const arrives = KINDS[record.kind].effect === 'in';
  return [
    { label: 'From property', value: from, keptOn: arrives ? 'contact' : 'farm' },
    { label: 'To property', value: to, keptOn: arrives ? 'farm' : 'contact' },
    { label: 'NVD or ASD', value: record.declaration, keptOn: 'record' },
  ];
}
