import { type Job, on } from './calendar';

/** The products and their withholding days are invented. */
export const ORAL_DRENCH = { reason: 'Drench', product: 'Triple oral', meatDays: 14 };
export const POUR_ON = {
  reason: 'Worms and lice',
  product: 'Cattle pour-on',
  meatDays: 35,
  esiDays: 42,
};
const VACCINE = { reason: 'Vaccination', product: '5-in-1', meatDays: 0 };
const FLY_SPRAY = { reason: 'Flystrike', product: 'Fly spray-on', meatDays: 28 };
const COPPER = { reason: 'Trace elements', product: 'Copper injection', meatDays: 7 };

export const HEALTH_YEAR: Job[] = [
  on('08-05', (diary) => diary.treat('Ewes', { ...VACCINE, dose: '2 mL' })),
  on('12-02', (diary) => diary.treat('Calves', { ...VACCINE, dose: '2 mL' })),
  on('08-15 12-12', (diary) => diary.treat('Steers', { ...POUR_ON, dose: '30 mL' })),
  on('11-28', (diary) => diary.treat('Hoggets', { ...FLY_SPRAY, dose: '35 mL' })),
  on('07-10', (diary) => diary.treat('Cows', { ...COPPER, dose: '4 mL' })),
];
