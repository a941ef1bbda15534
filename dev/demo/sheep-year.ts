import { eachMonth, type Job, on } from './calendar';
import { averaging, type Diary } from './diary';
import { sellAtYards, sellToWorks } from './dockets';

const REPLACEMENTS = 480;
const TAG_COLOURS = ['Yellow', 'Purple', 'Orange', 'Green'];
const LAMB = { carcassKg: 18.6, perKg: 7.1, levy: 0.75 };

async function setStock(diary: Diary): Promise<void> {
  await diary.muster('Ewes', 'Tōtara Ridge');
  await diary.move(diary.roughly(480), 'Ewes', 'Tōtara Ridge', 'Kōwhai Flat');
  await diary.move(diary.roughly(560), 'Ewes', 'Tōtara Ridge', 'Long Gully');
}

/** Lambs are first counted at tailing, at about a month old. */
async function tail(diary: Diary): Promise<void> {
  for (const { at, quantity } of diary.mobs('Ewes')) {
    const lambs = diary.roughly(quantity * 1.38, 0.05);
    const notes = `Tailing tally: ${Math.round((lambs / quantity) * 100)}%`;
    await diary.record('birth', lambs, 'Lambs', {
      at,
      ageMonths: 1,
      notes,
      lostHead: diary.roughly(lambs * 0.11),
    });
  }
}

async function wean(diary: Diary): Promise<void> {
  await diary.muster('Lambs', 'Kōwhai Flat');
  await diary.record('weaning', diary.total('Lambs'), 'Lambs', averaging(diary.about(29.5)));
  for (const [head, to, toMob] of [
    [REPLACEMENTS, 'Lucerne', 'Replacements'],
    [diary.total('Lambs') - REPLACEMENTS, 'Kōwhai Flat', 'Works lambs'],
  ] as const) {
    const way = { toLocationId: diary.farm.locations[to], toMob, evenMix: true };
    await diary.record('transfer', head, 'Lambs', { at: 'Kōwhai Flat', ...way });
  }
  await diary.muster('Ewes', 'Top Hill');
}

async function sellLastLambs(diary: Diary): Promise<void> {
  await diary.muster('Lambs', 'Lucerne');
  await sellAtYards(diary, diary.total('Lambs') - REPLACEMENTS, 'Lambs', {
    ...diary.perHead(118),
    ...averaging(diary.about(43, 0.01)),
    mob: 'Works lambs',
    notes: 'The last of the lambs, sold store',
  });
}

async function shear(
  diary: Diary,
  stock: 'Ewes' | 'Hoggets',
  kg: number,
  micron: number,
): Promise<void> {
  await diary.record('produced', diary.roughly(diary.total(stock) * kg, 0.05), 'Wool', {
    at: 'Woolshed',
    notes: `${stock} shorn`,
    customValues: { [diary.farm.customFields.Micron]: diary.about(micron, 0.02).toFixed(1) },
  });
}

function sellWool(diary: Diary): Promise<void> {
  return diary.trade('sale', diary.total('Wool'), 'Wool', {
    contact: 'Coast Wool Brokers',
    series: 'CW',
    ...diary.perHead(3.1, 0.01),
    fees: [{ label: 'Testing and handling', basis: 'perHead', valueE4: 1_800 }],
  });
}

function weighEwes(diary: Diary, kg: number): Promise<void> {
  const score = diary.about(3.2, 0.08).toFixed(1);
  return diary.weigh('Ewes', kg, {
    customValues: { [diary.farm.customFields['Condition score']]: score },
  });
}

async function replaceRams(diary: Diary): Promise<void> {
  await diary.record('used', 3, 'Rams', { notes: 'Dog tucker' });
  await diary.trade('purchase', 4, 'Rams', {
    contact: 'Ridgeline Romney Stud',
    series: 'INV',
    ageMonths: 14,
    ...diary.perHead(1250, 50),
  });
}

function joinFlock(diary: Diary): Promise<void> {
  const colour = TAG_COLOURS[diary.season % TAG_COLOURS.length] ?? '';
  return diary.reclass(diary.total('Hoggets'), 'Hoggets', 'Ewes', 'Tōtara Ridge', {
    toMob: `${colour} tags`,
    notes: 'Two-tooths into the flock',
    customValues: { [diary.farm.customFields['Tag colour']]: colour },
  });
}

async function countAtBalanceDate(diary: Diary): Promise<void> {
  const notes = 'Balance date muster';
  await diary.record('count', diary.total('Ewes') - diary.roughly(9, 0.5), 'Ewes', { notes });
  await diary.record('count', diary.total('Hoggets') + 1 - diary.season * 2, 'Hoggets', { notes });
}

export const SHEEP_YEAR: Job[] = [
  on(eachMonth([3, 13, 23], [1, 2, 3, 4, 5, 6, 7]), (diary) =>
    diary.rotate('Ewes', ['Top Hill', 'Tōtara Ridge', 'Long Gully', 'Back Block']),
  ),
  on(eachMonth([6, 21]), (diary) => diary.rotate('Hoggets', ['Airstrip', 'Cabbage Tree'])),
  on('07-16', (diary) =>
    sellToWorks(diary, diary.roughly(52), 'Ewes', { carcassKg: 27, perKg: 3.9, levy: 0.75 }),
  ),
  on('08-18', setStock),
  on('08-27 09-04', (diary) => diary.lose(7, 'Ewes', 'Bearing')),
  on('09-10 09-17 09-25', (diary) => diary.lose(6, 'Ewes', 'Birthing')),
  on('11-06 02-11 05-19', (diary) => diary.lose(4, 'Ewes', 'Cast')),
  on('08-08 11-14', (diary) => diary.lose(3, 'Hoggets', 'Unknown')),
  on('06-11', (diary) => diary.lose(1, 'Rams', 'Injury')),
  on('08-12', (diary) => diary.weigh('Hoggets', 47)),
  on('11-10', (diary) => diary.weigh('Hoggets', 54)),
  on('02-24', (diary) => diary.weigh('Hoggets', 61)),
  on('10-02', (diary) => shear(diary, 'Hoggets', 3.1, 32)),
  on('10-14', tail),
  on('10-24', (diary) => diary.lose(14, 'Lambs', 'Weather')),
  on('11-24', replaceRams),
  on('12-08', wean),
  on('12-16 01-06 01-28 02-18 03-11', (diary) =>
    sellToWorks(diary, diary.roughly(290), 'Lambs', LAMB),
  ),
  on('01-04', (diary) => diary.weigh('Lambs', 34.5)),
  on('02-02', (diary) => diary.weigh('Lambs', 38.5)),
  on('03-04', (diary) => diary.weigh('Lambs', 41)),
  on('02-06', (diary) => diary.lose(6, 'Lambs', 'Flystrike')),
  on('12-19 03-20', (diary) => diary.record('used', 3, 'Lambs', { notes: 'For the freezer' })),
  on('01-15', (diary) => shear(diary, 'Ewes', 4.6, 37)),
  on('02-12', sellWool),
  on('01-22', (diary) =>
    sellAtYards(diary, diary.roughly(340, 0.04), 'Ewes', {
      ...diary.perHead(112),
      notes: 'Annual draft, ewe fair',
    }),
  ),
  on('03-02', joinFlock),
  on('03-28', (diary) => weighEwes(diary, 66)),
  on('12-10', (diary) => weighEwes(diary, 63)),
  on('04-03 04-13 04-23 05-03', (diary) =>
    diary.muster('Rams', diary.mobs('Ewes')[0]?.at ?? 'Top Hill'),
  ),
  on('05-12', (diary) => diary.muster('Rams', 'House Paddock')),
  on('04-09', sellLastLambs),
  on('05-01', (diary) =>
    diary.reclass(diary.total('Lambs'), 'Lambs', 'Hoggets', 'Airstrip', { toMob: 'Replacements' }),
  ),
  on('06-30', countAtBalanceDate),
];
