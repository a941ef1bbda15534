import { farmSetup } from '@stockbook/device/device';
import { farmReport } from '@stockbook/device/reports/farm-report';
import { editFarm } from '@stockbook/device/setup/farms';
import { addNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { saveTraits } from '@stockbook/device/setup/traits';
import { REPORT_NAMES } from '@stockbook/domain/reports/catalogue';
import { withLikelyTraits } from '@stockbook/domain/species/propose';
import { expect, test } from 'vitest';
import { recordsSheetOf } from '../../bench/farm/records-sheet';
import { FARM_YEAR } from '../support/farm-year';
import { testFarm } from '../support/test-farm';
import { importingFarm } from './support';

const HEAD = 'Date,Kind,Stock type,Quantity,Unit,Location,To location,Species,Stock units,Owner';
const sheet = (...rows) => [HEAD, ...rows].join('\n');
const IDS = /[\da-f]{8}-[\da-f-]{27}/g;

async function grazingFarm() {
  const farm = await testFarm();
  const { device, farmId, record, north, south, steers, lambs, diesel } = farm;
  const add = async (table, fields) => (await addNamed(device, farmId, table, fields)).id;
  await editFarm(device, farmId, { areaUnit: 'acres', yearStartMonth: 4 });
  const hoggets = await add('stockTypes', { name: 'Hoggets', category: 'livestock' });
  const lease = await add('locations', { name: 'The "lease", east', offFarm: true });
  await add('locations', { name: 'Never grazed', areaSquareMetres: 70_001 });
  await editNamed(device, farmId, 'locations', north, { areaSquareMetres: 123_457 });
  const ownerId = await add('contacts', { name: 'Smith', role: 'other' });
  await editNamed(device, farmId, 'stockTypes', steers, { ownerId });
  await saveTraits(
    device,
    farmId,
    'DSE',
    withLikelyTraits((await farmSetup(device, farmId)).stockTypes, 'DSE'),
  );

  await record('2025-08-01', 'opening', 100, { stockTypeId: lambs });
  await record('2025-08-01', 'opening', 50, { stockTypeId: diesel });
  await record('2025-08-02', 'used', 5, { stockTypeId: diesel, fedInId: south });
  await record('2025-09-01', 'arrived', 20, { stockTypeId: steers, averageWeightMilli: 300_000 });
  await record('2025-10-01', 'left', 5, { stockTypeId: steers, averageWeightMilli: 330_000 });
  await record('2025-11-01', 'reclass', 60, {
    stockTypeId: lambs,
    toStockTypeId: hoggets,
    toLocationId: lease,
  });
  return farm;
}

test('an export gives the same in every report, with what no record names first', async () => {
  const [farm, copy] = [await grazingFarm(), await importingFarm()];
  await copy.add(await recordsSheetOf(farm.device, farm.farmId));
  for (const name of REPORT_NAMES) {
    const of = async ({ device, farmId }) => {
      const report = await farmReport(device, farmId, name, FARM_YEAR);
      return JSON.parse(JSON.stringify({ ...report, farm: undefined }).replace(IDS, 'id'));
    };
    expect(await of(copy), name).toEqual(await of(farm));
  }
  const setup = await farmSetup(copy.device, copy.farmId);
  const hoggets = setup.stockTypes.find(({ name }) => name === 'Hoggets');
  expect([hoggets.bornAsId, hoggets.growsIntoId].map((id) => setup.stockTypeName(id))).toEqual([
    'Lambs',
    'Ewes',
  ]);
});

test('a farm with records keeps its own scheme, factors and settings', async () => {
  const [farm, other] = [await grazingFarm(), await importingFarm()];
  await other.add(sheet('2025-07-01,birth,Lambs,3,,Yard,,sheep,0.4,'));
  await other.add(await recordsSheetOf(farm.device, farm.farmId));
  const setup = await farmSetup(other.device, other.farmId);
  expect(setup.stockTypes.map(({ name, stockUnitsMilli }) => [name, stockUnitsMilli])).toEqual([
    ['Diesel', undefined],
    ['Hoggets', 700],
    ['Lambs', 400],
    ['Steers', 5000],
  ]);
  expect(setup.locations.map(({ name }) => name)).not.toContain('Never grazed');
  expect([setup.farm.scheme, setup.farm.yearStartMonth]).toEqual(['SU', undefined]);
});

test('a sheet gives a type its species, stock units and owner, and feed its paddock', async () => {
  const farm = await importingFarm();
  await farm.add(
    sheet(
      '2026-06-01,arrived,Heifers,100,,North,,Dairy cattle,0.75,Smith',
      '2026-06-01,opening,Hay,9,bales,Barn,,,,',
      '2026-06-02,fed out,Hay,2,bales,Barn,North,,,',
      '2026-06-10,left,Heifers,100,,North,,,,',
    ),
  );
  const { grazing, trading, reconciliation } = await farm.figures();
  expect(grazing).toEqual([{ location: 'North', daysGrazed: 9, unitDays: 675 }]);
  expect([...trading, ...reconciliation].map(({ stockType }) => stockType)).toEqual(['Hay']);
  const { stockTypes } = await farmSetup(farm.device, farm.farmId);
  expect(stockTypes.map(({ species }) => species)).toEqual([undefined, 'dairy']);
  const { sections } = await farmReport(farm.device, farm.farmId, 'grazing', FARM_YEAR);
  expect(sections[0].tables[0].rows[0]['fed 1'].value).toBe(2000);
});

test.each([
  ['2026-06-01,opening,Heifers,5,,North,,,,', 'opened as your own stock'],
  ['2026-06-01,arrived,Heifers,5,,North,,,,Jones', 'already have another owner'],
  ['2026-06-01,purchase,Heifers,5,,North,,,,', 'belong to Smith'],
])('one name is never two owners’ stock: %s', async (first, message) => {
  const farm = await importingFarm();
  await expect(
    farm.add(sheet(first, '2026-06-02,arrived,Heifers,9,,North,,,,Smith')),
  ).rejects.toThrow(message);
});

test('a Farm setup cell that was cut short is refused by name', async () => {
  const farm = await importingFarm();
  const file = 'Date,Kind,Stock type,Head,Farm setup\n2026-06-01,opening,Ewes,5,"[{""farm"":"';
  await expect(farm.add(file)).rejects.toThrow('Farm setup is not as the export wrote it');
});
