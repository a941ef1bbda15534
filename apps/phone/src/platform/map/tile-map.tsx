import { MOST_TILE_ZOOM, TILE_PIXELS, type TileBase } from '@stockbook/domain/map/base';
import {
  type MapDisplay,
  paddockAt,
  paddockPaint,
  wholeFarmBox,
} from '@stockbook/domain/map/display';
import { type Point, project } from '@stockbook/domain/map/geometry';
import type { PlacedMarker } from '@stockbook/domain/map/marker-drawing';
import { memo, type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, { type LatLng, Marker, Polygon, type Region, UrlTile } from 'react-native-maps';
import type { MapCanvasProps } from './canvas-types';
import { HereDot, MarkerArt, usePlacedMarkers } from './marker-art';
import { TILE_REFRESH_SECONDS, tileFolder } from './tile-cache';
import { TileCredits } from './tile-credits';
import { type Camera, type Size, Viewport, WORLD } from './viewport';

const MIDDLE = { x: 0.5, y: 0.5 };
/**
 * Android's map loses track of its children when one is inserted or moved, as a new zIndex does,
 * and leaves old labels showing (https://github.com/react-native-maps/react-native-maps/issues/5977).
 * So there each child keeps its place, and another set of children gets another map.
 */
const FIXED_CHILDREN = Platform.OS === 'android';

const toLatLng = ([longitude, latitude]: Point): LatLng => ({ longitude, latitude });
const toPoint = ({ longitude, latitude }: LatLng): Point => [longitude, latitude];

function regionOf(camera: Camera, size: Size): Region {
  const viewport = new Viewport(WORLD, size, camera);
  const [west, north] = viewport.fromScreen([0, 0]);
  const [east, south] = viewport.fromScreen([size.width, size.height]);
  // Google Maps cannot show a region that goes most of the way round the world.
  const spans = {
    longitudeDelta: Math.min(east - west, 170),
    latitudeDelta: Math.min(north - south, 120),
  };
  return { ...toLatLng(WORLD.unflatten(camera.centre)), ...spans };
}

function childrenKey({ paddocks, markers }: MapDisplay['scene']): string {
  const pieces = paddocks.map(({ placeId, boundary }) => `${placeId} ${boundary.length}`);
  return [...pieces, ...markers.map(({ id }) => id).sort()].join();
}

/** Every marker, in an order that no count changes. One that has no room is drawn empty. */
function withUnplaced(placed: PlacedMarker[], { markers }: MapDisplay['scene']): PlacedMarker[] {
  const byId = new Map(placed.map((each) => [each.marker.id, each]));
  return markers
    .map((marker) => byId.get(marker.id) ?? { marker, parts: [] })
    .sort((a, b) => (a.marker.id < b.marker.id ? -1 : 1));
}

const Paddocks = memo(function Paddocks({
  base,
  scene,
  chosenId,
}: MapDisplay & { base: TileBase }): ReactElement[] {
  return scene.paddocks.flatMap(({ placeId, boundary, fill }) => {
    const { fence, fillOpacity } = paddockPaint(base, scene, fill);
    const alpha = Math.round(fillOpacity * 255).toString(16);
    return boundary.map(([outer = [], ...holes], piece) => (
      <Polygon
        key={`${placeId} ${piece}`}
        coordinates={outer.map(toLatLng)}
        holes={holes.map((hole) => hole.map(toLatLng))}
        fillColor={fill + alpha}
        strokeColor={fence}
        strokeWidth={placeId === chosenId ? 5 : 1.5}
        zIndex={placeId === chosenId && !FIXED_CHILDREN ? 2 : 1}
      />
    ));
  });
});

/** Mapbox's tiles in place of Apple's or Google's own map. */
export function TileMap(props: MapCanvasProps<TileBase> & { size: Size }): ReactElement {
  const { ref, base, size, scene, chosenId, here, onPress, onLongPress } = props;
  const map = useRef<MapView>(null);
  const wholeFarm = Viewport.fitting(WORLD, size, wholeFarmBox(base, scene));
  const [camera, setCamera] = useState(wholeFarm);
  const placed = usePlacedMarkers(props, WORLD, camera.scale);
  useImperativeHandle(ref, () =>
    new Viewport(WORLD, size, camera).controls((to = wholeFarm) =>
      map.current?.animateToRegion(regionOf(to, size), 250),
    ),
  );

  return (
    <>
      <MapView
        key={FIXED_CHILDREN ? childrenKey(scene) : undefined}
        ref={map}
        style={{ flex: 1 }}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        initialRegion={regionOf(FIXED_CHILDREN ? camera : wholeFarm, size)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onRegionChangeComplete={(region) =>
          setCamera({
            centre: project(toPoint(region)),
            scale: (size.width * 360) / region.longitudeDelta,
          })
        }
        onLongPress={({ nativeEvent }) => onLongPress?.(toPoint(nativeEvent.coordinate))}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action === 'marker-press') return;
          const at = toPoint(coordinate);
          onPress({ at, placeId: paddockAt(scene, at) });
        }}
      >
        <UrlTile
          urlTemplate={base.urlTemplate}
          tileSize={TILE_PIXELS}
          maximumNativeZ={MOST_TILE_ZOOM}
          shouldReplaceMapContent
          tileCachePath={tileFolder().uri}
          tileCacheMaxAge={TILE_REFRESH_SECONDS}
          offlineMode={base.offline === true}
          zIndex={-1}
        />
        <Paddocks {...{ base, scene, chosenId }} />
        {(FIXED_CHILDREN ? withUnplaced(placed, scene) : placed).map(({ marker, parts }) => {
          const chosen = marker.placeId === chosenId;
          const texts = parts.map(({ text }) => text);
          // A marker's art is measured and drawn once, so art that looks different is new art.
          const look = [marker.id, chosen, scene.palette.ink, marker.tag?.fill, ...texts].join();
          return (
            <Marker
              key={FIXED_CHILDREN ? marker.id : look}
              coordinate={toLatLng(marker.at)}
              anchor={MIDDLE}
              zIndex={FIXED_CHILDREN ? 2 : parts.length}
              accessibilityLabel={marker.spoken}
              stopPropagation
              onPress={() => onPress(marker)}
            >
              <MarkerArt key={look} {...{ marker, parts, chosen }} palette={scene.palette} />
            </Marker>
          );
        })}
        {here && (
          <Marker coordinate={toLatLng(here)} anchor={MIDDLE} zIndex={4}>
            <HereDot palette={scene.palette} />
          </Marker>
        )}
      </MapView>
      <TileCredits />
    </>
  );
}
