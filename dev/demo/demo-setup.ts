import { type Device, farmSetup, openFarm } from '@stockbook/device/device';
import { createFarm } from '@stockbook/device/setup/farms';
import { addNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { saveTraits } from '@stockbook/device/setup/traits';
import type { Contact } from '@stockbook/domain/model/contact';
import type { Fields } from '@stockbook/domain/model/row';
import type { CustomField } from '@stockbook/domain/model/stock-type';
import { withLikelyTraits } from '@stockbook/domain/species/propose';

export const GST_E4 = 150_000;

/** Each stock type's unit. */
const STOCK_TYPES = {
  Ewes: 'head',
  Hoggets: 'head',
  Lambs: 'head',
  Rams: 'head',
  Cows: 'head',
  Calves: 'head',
  Heifers: 'head',
  Steers: 'head',
  Bulls: 'head',
  'Dairy heifers': 'head',
  Hay: 'bales',
  Diesel: 'L',
  Wool: 'kg',
  Drench: 'L',
};

/** Each location's hectares. A shed has none, nor has the run-off, which is someone else's land. */
const LOCATIONS = {
  'Kōwhai Flat': 46,
  'Tōtara Ridge': 88,
  'Top Hill': 104,
  'Long Gully': 72,
  'Back Block': 120,
  'River Terrace': 38,
  Airstrip: 31,
  Lucerne: 24,
  'Cabbage Tree': 42,
  'House Paddock': 9,
  'Coast Run-off': 0,
  'Hay Barn': 0,
  Woolshed: 0,
  Workshop: 0,
};

const CONTACTS = {
  'Hill Stock Sales': { role: 'agent', phone: '06 555 0142', notes: 'Sale day is Thursday.' },
  'Valley Meats': { role: 'buyer', phone: '06 555 0177', notes: 'Book space ten days ahead.' },
  'Ridgeline Romney Stud': { role: 'seller', phone: '06 555 0119' },
  'Black Creek Angus': { role: 'seller', phone: '06 555 0163' },
  'Coast Wool Brokers': { role: 'buyer', phone: '06 555 0128' },
  'Waiiti Dairies': {
    role: 'other',
    phone: '06 555 0135',
    notes: 'Invoice monthly, by the head-week.',
  },
  'Rural Fuels': { role: 'seller', phone: '06 555 0190' },
  'Three Rivers Vets': { role: 'vet', phone: '06 555 0111', notes: 'Same number after hours.' },
} satisfies Record<string, Omit<Fields<Contact>, 'name'>>;

const CUSTOM_FIELDS = {
  'Tag colour': { of: 'Hoggets', type: 'text' },
  'Condition score': { of: 'Ewes', type: 'number' },
  Breed: { of: 'Steers', type: 'text' },
  'TB test': { of: 'Steers', type: 'date' },
  Micron: { of: 'Wool', type: 'number' },
} satisfies Record<string, { of: StockName; type: CustomField['type'] }>;

export type StockName = keyof typeof STOCK_TYPES;
export type LocationName = keyof typeof LOCATIONS;
export type ContactName = keyof typeof CONTACTS;
export type CustomFieldName = keyof typeof CUSTOM_FIELDS;

/** The demo farm's ids, by name. */
export interface DemoFarm {
  farmId: string;
  stockTypes: Record<StockName, string>;
  locations: Record<LocationName, string>;
  contacts: Record<ContactName, string>;
  customFields: Record<CustomFieldName, string>;
}

async function idsByName<Name extends string, Value>(
  table: Record<Name, Value>,
  add: (name: Name, value: Value) => Promise<{ id: string }> | { id: string },
): Promise<Record<Name, string>> {
  const ids = {} as Record<Name, string>;
  for (const name in table) ids[name] = (await add(name, table[name])).id;
  return ids;
}

export async function setUpDemoFarm(device: Device): Promise<DemoFarm> {
  const { id: farmId } = await createFarm(device, {
    name: 'Kōwhai Downs',
    currency: 'NZD',
    weightUnit: 'kg',
    areaUnit: 'ha',
    yearStartMonth: 7,
    taxName: 'GST',
    taxRateE4: GST_E4,
  });
  await openFarm(device, farmId);

  const customFields = await idsByName(CUSTOM_FIELDS, () => ({ id: device.newId() }));
  const stockTypes = await idsByName(STOCK_TYPES, (name, unit) =>
    addNamed(device, farmId, 'stockTypes', {
      name,
      ...(unit === 'head' ? { category: 'livestock' } : { category: 'other', unit }),
      customFields: Object.entries(CUSTOM_FIELDS)
        .filter(([, { of }]) => of === name)
        .map(([label, { type }]) => ({ key: customFields[label as CustomFieldName], label, type })),
    }),
  );
  const locations = await idsByName(LOCATIONS, (name, hectares) =>
    addNamed(device, farmId, 'locations', {
      name,
      areaSquareMetres: hectares * 10_000 || undefined,
      offFarm: name === 'Coast Run-off' || undefined,
    }),
  );
  const contacts = await idsByName(CONTACTS, (name, contact) =>
    addNamed(device, farmId, 'contacts', { name, ...contact }),
  );
  const ownerId = contacts['Waiiti Dairies'];
  await editNamed(device, farmId, 'stockTypes', stockTypes['Dairy heifers'], { ownerId });
  const named = (await farmSetup(device, farmId)).stockTypes;
  await saveTraits(device, farmId, 'SU', withLikelyTraits(named, 'SU'));
  return { farmId, stockTypes, locations, contacts, customFields };
}
