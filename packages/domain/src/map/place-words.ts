import type { Grazing } from '../ledger/stays';
import type { WithheldStock } from '../ledger/withheld-stock';
import { ONE_MILLI, sumOf, sumOfQuantities } from '../values/decimal';
import { type Format, plural } from '../values/format';
import { type AreaUnit, describeArea, singleUnit } from './area';
import type { MapPlace, StockLine } from './places';

type Amount = Pick<StockLine, 'quantityMilli' | 'unit'>;

export interface Fact {
  label: string;
  value: string;
}

export function describeDays({ days, orMore }: Grazing, format: Format): string {
  return `${format.count(days)}${orMore ? '+' : ''} ${plural(days, 'day')}`;
}

export function describeAmount({ quantityMilli, unit }: Amount, format: Format): string {
  return `${format.quantity(quantityMilli)} ${unit}`;
}

/** What is at a place, by its mobs' names where it has them. */
export function stockNames({ type, stock }: MapPlace): string[] {
  const names = stock.flatMap(({ name, quantityMilli, mobs = [] }) => {
    if (type === 'stockType') return name;
    const allNamed = mobs.length > 0 && sumOfQuantities(mobs) >= quantityMilli;
    return [...mobs.map(({ mob }) => mob), ...(allNamed ? [] : [name])];
  });
  return [...new Set(names)];
}

/** What a pin counts: head, or where there are no animals, the bales or litres. */
export function mainAmount({ type, head, stock }: MapPlace): Amount {
  const [first] = stock;
  if (!first || first.livestock) return { quantityMilli: head * ONE_MILLI, unit: 'head' };
  const alike = type === 'stockType' ? stock : [first];
  return { quantityMilli: sumOfQuantities(alike), unit: first.unit };
}

export function describeWithheld({ head, products }: WithheldStock, format: Format): string {
  const names = products.map(({ product }) => product).join(', ');
  return `${format.count(head)} head withheld for ${names}. Clear on ${format.day(products[0].clearOn)}.`;
}

/** A paddock's area, stocking and days grazed or rested: those that are known. */
export function placeFacts(place: MapPlace, unit: AreaUnit, format: Format): Fact[] {
  const { areaSquareMetres, countedIn = 'Head', stockingRate = 0, grazing } = place;
  const facts: Fact[] = [];
  if (areaSquareMetres)
    facts.push({ label: 'Area', value: describeArea(areaSquareMetres, unit, format) });
  if (stockingRate > 0)
    facts.push({
      label: `${countedIn} per ${singleUnit(unit)}`,
      value: format.measure(stockingRate),
    });
  if (grazing) {
    facts.push({
      label: grazing.state === 'grazed' ? 'Grazed' : 'Rested',
      value: describeDays(grazing, format),
    });
  }
  return facts;
}

/** "14 paddocks · 386 ha". Empty until a location has an area. */
export function describeLand(places: Iterable<MapPlace>, unit: AreaUnit, format: Format): string {
  const areas = [...places].flatMap((place) => (!place.offFarm && place.areaSquareMetres) || []);
  if (areas.length === 0) return '';
  const total = describeArea(sumOf(areas, Number), unit, format);
  return `${format.counted(areas.length, 'paddock')} · ${total}`;
}
