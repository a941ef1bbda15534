import { eachMonth, type Job, on } from './calendar';
import { averaging, type Diary } from './diary';

const GRAZERS = 'Dairy heifers';
const WEIGHTS = { '08-05': 268, '10-27': 331, '01-26': 396 };

/** The first line comes in the May after the book opens. */
function whileHere(work: Job['work']): Job['work'] {
  return async (diary) => {
    if (diary.total(GRAZERS) > 0) await work(diary);
  };
}

function arrive(diary: Diary): Promise<void> {
  return diary.record('arrived', 56 + 4 * diary.season, GRAZERS, {
    at: 'Kōwhai Flat',
    ageMonths: 9,
    ...averaging(212),
    notes: 'May to May grazing',
  });
}

function goHome(diary: Diary): Promise<void> {
  const inCalf = { ...averaging(455), notes: 'Home in calf' };
  return diary.record('left', diary.total(GRAZERS), GRAZERS, inCalf);
}

export const GRAZING_YEAR: Job[] = [
  on('05-01', arrive),
  on(eachMonth([10, 24]), (diary) =>
    diary.rotate(GRAZERS, ['Kōwhai Flat', 'Lucerne', 'River Terrace']),
  ),
  ...Object.entries(WEIGHTS).map(([day, kg]) => on(day, (diary) => diary.weigh(GRAZERS, kg))),
  on(
    '09-22',
    whileHere((diary) => diary.record('death', 1, GRAZERS, { cause: 'Bloat' })),
  ),
  on('04-28', whileHere(goHome)),
  on('11-20', (diary) => diary.muster('Heifers', 'Coast Run-off')),
  on('03-25', (diary) => diary.muster('Heifers', 'Cabbage Tree')),
];
