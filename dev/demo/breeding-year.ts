import { type Job, on } from './calendar';
import type { Diary } from './diary';

function scanEwes(diary: Diary): Promise<void> {
  const ewes = diary.total('Ewes');
  return diary.record('scanning', ewes, 'Ewes', {
    pregnantHead: diary.roughly(ewes * 0.97, 0.01),
    foetuses: diary.roughly(ewes * 1.67, 0.03),
  });
}

async function testCows(diary: Diary): Promise<void> {
  const cows = diary.total('Cows');
  await diary.record('scanning', cows, 'Cows', { pregnantHead: diary.roughly(cows * 0.95, 0.02) });
}

export const BREEDING_YEAR: Job[] = [
  on('04-03', (diary) =>
    diary.record('mating', diary.total('Ewes'), 'Ewes', { matedTo: 'Romney rams' }),
  ),
  on('06-26', scanEwes),
  on('12-03', (diary) =>
    diary.record('mating', diary.total('Cows'), 'Cows', { matedTo: 'Angus bulls' }),
  ),
  on('04-02', testCows),
];
