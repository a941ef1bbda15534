import { type ComponentType, type ReactNode, use } from 'react';
import { DeviceContext } from '@/services/device';
import { SessionWatch } from '../account/session-watch';
import { AlarmWorker } from '../alarms/alarm-worker';
import { MediaWorker } from '../attachments/media-worker';
import { BackupWork } from '../backup/backup-work';
import { KeepStorage } from '../browser/in-browser';
import { TileUpkeep } from '../map/tile-upkeep';
import { StockUpkeep } from '../stock/stock-upkeep';
import { FollowXero } from '../xero/follow-xero';

/** Each is mounted over the screens while an account's database is open, with or without a farm. */
const WORKERS: Record<string, ComponentType> = {
  AlarmWorker,
  BackupWork,
  FollowXero,
  KeepStorage,
  MediaWorker,
  StockUpkeep,
  TileUpkeep,
  SessionWatch,
};

export function BackgroundWork(): ReactNode {
  if (!use(DeviceContext)) return null;
  return Object.entries(WORKERS).map(([name, Worker]) => <Worker key={name} />);
}
