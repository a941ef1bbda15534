import { useServices } from './services';
import { useWatched } from './signal';

export function useOnline(): boolean {
  return useWatched(useServices().network) !== 'offline';
}
