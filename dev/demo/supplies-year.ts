import { eachMonth, type Job, on } from './calendar';
import type { Diary } from './diary';
import { ORAL_DRENCH } from './health-year';

const TANK_LITRES = 1200;
const DRUM_LITRES = 20;

function fillTank(diary: Diary): Promise<void> {
  return diary.trade('purchase', TANK_LITRES - diary.total('Diesel'), 'Diesel', {
    contact: 'Rural Fuels',
    series: 'INV',
    ...diary.perHead(1.86, 0.001),
  });
}

async function drench(diary: Diary, stock: 'Lambs' | 'Hoggets', doseMl: number): Promise<void> {
  const litres = Math.round((diary.total(stock) * doseMl) / 100) / 10;
  if (diary.total('Drench') < litres) {
    await diary.trade('purchase', 2 * DRUM_LITRES, 'Drench', {
      contact: 'Three Rivers Vets',
      series: 'INV',
      at: 'Woolshed',
      priceMode: 'total',
      totalCents: diary.priceE4(1480, 0.1) / 100,
    });
  }
  const { stockTypes, locations } = diary.farm;
  const fromShed = {
    stockTypeId: stockTypes.Drench,
    locationId: locations.Woolshed,
    quantityMilli: Math.round(litres * 1000),
  };
  await diary.treat(stock, { ...ORAL_DRENCH, dose: `${doseMl} mL` }, fromShed);
}

export const SUPPLIES_YEAR: Job[] = [
  on(eachMonth([7, 14, 21, 28], [6, 7, 8]), (diary) =>
    diary.record('used', diary.roughly(28), 'Hay', {
      fedInId: diary.farm.locations[diary.mobs('Cows')[0]?.at ?? 'Back Block'],
      notes: 'Fed out to the cows',
    }),
  ),
  on('12-29 01-19', (diary) =>
    diary.record('produced', diary.roughly(175), 'Hay', {
      at: 'Hay Barn',
      notes: 'Rounds off the river flats',
    }),
  ),
  on(eachMonth([25]), (diary) =>
    diary.record('used', diary.roughly(1100, 0.3) / 2, 'Diesel', { notes: 'Tractor and ute' }),
  ),
  on(eachMonth([27]), fillTank),
  on('12-20 01-08 01-30 03-21', (diary) => drench(diary, 'Lambs', 7)),
  on('09-08 05-20', (diary) => drench(diary, 'Hoggets', 10)),
  on('06-30', (diary) =>
    diary.record('count', diary.total('Diesel') - diary.roughly(50, 0.5) / 2, 'Diesel', {
      notes: 'Tank dipped',
    }),
  ),
  on('06-30', (diary) =>
    diary.record('count', diary.total('Hay') - diary.roughly(4, 0.5), 'Hay', {
      notes: 'Bottom row spoiled',
    }),
  ),
];
