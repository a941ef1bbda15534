import { MAP_PALETTES } from '@stockbook/domain/look/map-colours';
import { currentImage } from '@stockbook/domain/map/pins';
import { placeFacts } from '@stockbook/domain/map/place-words';
import { mapScene } from '@stockbook/domain/map/scene';
import { expect, test } from 'vitest';
import { openNodeDevice } from '../../../../dev/node-device/node-device';
import { square } from '../../../../test/support/boundary-files';
import { testFarm } from '../../../../test/support/test-farm';
import { deleteRecord } from '../records/save-record';
import { editFarm } from '../setup/farms';
import { editNamed } from '../setup/named-rows';
import { saveBoundaries } from './boundaries';
import { removeFarmImage, setFarmImage } from './farm-image';
import { addPin, movePin, removePin, undoRemovePin } from './pins';
import { readMapPlaces } from './places';

const fenced = (name, east, id?) => ({
  id,
  name,
  boundary: [[square(east, 0)]],
  areaSquareMetres: 40_000,
});

async function mappedFarm() {
  const farm = await testFarm(
    await openNodeDevice({ now: () => new Date('2026-03-31T12:00').getTime() }),
  );
  const { device, farmId, north, south } = farm;
  await saveBoundaries(device, farmId, [fenced('North', 0, north), fenced('South', 200, south)]);
  const options = {
    layer: 'provider',
    shadeBy: 'stocking',
    areaUnit: 'ha',
    palette: MAP_PALETTES.light,
    format: device.format,
  };
  return {
    ...farm,
    place: async (id) => (await readMapPlaces(device, farmId)).get(id),
    scene: async (others = {}) =>
      mapScene(await readMapPlaces(device, farmId), device.workingSet.list(farmId, 'mapPins'), {
        ...options,
        ...others,
      }),
  };
}

test('a paddock shows its head per area and days grazed, and the one left behind its rest', async () => {
  const { device, farmId, north, south, diesel, record, place } = await mappedFarm();
  await record('2025-11-01', 'purchase', 50);
  const move = await record('2026-03-21', 'transfer', 50, { toLocationId: south });
  await record('2026-03-25', 'purchase', 900, { stockTypeId: diesel });

  const facts = async (id, unit) =>
    placeFacts(await place(id), unit, device.format).map(({ label, value }) => `${label} ${value}`);
  expect(await facts(south, 'ha')).toEqual(['Area 4 ha', 'Head per ha 12.5', 'Grazed 10 days']);
  expect(await facts(north, 'ha')).toEqual(['Area 4 ha', 'Rested 10 days']);

  await deleteRecord(device, farmId, move.id);
  await editFarm(device, farmId, { areaUnit: 'acres' });
  expect(await facts(north, 'acres')).toEqual([
    'Area 9.9 acres',
    'Head per acre 5.1',
    'Grazed 150 days',
  ]);
  expect((await place(south)).grazing).toBeUndefined();
});

test('paddocks are shaded by stocking or by rest, and withheld stock is marked in words', async () => {
  const { south, record, scene } = await mappedFarm();
  await record('2026-01-01', 'purchase', 50);
  await record('2026-03-01', 'transfer', 50, { toLocationId: south });
  await record('2026-03-30', 'treatment', 0, {
    locationId: south,
    product: 'Drench',
    meatDays: 14,
  });
  const shades = ({ paddocks, legend }) =>
    paddocks.map(({ fill }) => legend.shades.find((shade) => shade.fill === fill).label);

  const stocking = await scene();
  expect(stocking.legend.shades.map(({ label }) => label)).toEqual([
    'Empty',
    '<5',
    '5–10',
    '10–20',
    '20+',
  ]);
  expect(shades(stocking)).toEqual(['Empty', '10–20']);
  const rest = await scene({ shadeBy: 'rest' });
  expect(shades(rest)).toEqual(['30–60', 'Grazing']);
  expect(
    rest.markers.map(({ name, tag, note, warning }) => [name, tag?.figure, note, warning]),
  ).toEqual([
    ['South', '50', 'Ewes', 'Withheld'],
    ['North', undefined, '30 days', undefined],
  ]);
});

test('pins count a location or a stock type, keep to their layer, and move and go', async () => {
  const { device, farmId, north, south, ewes, diesel, record, scene } = await mappedFarm();
  await record('2026-03-01', 'purchase', 20);
  await record('2026-03-01', 'purchase', 5, { locationId: south });
  await record('2026-03-01', 'purchase', 900, { stockTypeId: diesel });
  await record('2026-03-01', 'purchase', 62.5, { stockTypeId: diesel, locationId: south });
  const pin = await addPin(device, farmId, north, 'image', [0.25, 1.2]);
  await addPin(device, farmId, ewes, 'image', [0.5, 0.5]);
  await addPin(device, farmId, diesel, 'image', [0.1, 0.1]);
  await addPin(device, farmId, south, 'provider', [176 - 360, -40]);
  const shown = async (layer) =>
    (await scene({ layer })).markers
      .filter(({ pinId }) => pinId)
      .map(({ spoken, at }) => `${spoken} @ ${at}`);

  expect(await shown('provider')).toEqual(['South, 5 head @ 176,-40']);
  expect(await shown('image')).toEqual([
    'Ewes, 25 head @ 0.5,0.5',
    'North, 20 head @ 0.25,1',
    'Diesel, 962.5 L @ 0.1,0.1',
  ]);
  await movePin(device, farmId, pin.id, [0.75, 0.5]);
  await removePin(device, farmId, pin.id);
  expect(await shown('image')).toHaveLength(2);
  await undoRemovePin(device, farmId, pin.id);
  expect(await shown('image')).toContain('North, 20 head @ 0.75,0.5');
});

test('an archived paddock leaves the map once it is empty', async () => {
  const { device, farmId, north, record, place } = await mappedFarm();
  const { id } = await record('2026-03-01', 'purchase', 20);
  await editNamed(device, farmId, 'locations', north, { archived: true });
  expect((await place(north)).head).toBe(20);
  await deleteRecord(device, farmId, id);
  expect(await place(north)).toBeUndefined();
});

test('boundaries are saved whole or not at all', async () => {
  const { device, farmId, north } = await mappedFarm();
  const before = device.workingSet.setup(farmId).locations;
  const good = [fenced('North', 900, north), fenced('East', 400)];
  await expect(saveBoundaries(device, farmId, [...good, fenced('south', 600)])).rejects.toThrow(
    'already a location called south',
  );
  expect(device.workingSet.setup(farmId).locations).toEqual(before);
  await saveBoundaries(device, farmId, good);
  expect(device.workingSet.setup(farmId).locations).toMatchObject([
    { name: 'East' },
    good[0],
    { name: 'South' },
  ]);
});

test('a new farm image replaces the last', async () => {
  const { device, farmId } = await testFarm();
  const image = () => currentImage(device.workingSet.list(farmId, 'farmImages'));
  for (const width of [800, 1600])
    await setFarmImage(device, farmId, { bytes: Uint8Array.of(1), width, height: 600 });
  expect(image().width).toBe(1600);
  await removeFarmImage(device, farmId);
  expect(image()).toBeUndefined();
});
