import { type ComponentType, type ReactNode, use } from 'react';
import { DeviceContext } from '@/services/device';
import { SessionWatch } from '../account/session-watch';

/** Each draws nothing, and is mounted while an account's database is open, with or without a farm. */
const WORKERS: Record<string, ComponentType> = { SessionWatch };

export function BackgroundWork(): ReactNode {
  if (!use(DeviceContext)) return null;
  return Object.entries(WORKERS).map(([name, Worker]) => <Worker key={name} />);
}
