import type { Device } from '@stockbook/device/device';
import { closeYear } from '@stockbook/device/year-end/close-year';
import { addDays, addMonths } from '@stockbook/domain/values/day';
import { financialYearOf } from '@stockbook/domain/year-end/financial-year';
import { BREEDING_YEAR } from './breeding-year';
import { CATTLE_YEAR } from './cattle-year';
import { setDemoAlarms } from './demo-alarms';
import { addDemoAttachments } from './demo-attachments';
import { mapDemoFarm } from './demo-map';
import { type DemoFarm, setUpDemoFarm } from './demo-setup';
import { valueStock } from './demo-values';
import { averaging, Diary } from './diary';
import { GRAZING_YEAR } from './grazing-year';
import { HEALTH_YEAR } from './health-year';
import { SHEEP_YEAR } from './sheep-year';
import { SUPPLIES_YEAR } from './supplies-year';

const JOBS = [
  ...SHEEP_YEAR,
  ...CATTLE_YEAR,
  ...GRAZING_YEAR,
  ...SUPPLIES_YEAR,
  ...HEALTH_YEAR,
  ...BREEDING_YEAR,
];

async function openBooks(diary: Diary): Promise<void> {
  for (const [head, stock, at, ageMonths, kg] of [
    [1800, 'Ewes', 'Top Hill', 45, 65],
    [470, 'Hoggets', 'Airstrip', 10, 44],
    [22, 'Rams', 'House Paddock', 33, 98],
    [120, 'Cows', 'Back Block', 57, 540],
    [24, 'Heifers', 'Cabbage Tree', 9, 255],
    [4, 'Bulls', 'House Paddock', 45, 880],
  ] as const) {
    await diary.record('opening', head, stock, { at, ageMonths, ...averaging(kg) });
  }
  await diary.record('opening', 380, 'Hay', { at: 'Hay Barn' });
  await diary.record('opening', 1000, 'Diesel', { at: 'Workshop' });
  await diary.record('opening', 12.5, 'Drench', { at: 'Woolshed' });
}

/**
 * Kōwhai Downs, an invented hill-country sheep and beef farm, entered through the app's own
 * commands: three whole farm years from 1 July, and this one up to the device's today.
 */
export async function buildDemoFarm(device: Device): Promise<DemoFarm> {
  const farm = await setUpDemoFarm(device);
  const today = device.today();
  const diary = new Diary(device, farm, `${addMonths(today, -42).slice(0, 4)}-07-01`);
  const firstYear = financialYearOf(diary.date, {});
  await openBooks(diary);
  await valueStock(diary);
  for (; diary.date <= today; diary.date = addDays(diary.date, 1)) {
    const dayOfYear = diary.date.slice(5);
    for (const { days, work } of JOBS) if (days.includes(dayOfYear)) await work(diary);
    if (dayOfYear !== '06-30') continue;
    diary.season += 1;
    await valueStock(diary);
  }
  await addDemoAttachments(device, farm);
  await mapDemoFarm(device, farm);
  await setDemoAlarms(device, farm);
  await closeYear(device, farm.farmId, firstYear);
  return farm;
}
