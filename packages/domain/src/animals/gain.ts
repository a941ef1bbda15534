import { type Day, daysBetween } from '../values/day';
import { multiplyDivide } from '../values/decimal';

export interface OwnWeight {
  date: Day;
  weightMilli: number;
}

const WEANING_DAYS = 205;
/** The Beef Improvement Federation's range of ages for a weaning weight. */
const MOST_DAYS_FROM_WEANING = 45;

/** A day, in thousandths. */
export function gainBetween(
  first: Partial<OwnWeight> | undefined,
  last: Partial<OwnWeight> | undefined,
): number | undefined {
  if (!first?.date || !first.weightMilli || !last?.date || !last.weightMilli) return undefined;
  const days = daysBetween(first.date, last.date);
  return days > 0 ? multiplyDivide(last.weightMilli - first.weightMilli, 1, days) : undefined;
}

/** From its birth weight and the weight nearest to that age, with no adjustment for its dam. */
export function weightAt205Days(weights: readonly OwnWeight[], bornOn: Day): number | undefined {
  const age = ({ date }: OwnWeight): number => daysBetween(bornOn, date);
  const off = (weight: OwnWeight): number => Math.abs(age(weight) - WEANING_DAYS);
  const birth = weights.find((weight) => age(weight) === 0);
  const [weaning] = [...weights].sort((a, b) => off(a) - off(b));
  if (!birth || !weaning || off(weaning) > MOST_DAYS_FROM_WEANING) return undefined;
  const gainedMilli = weaning.weightMilli - birth.weightMilli;
  return birth.weightMilli + multiplyDivide(gainedMilli, WEANING_DAYS, age(weaning));
}
