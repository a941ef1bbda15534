import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { evictOldTiles } from '@/platform/map/tile-cache';
import { useServices } from '@/services/services';
import { useToday } from '@/services/today';

/** Clears out bad tiles and counts the rest each day, and whenever the signal comes or goes. */
export function useCachedTileCount(offline?: boolean): number {
  const { now, tiles } = useServices();
  const { data = 0 } = useQuery({
    queryKey: ['cached-tiles', useToday(), offline],
    queryFn: () => evictOldTiles(now()),
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
    enabled: Boolean(tiles?.token),
  });
  return data;
}

/** Keeps to Mapbox's 30 days even when the map is never opened. */
export function TileUpkeep(): null {
  useCachedTileCount();
  return null;
}
