import type { StockRecord } from '../../model/record';
import { KINDS } from '../../records/kinds';
import { ONE_MILLI } from '../../values/decimal';
import { groupMeant } from '../cohort';
import { type WithheldFrom, withheldFrom } from '../draw';
import { endWithholding, type Holding } from '../holding';
import {
  atMost,
  lesser,
  NONE_WITHHELD,
  ofAnyOne,
  plus,
  same,
  sharedByAll,
  stillOn,
  type Withheld,
  withheldMilli,
} from '../withheld';
import type { Marks } from './lot';
import { isAt, isFollowed } from './passage';
import { type Batch, milliOf } from './roll';

/** One head with both. */
export function either(a: Withheld, b: Withheld): Withheld {
  return atMost(plus(a, b), ONE_MILLI);
}

export function withheldAt({ withholding }: Holding, { date }: StockRecord): Withheld {
  return stillOn(withholding?.all ?? NONE_WITHHELD, date);
}

/** One that was not known to be here could be any of those here, and so have had what they had. */
export function marksOf({ from }: Batch, holding: Holding, record: StockRecord): Marks {
  const treated = stillOn(from?.treated ?? NONE_WITHHELD, record.date);
  const maybe = stillOn(from?.maybe ?? NONE_WITHHELD, record.date);
  if (KINDS[record.kind].effect === 'in') return { treated, maybe };
  if (from && isFollowed(from) && isAt(from, holding))
    return { treated, maybe: lesser(maybe, withheldAt(holding, record)) };
  const among = holding.withholding?.among(groupMeant(record)) ?? NONE_WITHHELD;
  return { treated, maybe: either(maybe, ofAnyOne(stillOn(among, record.date))) };
}

export function sumMarks(batches: readonly Batch[], ofOne: (batch: Batch) => Withheld): Withheld {
  return batches.reduce(
    (sum, batch) => plus(sum, sharedByAll(ofOne(batch), ONE_MILLI, milliOf([batch]))),
    NONE_WITHHELD,
  );
}

/** The withholding that these bring to a place whose head count did not have them. */
export function broughtBy(
  batches: readonly Batch[],
  holding: Holding,
  record: StockRecord,
): Withheld {
  const here = withheldAt(holding, record);
  return sumMarks(batches, ({ from }) => {
    if (!from) return NONE_WITHHELD;
    const isStranger = !!from.gone || (isFollowed(from) && !isAt(from, holding));
    const own = stillOn(isStranger ? either(from.treated, from.maybe) : from.treated, record.date);
    return isStranger || !same(lesser(own, here), own) ? own : NONE_WITHHELD;
  });
}

/** As `withheldFrom`, for a record whose tags settle which animals go, or some of them. */
export function withheldByTag(
  batches: readonly Batch[],
  holding: Holding,
  record: StockRecord,
): WithheldFrom {
  const { date, quantityMilli } = record;
  const open = withheldFrom(holding, record, quantityMilli);
  const marks = (batch: Batch): Marks => marksOf(batch, holding, record);
  const treated = sumMarks(batches, (batch) => marks(batch).treated);
  const could = plus(
    sumMarks(batches, (batch) => marks(batch).maybe),
    atMost(open.among, quantityMilli - milliOf(batches)),
  );
  const here = plus(withheldAt(holding, record), broughtBy(batches, holding, record));
  const most = atMost(lesser(plus(treated, could), here), quantityMilli);
  const isOpen = treated === NONE_WITHHELD && most !== NONE_WITHHELD;
  const answers = isOpen ? open.answers.filter((answer) => answer === 'stayed') : [];
  const settled = answers.find((answer) => answer === open.settled);
  const isForMeat = (batch: Batch): boolean =>
    (['meat', 'esi'] as const).some((period) => withheldMilli(marks(batch).treated, date, period));
  return {
    among: isOpen && open.among !== NONE_WITHHELD ? open.among : most,
    going: settled ? NONE_WITHHELD : most,
    answers,
    settled,
    treatedHead: open.treatedHead,
    animalIds: batches
      .filter(isForMeat)
      .flatMap(({ members }) => members.map(({ reading }) => reading.id)),
  };
}

/** For a limit that the tags give. */
export function limitWithheld(holding: Holding, most: Withheld): void {
  const { withholding } = holding;
  if (!withholding) return;
  withholding.state.all = lesser(withholding.all, most);
  withholding.tighten();
  if (withholding.all === NONE_WITHHELD) endWithholding(holding);
}
