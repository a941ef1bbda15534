import type { RecordFilter } from '@stockbook/domain/records/filter';
import { APP_PATH } from '@stockbook/protocol/website';

export type Params = Record<string, string | boolean | undefined>;

export const FARMS_PATH = '/app/farms';
export const TRADING_PATH = '/app/trading';
export const SUBSCRIPTION_PATH = '/app/subscription';

/** A part with no value is left out. */
export function searchOf(params: Params): string {
  const given = Object.entries(params).filter(([, value]) => value !== undefined && value !== '');
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
  return given.length > 0 ? `?${search.toString()}` : '';
}

export function farmPath(farmId: string, page = '', params: Params = {}): string {
  return `${FARMS_PATH}/${farmId}${page && `/${page}`}${searchOf(params)}`;
}

export function recordsPath(farmId: string, filter: RecordFilter): string {
  return farmPath(farmId, 'records', filter);
}

/** The app takes the website's sign-in there, opens the farm and goes on to `to`. */
export function appPath(farm?: string, to?: string): string {
  return `${APP_PATH}/open${searchOf({ farm, to })}`;
}
