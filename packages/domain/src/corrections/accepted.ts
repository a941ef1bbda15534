import type { Notice } from '../model/notice';
import type { Check } from './check';
import { shortByGuess } from './guessed-groups';
import { findLosses } from './losses';
import { goesForMeat, lacking, uncoveredBy, unansweredMilli } from './outcome';

export type Acceptance = Pick<Notice, 'topic' | 'rowId' | 'otherId' | 'acceptedMilli'>;

/** What a save leaves amiss with the user's knowledge, so that no device lists it as needing attention. */
export async function acceptedBy(check: Check): Promise<Acceptance[]> {
  const comparison = await check.compare();
  const accepted: Acceptance[] = [];
  for (const { after, liftedBy } of findLosses(comparison, check.changes)) {
    const [rowId, acceptedMilli] = [after.record.id, uncoveredBy(after)];
    if (acceptedMilli > 0) accepted.push({ topic: 'uncovered', rowId, acceptedMilli });
    for (const { id } of liftedBy) accepted.push({ topic: 'lifted', rowId, otherId: id });
  }
  for (const short of await shortByGuess(check))
    accepted.push({ topic: 'shortfall', rowId: short.record.id, acceptedMilli: lacking(short) });
  comparison.outcomes.forEach((sides, rowId) => {
    if (!sides.after || !goesForMeat(sides.after.record)) return;
    const [was = 0, acceptedMilli = 0] = [sides.before, sides.after].map(
      (each) => each?.withheld && unansweredMilli(each.record, each.withheld.going),
    );
    if (acceptedMilli > was) accepted.push({ topic: 'withheldSale', rowId, acceptedMilli });
  });
  return accepted;
}
