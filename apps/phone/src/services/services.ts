import type { Session } from '@stockbook/device/account/session';
import type { Network } from '@stockbook/device/backup/schedule';
import type { DeviceParts } from '@stockbook/device/device';
import type { Sqlite } from '@stockbook/device/store/sqlite';
import type { TileSettings } from '@stockbook/domain/map/base';
import type { Monitor } from '@stockbook/monitoring/monitor';
import { createContext } from 'react';
import { useProvided } from './provided';

/** What the app needs from the world outside it. An entry point hands these to `start`. */
export interface Services extends Omit<DeviceParts, 'sqlite' | 'mediaFiles'> {
  session: Promise<Session>;
  openSqlite: (accountId: string) => Promise<Sqlite>;
  openMediaFiles: (accountId: string) => DeviceParts['mediaFiles'];
  network: Network;
  tiles?: TileSettings;
  monitor?: Monitor;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useProvided(ServicesContext, 'the app’s services');
}
