import { useNavigate, useSearchParams } from 'react-router';
import { type Params, searchOf } from './paths';

/** A page's choices live in its address, so that it can be reloaded, bookmarked and sent on. */
export function useAddress(): [Partial<Record<string, string>>, (changed: Params) => void] {
  const [search] = useSearchParams();
  const navigate = useNavigate();
  const change = (changed: Params): void => {
    // The browser's own address, since a search is sent some time after the render that it began in.
    const current = Object.fromEntries(new URLSearchParams(location.search));
    const to = location.pathname + searchOf({ ...current, ...changed });
    void navigate(to, { replace: true, preventScrollReset: true, flushSync: true });
  };
  return [Object.fromEntries(search), change];
}
