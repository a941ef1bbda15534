import { type } from 'arktype';
import { KINDS, MOVES, RECORD_KINDS, takesStock } from '../../records/kinds';
import { id, requiredText } from '../fields';
import { A_FLAG, aFigure, type FieldDescriptions, IN_LEDGER, UNSEEN } from './description';

const A_MOB = { holds: 'text', schema: requiredText(60), ...IN_LEDGER, searched: true } as const;
const TAKING = RECORD_KINDS.filter((kind) => takesStock(kind) || kind === 'count');

/** Which of the animals at its place a record means. With none of these, it takes the oldest. */
export const WHICH_ANIMALS_FIELDS = {
  /** The name that an arrival gives, or that any other record means. */
  mob: { label: 'Mob', ...A_MOB },
  toMob: { label: 'To mob', ...A_MOB, kinds: MOVES },
  /** Animals in no mob, by the id of the record that brought them onto the farm. */
  groupId: {
    label: 'Group',
    holds: 'text',
    schema: id,
    ...IN_LEDGER,
    kinds: RECORD_KINDS.filter((kind) => KINDS[kind].effect !== 'in'),
    detail: 'none',
    sheet: 'own',
  },
  evenMix: { label: 'Even mix', ...A_FLAG, ...IN_LEDGER, kinds: TAKING },
  /** The user's answer, where some of the animals that it could take were withheld. */
  treatedOnes: {
    label: 'Treated ones',
    holds: 'choice',
    choices: { stayed: 'Stayed', went: 'Went', anyway: 'May have gone' },
    schema: type("'stayed' | 'went' | 'anyway'"),
    ...IN_LEDGER,
    kinds: TAKING,
  },
  /** The head withheld when that was answered. It says nothing of any treated besides. */
  treatedHead: {
    label: 'Head withheld',
    ...aFigure('count', 0, 1e8, 'Enter a whole number of head.'),
    ...UNSEEN,
    kinds: TAKING,
    ledger: true,
    sheet: 'plain',
  },
} as const satisfies FieldDescriptions;
