import { type Day, shiftMonths, toDayNumber } from '../values/day';
import type { Cohort } from './cohort';

export const AGE_BANDS = [
  'Under 6 months',
  '6–12 months',
  '12–24 months',
  '24+ months',
  'Age unknown',
] as const;

const BAND_STARTS_MONTHS = [6, 12, 24];
const UNKNOWN_BAND = AGE_BANDS.length - 1;

/** Completed calendar months between two day numbers. */
export function ageInMonths(bornOn: number, viewedOn: number): number {
  let months = Math.floor((viewedOn - bornOn) / 31);
  while (shiftMonths(bornOn, months + 1) <= viewedOn) months += 1;
  return months;
}

/** Gives a cohort's index in AGE_BANDS on `day`, with no date arithmetic per cohort. */
export function ageBandFinder(day: Day): (cohort: Cohort) => number {
  const viewedOn = toDayNumber(day);
  const latestBirths = BAND_STARTS_MONTHS.map((months) => {
    let bornOn = shiftMonths(viewedOn, -months);
    // On 28 February, everything born from 28 to 31 August turns 6 months.
    while (ageInMonths(bornOn + 1, viewedOn) >= months) bornOn += 1;
    return bornOn;
  });
  return (cohort) => {
    if (!cohort.ageKnown) return UNKNOWN_BAND;
    let band = 0;
    while (cohort.bornOn <= (latestBirths[band] ?? -Infinity)) band += 1;
    return band;
  };
}
