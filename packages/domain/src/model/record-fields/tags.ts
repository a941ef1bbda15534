import { type } from 'arktype';
import { whyUnreadable } from '../../animals/readings';
import { A_DAY, type FieldDescriptions, IN_LEDGER, NOTED, SEARCHED, someText } from './description';

const readings = type('string').narrow((animals, context) => {
  const message = whyUnreadable(animals);
  return message === undefined || context.reject({ message });
});

/** The tagged animals that a record means, and its report to the movement register. */
export const TAG_FIELDS = {
  animals: {
    label: 'Tagged animals',
    holds: 'text',
    schema: readings,
    ...IN_LEDGER,
    detail: 'apart',
    sheet: 'none',
  },
  declaration: {
    label: 'Declaration',
    ...someText(40),
    ...SEARCHED,
    headers: 'declaration number|nvd|nvd number|nvd no|asd|asd number',
  },
  reportedOn: { label: 'Reported', ...A_DAY, ...NOTED, detail: 'apart', form: 'none' },
} as const satisfies FieldDescriptions;
