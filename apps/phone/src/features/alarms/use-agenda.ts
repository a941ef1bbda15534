import { agenda, type AgendaItem } from '@stockbook/domain/alarms/agenda';
import { useMemo, useSyncExternalStore } from 'react';
import { useHeld } from '@/services/farm';
import { useServices } from '@/services/services';
import { watchClock } from '@/services/today';
import { ringing } from './alarm-state';

const MINUTE_MS = 60_000;

function watchTime(listener: () => void): () => void {
  const stops = [watchClock(listener), ringing.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

/** The time, to the minute. It moves on at once when an alarm rings. */
export function useMinute(): number {
  const { now } = useServices();
  return useSyncExternalStore(watchTime, () => Math.floor(now() / MINUTE_MS) * MINUTE_MS);
}

/** The open farm's alarms, as they stand now. */
export function useAgenda(): AgendaItem[] {
  const alarms = useHeld('alarms');
  const minute = useMinute();
  return useMemo(() => agenda(alarms, minute), [alarms, minute]);
}
