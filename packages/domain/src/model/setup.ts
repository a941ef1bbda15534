import type { Contact } from './contact';
import type { Farm } from './farm';
import { IMPLICIT_PLACE, type Location } from './location';
import type { NamedTable } from './record-fields/description';
import { ALL_LIVESTOCK, type StockType } from './stock-type';

/** The rows that give names and units to a farm's records. Deleted ones are included. */
export interface SetupRows {
  farm: Farm;
  stockTypes: readonly StockType[];
  locations: readonly Location[];
  contacts: readonly Contact[];
}

/**
 * The lists are in name order and leave deleted rows out. The look-ups still find those, since
 * one device may record against a row while another deletes it.
 */
export interface Setup extends SetupRows {
  stockType(id: string | undefined): StockType | undefined;
  location(id: string | undefined): Location | undefined;
  contact(id: string | undefined): Contact | undefined;
  stockTypeName(id: string | undefined): string;
  locationName(id: string | undefined): string;
}

export const NAMED_TABLES: readonly NamedTable[] = ['stockTypes', 'locations', 'contacts'];

export function nameIn(setup: Setup, table: NamedTable, id: string): string | undefined {
  if (table === 'contacts') return setup.contact(id)?.name;
  return table === 'stockTypes' ? setup.stockTypeName(id) : setup.locationName(id);
}

const nameOrder = new Intl.Collator(undefined, { numeric: true, sensitivity: 'accent' });

/** "Paddock 2" comes before "Paddock 10". */
export function compareNames(a: string, b: string): number {
  return nameOrder.compare(a, b);
}

/** Equal for names that differ only in letter case or spacing. */
export function nameKey(name: string): string {
  return name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}

type NamedRow = StockType | Location | Contact;

function listed<Named extends NamedRow>(rows: readonly Named[]): Named[] {
  return rows.filter((row) => !row.deletedAt).sort((a, b) => compareNames(a.name, b.name));
}

function finder<Named extends NamedRow>(
  rows: readonly Named[],
): (id: string | undefined) => Named | undefined {
  const byId = new Map<string | undefined, Named>(rows.map((row) => [row.id, row]));
  return (id) => byId.get(id);
}

const EVERY_TYPE: StockType = {
  id: ALL_LIVESTOCK,
  name: 'All livestock',
  category: 'livestock',
  updatedAt: 0,
  updatedBy: '0',
};

export function createSetup(rows: SetupRows): Setup {
  const stockType = finder([...rows.stockTypes, EVERY_TYPE]);
  const location = finder(rows.locations);
  return {
    farm: rows.farm,
    stockTypes: listed(rows.stockTypes),
    locations: listed(rows.locations),
    contacts: listed(rows.contacts),
    stockType,
    location,
    contact: finder(rows.contacts),
    stockTypeName: (id) => stockType(id)?.name ?? 'Unnamed stock',
    locationName: (id) => (id ? (location(id)?.name ?? 'Unnamed place') : IMPLICIT_PLACE),
  };
}
