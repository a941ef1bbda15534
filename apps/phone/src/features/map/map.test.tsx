import { saveBoundaries } from '@stockbook/device/map/boundaries';
import { setFarmImage } from '@stockbook/device/map/farm-image';
import { readFarm } from '@stockbook/device/device';
import { readTable } from '@stockbook/device/store/rows';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import { Platform, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { tileFolder } from '@/platform/map/tile-cache';
import { square } from '../../../../../test/support/boundary-files';
import { testFarm } from '../../../../../test/support/test-farm';
import { answer, press, renderApp } from '../../../test/render-app';

const TILES = { token: 'pk.test', apiUrl: 'http://tiles.test' };
const marker = (name) => screen.findByLabelText(name);
// The first event both begins the gesture and activates it.
const gesture = (name, start, ...moves) =>
  act(async () => fireGestureHandler(getByGestureTestId(name), [start, start, ...moves]));

async function spotOf(name) {
  const [{ translateX }, { translateY }] = StyleSheet.flatten(
    (await marker(name)).props.style,
  ).transform;
  return { x: Math.round(translateX), y: Math.round(translateY) };
}

async function openMap({ googleKey = true, tileStatus = 200, image = false, tiles = TILES } = {}) {
  const farm = await testFarm();
  const { device, farmId, north, south } = farm;
  await farm.record(device.today(), 'purchase', 20);
  if (image)
    await setFarmImage(device, farmId, { bytes: Uint8Array.of(1), width: 2000, height: 1000 });
  else {
    await saveBoundaries(device, farmId, [
      {
        id: north,
        name: 'North',
        boundary: [[square(0, 200), square(10, 210, 20)]],
        areaSquareMetres: 40_000,
      },
      { id: south, name: 'South', boundary: [[square(0, 0)]] },
    ]);
  }
  Object.assign(Constants.expoConfig, { extra: { hasGoogleMapsKey: googleKey } });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: tileStatus === 200 });
  const app = await renderApp({ device, path: '/map', tiles });
  await act(async () => app.network.set('wifi'));
  fireEvent(await screen.findByLabelText('Farm map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
  return { ...farm, ...app };
}

test('Mapbox tiles replace the system’s map, with credits, and stock is moved by tapping', async () => {
  const { pathname } = await openMap();
  const map = await screen.findByTestId('MapView');
  expect(map.props.mapType).toBe(Platform.OS === 'android' ? 'none' : 'standard');
  expect(map.props.initialRegion).toMatchObject({
    longitude: expect.closeTo(176.001, 3),
    latitude: expect.closeTo(-39.998, 3),
  });
  expect(screen.getByTestId('UrlTile').props).toMatchObject({
    urlTemplate: expect.stringMatching(/^http:\/\/tiles\.test\/styles.*access_token=pk\.test$/),
    shouldReplaceMapContent: true,
    offlineMode: false,
  });
  expect(screen.getAllByTestId('Polygon').map(({ props }) => props.holes.length)).toEqual([1, 0]);
  expect(screen.getByRole('link', { name: '© OpenStreetMap' })).toBeOnTheScreen();

  fireEvent.press(await marker('North, 20 head'));
  await press('Move stock');
  const [[longitude, latitude]] = square(20, 20);
  fireEvent.press(map, { nativeEvent: { coordinate: { longitude, latitude } } });
  expect(await answer('Move some')).toMatchObject({ title: 'North to South' });
  expect(pathname()).toBe('/records/new');
});

test('Android’s map keeps each child in its place through a tap, a zoom and a new count', async () => {
  const { device, record, south } = await openMap();
  const map = await screen.findByTestId('MapView');
  const north = await marker('North, 20 head');
  const children = () => screen.getAllByTestId(/Polygon|Marker/);
  const first = children();
  const places = () =>
    children()
      .map((child) => [first.indexOf(child), child.props.zIndex])
      .join();
  const before = places();

  fireEvent.press(north);
  fireEvent(map, 'regionChangeComplete', { ...map.props.initialRegion, longitudeDelta: 20 });
  await act(() => record(device.today(), 'purchase', 50, { locationId: south }));
  await marker('South, 50 head');
  expect(places() === before).toBe(Platform.OS === 'android');
});

test('when tiles are refused, the grid shows the paddocks and takes taps', async () => {
  await openMap({ tileStatus: 401 });
  await screen.findByText(/No satellite photos/);
  expect(screen.queryByTestId('MapView')).toBeNull();
  const { x, y } = await spotOf('South, 0 head');
  await gesture('tap', { x: x + 80, y: y + 80 });
  expect(screen.getByRole('heading', { name: 'South' })).toBeOnTheScreen();
});

test('with no Google Maps key, Android never mounts the map that would crash', async () => {
  await openMap({ googleKey: false });
  await marker('North, 20 head');
  expect(screen.queryAllByTestId('MapView')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

test('a long press pins the farm image, and the pin follows a pan and a pinch', async () => {
  const { device, farmId } = await openMap({ image: true, tiles: {} });
  await gesture('long-press', { x: 110, y: 306 });
  await press(/^North/);
  expect(await spotOf('North, 20 head')).toEqual({ x: 110, y: 306 });
  expect(await readFarm(device, farmId, (farm) => readTable(farm, 'mapPins'))).toMatchObject([
    { baseLayer: 'image', x: expect.closeTo(0.25), y: expect.closeTo(0.5) },
  ]);

  await gesture('pan', { translationX: 0 }, { translationX: 40 });
  expect(await spotOf('North, 20 head')).toEqual({ x: 150, y: 306 });
  await gesture('pinch', { scale: 1 }, { scale: 2, focalX: 100, focalY: 306 });
  expect(await spotOf('North, 20 head')).toEqual({ x: 200, y: 306 });
});

test('with no signal, cached tiles are shown, and errors and those over 30 days old are deleted', async () => {
  const [fresh, stale, refusal] = [29, 31, 1].map(
    (daysOld) => new File(tileFolder(), '15', '7', String(daysOld)),
  );
  for (const tile of [fresh, stale, refusal]) tile.create({ intermediates: true });
  refusal.write('{"message":"Too Many Requests"}');
  jest.spyOn(File.prototype, 'lastModified', 'get').mockImplementation(function () {
    return Date.now() - Number(this.name) * 86_400_000;
  });
  const { network } = await openMap();
  await act(async () => network.set('offline'));
  await waitFor(() => expect(screen.getByTestId('UrlTile').props.offlineMode).toBe(true));
  expect([fresh.exists, stale.exists, refusal.exists]).toEqual([true, false, false]);
});
