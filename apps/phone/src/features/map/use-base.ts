import {
  chooseBase,
  type ImageBase,
  type MapBase,
  probeTiles,
  type TileBase,
  tileUrlTemplate,
} from '@stockbook/domain/map/base';
import { currentImage, type Layer } from '@stockbook/domain/map/pins';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { canShowTiles } from '@/platform/map/map-canvas';
import { useHeld } from '@/services/farm';
import { useOnline } from '@/services/online';
import { useServices } from '@/services/services';
import { useMediaUri } from '../attachments/use-media';
import { useCachedTileCount } from './tile-upkeep';

interface Tiles {
  /** Undefined with no token, or when they fail and none are cached. */
  tiles: TileBase | undefined;
  /** This build has tiles, whether or not they can be had now. */
  offered: boolean;
  onTilesFail: () => void;
}

const PROBE_KEY = ['tile-probe'];

/** Tiles are taken to work until a probe says not, so the map never waits on a weak signal. */
export function useTiles(): Tiles {
  const { tiles: settings = {} } = useServices();
  const urlTemplate = canShowTiles() ? tileUrlTemplate(settings) : undefined;
  const online = useOnline();
  const focused = useIsFocused();
  const queries = useQueryClient();
  const { data: answering = true } = useQuery({
    queryKey: PROBE_KEY,
    queryFn: urlTemplate && online && focused ? () => probeTiles(urlTemplate) : skipToken,
  });
  const offline = !online || !answering;
  const usable = useCachedTileCount(offline) > 0 || !offline;
  return {
    tiles: useMemo(
      () => (urlTemplate && usable ? { kind: 'tiles', urlTemplate, offline } : undefined),
      [urlTemplate, usable, offline],
    ),
    offered: urlTemplate !== undefined,
    onTilesFail: () => queries.setQueryData(PROBE_KEY, false),
  };
}

export interface FarmBase extends Tiles {
  /** Undefined for the moment that the farm image takes to open. */
  base: MapBase | undefined;
  hasImage: boolean;
  /** Why the base is not the one that was wanted. */
  notice?: string;
}

export function useBase(chosen: Layer | undefined): FarmBase {
  const provider = useTiles();
  const { tiles, offered } = provider;
  const { mediaId, width = 0, height = 0 } = currentImage(useHeld('farmImages')) ?? {};
  const { data: uri, isFetched } = useMediaUri(mediaId);
  const image = useMemo(
    (): ImageBase | undefined => (uri ? { kind: 'image', uri, width, height } : undefined),
    [uri, width, height],
  );
  const hasImage = mediaId !== undefined;
  const imageMissing = hasImage && !image && (chosen ? chosen === 'image' : !tiles);
  const base = chooseBase(chosen, tiles, image);

  let notice: string | undefined;
  if (imageMissing)
    notice = 'The farm image is not on this device yet. It comes when there is signal.';
  else if (offered && !tiles && (chosen !== 'image' || !image))
    notice = 'No satellite photos just now. Everything else works.';
  return { ...provider, hasImage, notice, base: imageMissing && !isFetched ? undefined : base };
}
