import { daysBetween, localDay } from '@stockbook/domain/values/day';
import { describeAgo } from '@stockbook/domain/values/format';
import type { ReactElement } from 'react';
import { format, today } from '../api/locale';
import { Badge } from '../ui/states';

/** After this long, the website may well be behind the phone. */
const STALE_DAYS = 7;

export function BackupBadge({ at }: { at: number | undefined }): ReactElement {
  if (!at) return <Badge status="attention">First backup not finished</Badge>;
  const day = localDay(at);
  const stale = daysBetween(day, today()) > STALE_DAYS;
  return (
    <Badge status={stale ? 'attention' : 'good'}>
      Backed up {describeAgo(day, today())}, {stale ? format.day(day) : format.time(at)}
    </Badge>
  );
}
