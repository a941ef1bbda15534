import { addDays } from '@stockbook/domain/values/day';
import { eachMonth, type Job, on } from './calendar';
import { averaging, type Diary } from './diary';
import { SALEYARDS, sellAtYards, sellToWorks } from './dockets';
import { loseSteer, tagSteers, weighSteers } from './tagged-steers';

const REPLACEMENTS = 24;
const STEER = { carcassKg: 292, perKg: 6.1, levy: 5.2 };

function calve(diary: Diary, share: number): Promise<void> {
  const calves = diary.roughly(diary.total('Cows') * share, 0.05);
  return diary.record('birth', calves, 'Calves', { at: diary.mobs('Cows')[0]?.at });
}

async function shiftHerd(diary: Diary): Promise<void> {
  await diary.rotate('Cows', ['Back Block', 'Top Hill', 'Long Gully']);
  await diary.muster('Calves', diary.mobs('Cows')[0]?.at ?? 'Back Block');
}

async function wean(diary: Diary): Promise<void> {
  await diary.record('weaning', diary.total('Calves'), 'Calves', averaging(diary.about(228)));
  await diary.reclass(
    diary.total('Heifers'),
    'Heifers',
    'Cows',
    diary.mobs('Cows')[0]?.at ?? 'Back Block',
  );
  await diary.reclass(REPLACEMENTS, 'Calves', 'Heifers', 'Cabbage Tree');
}

async function buySteers(diary: Diary): Promise<void> {
  const head = diary.roughly(84);
  const { Breed, 'TB test': tbTest } = diary.farm.customFields;
  return diary.trade('purchase', head, 'Steers', {
    ...SALEYARDS,
    at: 'River Terrace',
    ageMonths: 11,
    priceMode: 'perKg',
    pricePerWeightE4: diary.priceE4(3.45, 0.01),
    ...(await tagSteers(diary, head, diary.about(305, 0.015))),
    fees: [{ label: 'Freight', basis: 'amount', valueE4: diary.priceE4(850, 10) }],
    customValues: { [Breed]: 'Angus × Hereford', [tbTest]: addDays(diary.date, -19) },
  });
}

async function replaceBull(diary: Diary): Promise<void> {
  await sellToWorks(diary, 1, 'Bulls', { ...STEER, carcassKg: 480, perKg: 5.6 });
  await diary.trade('purchase', 1, 'Bulls', {
    contact: 'Black Creek Angus',
    series: 'LOT',
    ageMonths: 21,
    priceMode: 'total',
    totalCents: diary.priceE4(8500, 250) / 100,
  });
}

const STEER_WEIGHTS = {
  '09-18': 334,
  '10-23': 378,
  '11-27': 423,
  '12-30': 458,
  '02-09': 492,
  '03-24': 528,
};

export const CATTLE_YEAR: Job[] = [
  on(eachMonth([17], [1, 2, 3, 5, 6, 7, 8, 11, 12]), shiftHerd),
  on(eachMonth([5, 19]), (diary) =>
    diary.rotate('Steers', ['River Terrace', 'Cabbage Tree', 'Airstrip']),
  ),
  on('08-14', buySteers),
  ...Object.entries(STEER_WEIGHTS).map(([day, kg]) => on(day, (diary) => weighSteers(diary, kg))),
  on('09-14 10-20', (diary) => calve(diary, 0.15)),
  on('09-26 10-07', (diary) => calve(diary, 0.29)),
  on('09-29', (diary) => diary.lose(1, 'Cows', 'Grass staggers')),
  on('10-11', (diary) => diary.lose(2, 'Calves', 'Scours')),
  on('10-29', (diary) => loseSteer(diary, 'Bloat')),
  on('12-02', (diary) => diary.weigh('Calves', 104, { notes: 'Calf marking' })),
  on('12-03 12-17 01-17', (diary) =>
    diary.muster('Bulls', diary.mobs('Cows')[0]?.at ?? 'Back Block'),
  ),
  on('02-05', (diary) => diary.muster('Bulls', 'House Paddock')),
  on('11-12', (diary) => diary.weigh('Heifers', 335)),
  on('04-07', wean),
  on('04-16', (diary) =>
    sellAtYards(diary, diary.total('Calves'), 'Calves', {
      ...diary.perHead(790, 5),
      notes: 'Weaner fair',
    }),
  ),
  on('04-22', (diary) => sellToWorks(diary, diary.roughly(42), 'Steers', STEER)),
  on('05-27', (diary) => sellToWorks(diary, diary.total('Steers'), 'Steers', STEER)),
  on('05-08', (diary) =>
    sellToWorks(diary, diary.roughly(20), 'Cows', { ...STEER, carcassKg: 255, perKg: 4.3 }),
  ),
  on('06-09', replaceBull),
  on('06-30', (diary) =>
    diary.record('count', diary.total('Cows'), 'Cows', { notes: 'Balance date muster' }),
  ),
];
