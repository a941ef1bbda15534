import { TRADES } from '../../records/kinds';
import {
  A_DAY,
  A_FLAG,
  aFigure,
  type FieldDescriptions,
  NOTED,
  SEARCHED,
  someText,
} from './description';

const A_NUMBER = {
  ...aFigure('count', 0, 2_000_000, 'Enter a whole number, up to 2,000,000.'),
  ...NOTED,
};

/** A mating's quantity is the females joined, a scanning's those scanned, and a weaning's the young. */
export const BREEDING_FIELDS = {
  matedTo: {
    label: 'Mated to',
    ...someText(120),
    ...SEARCHED,
    kinds: ['mating'],
    headers: 'joined to',
  },
  pregnantHead: { label: 'Pregnant', ...A_NUMBER, kinds: ['scanning'] },
  foetuses: { label: 'Foetuses', ...A_NUMBER, kinds: ['scanning'], headers: 'fetuses' },
  /** They never enter stock. */
  lostHead: { label: 'Lost before counting', ...A_NUMBER, kinds: ['birth'], headers: 'stillborn' },
  /** The females traded were pregnant, and so change the number mated. */
  inYoung: {
    label: 'In lamb or calf',
    ...A_FLAG,
    ...NOTED,
    kinds: TRADES,
    headers: 'in lamb|in calf',
  },
  /** A day of the season's mating, where the user has chosen another season than the usual. */
  seasonOf: {
    label: 'Mating season',
    ...A_DAY,
    ...NOTED,
    kinds: ['scanning', 'birth', 'weaning', ...TRADES],
  },
} as const satisfies FieldDescriptions;
