import { useQuery } from '@tanstack/react-query';
import { evictOldTiles } from '@/platform/map/tile-cache';
import { useServices } from '@/services/services';
import { useToday } from '@/services/today';

/** Clears out old tiles once a day. */
export function useCachedTileCount(): number {
  const { now, tiles } = useServices();
  const { data = 0 } = useQuery({
    queryKey: ['cached-tiles', useToday()],
    queryFn: () => evictOldTiles(now()),
    staleTime: Infinity,
    enabled: Boolean(tiles?.token),
  });
  return data;
}

/** Keeps to Mapbox's 30 days even when the map is never opened. */
export function TileUpkeep(): null {
  useCachedTileCount();
  return null;
}
