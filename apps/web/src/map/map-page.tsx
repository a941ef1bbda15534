import { areaUnitOf } from '@stockbook/domain/map/area';
import { chooseBase, layerOf, type TileSettings } from '@stockbook/domain/map/base';
import type { Layer } from '@stockbook/domain/map/pins';
import { describeLand } from '@stockbook/domain/map/place-words';
import { mapPlaces } from '@stockbook/domain/map/places';
import { mapScene } from '@stockbook/domain/map/scene';
import { SHADINGS } from '@stockbook/domain/map/shading';
import type { Checked } from '@stockbook/protocol/route';
import { viewMap } from '@stockbook/protocol/view';
import { getWebsiteSettings } from '@stockbook/protocol/website';
import { type ReactElement, useMemo } from 'react';
import { useRead } from '../api/client';
import { format, today } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { useAddress } from '../shell/use-address';
import { type Option, Segmented } from '../ui/controls';
import { Key } from '../ui/key';
import { Page, PrintButton } from '../ui/page';
import { Empty, Loaded, Loading } from '../ui/states';
import { MapCanvas } from './map-canvas';
import { PlaceCard, PlaceList } from './places';
import { useBases } from './use-bases';
import { usePalette } from './use-palette';

const LAYERS: Option<Layer>[] = [
  { value: 'provider', label: 'Paddocks' },
  { value: 'image', label: 'Farm image' },
];

function FarmMap({
  mapPins,
  farmImages,
  balances,
  settings,
}: Checked<typeof viewMap, 'reply'> & { settings: TileSettings }): ReactElement {
  const setup = useSetup();
  const palette = usePalette();
  const [address, change] = useAddress();
  const { tiles, image, tilesFailed, onTilesFail } = useBases(setup.farm.id, farmImages, settings);
  const onTheGlobe =
    setup.locations.some(({ boundary }) => boundary) ||
    mapPins.some(({ baseLayer }) => baseLayer === 'provider');
  const chosenLayer = LAYERS.find(({ value }) => value === address.layer)?.value;
  const base = chooseBase(onTheGlobe ? chosenLayer : 'image', tiles, image);
  const layer = layerOf(base);
  const shadeBy = address.shade === 'rest' ? 'rest' : 'stocking';
  const areaUnit = areaUnitOf(setup.farm);
  const places = useMemo(() => mapPlaces(balances, today(), setup), [balances, setup]);
  const scene = useMemo(
    () => mapScene(places, mapPins, { layer, shadeBy, areaUnit, palette, format }),
    [places, mapPins, layer, shadeBy, areaUnit, palette],
  );
  if (!onTheGlobe && !image) {
    return (
      <Empty
        title="No map yet"
        advice="On the app’s Map tab, import your paddock boundaries, add a farm image or drop some pins. They show here after the next backup."
      />
    );
  }

  const place = places.get(address.place ?? '');
  const choose = (placeId: string | undefined): void => change({ place: placeId });
  const whyNoPhotos = tilesFailed ? 'No satellite photos just now' : 'Satellite photos are off';
  return (
    <>
      <div className="map-tools">
        {image && onTheGlobe && (
          <Segmented
            label="Base"
            options={LAYERS}
            value={layer}
            onChange={(value) => change({ layer: value })}
          />
        )}
        {scene.paddocks.length > 0 && (
          <>
            <Segmented
              label="Shade paddocks by"
              options={SHADINGS}
              value={shadeBy}
              onChange={(shade) => change({ shade })}
            />
            <strong>{scene.legend.title}</strong>
            <Key entries={scene.legend.shades} />
          </>
        )}
        <p className="muted" role="status">
          {[!tiles && whyNoPhotos, describeLand(places.values(), areaUnit, format)]
            .filter(Boolean)
            .join(' · ')}
        </p>
      </div>
      <div className="map-frame">
        <MapCanvas
          {...{ base, scene, onTilesFail }}
          chosenId={place?.id}
          onPress={({ placeId }) => choose(placeId)}
        />
        <div className="map-side">
          {place ? (
            <PlaceCard key={place.id} place={place} choose={choose} />
          ) : (
            <PlaceList places={[...places.values()]} choose={choose} />
          )}
        </div>
      </div>
    </>
  );
}

export function MapPage(): ReactElement {
  const { farm } = useSetup();
  const map = useRead(viewMap, { params: { farmId: farm.id }, query: { day: today() } });
  const settings = useRead(getWebsiteSettings, {});
  return (
    <Page title="Map" subtitle={`${farm.name} · ${format.day(today())}`} actions={<PrintButton />}>
      <Loaded query={map}>
        {(data) =>
          settings.isPending ? (
            <Loading />
          ) : (
            <FarmMap {...data} settings={settings.data?.tiles ?? {}} />
          )
        }
      </Loaded>
    </Page>
  );
}
