import { compareLedgers, versionsOf } from '@stockbook/domain/corrections/compare';
import { bearsOn, displacedBy, findLosses } from '@stockbook/domain/corrections/losses';
import { lastClearDay } from '@stockbook/domain/corrections/outcome';
import type { RecordChange } from '@stockbook/domain/ledger/record-change';
import type { Notice } from '@stockbook/domain/model/notice';
import type { StockRecord } from '@stockbook/domain/model/record';
import { earlierDay, LAST_DAY } from '@stockbook/domain/values/day';
import type { FarmChange } from '../farm-change';
import { openBook, readTreatmentsFrom } from '../records/book';
import type { FarmCopy } from '../store/farm-copy';
import { raiseNotices, readNotices } from './notices';

/** When and where a record is. A notice holds this for both its records, and lapses if either moves. */
function standingOf({ date, dayOrder, locationId = '', deletedAt }: StockRecord): string {
  return `${date}${dayOrder}${locationId}${deletedAt ? 0 : 1}`;
}

const STANDING = `date || day_order || coalesce(records.body ->> '$.locationId', '') || (records.deleted_at IS NULL)`;

const NOT_MENDED_OR_ACCEPTED = `2 = (
    SELECT count(*) FROM records WHERE records.copy = notice.copy
      AND records.id IN (notice.parent_id, notice.body ->> '$.otherId')
      AND instr(notice.body ->> '$.detail', ${STANDING}))
  AND NOT EXISTS (
    SELECT 1 FROM farm_rows INDEXED BY rows_by_parent
    WHERE copy = notice.copy AND parent_id = notice.parent_id AND table_name = 'notices'
      AND body ->> '$.topic' = 'lifted' AND body ->> '$.settled'
      AND body ->> '$.otherId' = notice.body ->> '$.otherId')`;

export async function readLifted(
  farm: FarmCopy,
  most: number,
): Promise<(Notice & { liftedMilli: number })[]> {
  const notices = await readNotices(farm, 'lifted', most, NOT_MENDED_OR_ACCEPTED);
  return notices.map((notice) => ({ ...notice, liftedMilli: parseInt(notice.detail ?? '0') }));
}

/** Compares the ledger before and after fetched records, where they could lift a withholding. */
export async function noteLifted(
  change: FarmChange,
  fetched: readonly RecordChange[],
): Promise<void> {
  const displacing = fetched.filter(displacedBy);
  const from = (await versionsOf(displacing)).reduce(
    (day, { date }) => earlierDay(day, date),
    LAST_DAY,
  );
  const [today, fetchedIds] = [
    change.device.today(),
    new Set(fetched.map(({ after }) => after.id)),
  ];
  const atRisk = (await readTreatmentsFrom(change, from))
    .filter((treatment) => !fetchedIds.has(treatment.id) && lastClearDay(treatment) > today)
    .filter((treatment) => displacing.some((each) => bearsOn(each, treatment)));
  if (atRisk.length === 0) return;

  const setup = await change.setup();
  const history = await openBook(change, setup).history(await versionsOf(fetched));
  const losses = findLosses(await compareLedgers(history, fetched, setup), fetched);
  await raiseNotices(
    change,
    losses.flatMap(({ after: { record }, liftedBy, liftedMilli }) => {
      const cause = atRisk.some(({ id }) => id === record.id) && liftedBy[liftedBy.length - 1];
      if (!cause) return [];
      const detail = [liftedMilli, standingOf(record), standingOf(cause)].join(' ');
      return { topic: 'lifted', rowId: record.id, otherId: cause.id, detail };
    }),
  );
}
