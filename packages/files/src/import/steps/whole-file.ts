import type { FileQuestion } from '@stockbook/domain/import/file-question';
import { nameStem } from '@stockbook/domain/import/name-keys';
import { soundsLike } from '@stockbook/domain/import/stock-words';
import type { RecordKind } from '@stockbook/domain/model/record';
import { dateReadings } from '../../sheet/dates';
import { wordsOf } from '../../sheet/sheet';
import { type Field, WEIGHT_FIELDS } from '../fields';
import { columnOf, entriesIn, type Grid, rewrite, type Values } from '../grid';
import { KIND_CHOICES, type KindMeaning, kindMeanings, kindOf } from '../kind-words';
import { answerKey, LEAVE_OUT } from '../questions';
import { ask, type Reading, type Step } from '../reading';

const MOST_WORDS_ASKED = 10;

export function askKind(reading: Reading, text: string, offered?: RecordKind): string | undefined {
  return ask(reading, { key: answerKey.wholeFile('kind'), text, answer: KIND_CHOICES, offered });
}

export async function kindsOf(grid: Grid, { answers }: Reading): Promise<Set<KindMeaning>> {
  const meanings = kindMeanings(answers);
  return new Set((await entriesIn(grid, 'kind')).map((entry) => meanings.at(entry)));
}

/** Asks the kind of a file that gives none, and of each word that is not ours. */
export const settleKinds: Step = async (grid, reading) => {
  if (!columnOf(grid, 'kind')) {
    const kind = askKind(reading, 'No column was recognised as Kind. What are these records?');
    return rewrite(grid, ['kind'], () => ({ kind }));
  }
  const answer = [...KIND_CHOICES, { value: LEAVE_OUT, label: 'Leave these rows out' }];
  let open = 0;
  for (const entry of await entriesIn(grid, 'kind')) {
    if (kindOf(wordsOf(entry))) continue;
    const key = answerKey.kindWord(wordsOf(entry));
    if (!reading.answers[key] && ++open > MOST_WORDS_ASKED) break;
    ask(reading, { key, text: `What kind of record is “${entry}”?`, answer });
  }
  return grid;
};

/** Tags headed "Calf #" are of the farm's calves. */
function stockNamedByTags(
  grid: Grid,
  { setup }: Reading,
): Pick<FileQuestion, 'assumed' | 'offered'> {
  const [word = ''] = columnOf(grid, 'vid')?.units.rest.split(/[ #]/) ?? [];
  if (soundsLike(word) !== 'livestock') return {};
  const plural = `${word.charAt(0).toUpperCase()}${word.slice(1).replace(/lf$/, 'lve')}s`;
  const known = setup.stockTypes.find(({ name }) => nameStem(name) === nameStem(word))?.name;
  return (known ?? setup.stockTypes.length === 0)
    ? { assumed: known ?? plural }
    : { offered: plural };
}

function dateInTitles({ table }: Reading): string | undefined {
  return table.titles.flatMap((cell) => {
    const { dayFirst, monthFirst = dayFirst } = dateReadings(String(cell).replace(/^\D+: */, ''));
    return (dayFirst ?? monthFirst) === monthFirst ? (monthFirst ?? []) : [];
  })[0];
}

/** Asks for what every record of the file needs, and no column gives. */
export const fillWholeFile: Step = async (grid, reading) => {
  const kinds = await kindsOf(grid, reading);
  const only = kinds.size === 1 ? [...kinds][0] : undefined;
  const values: Values = {};
  const fields: Field[] = [];
  const want = (field: Field, question: Omit<FileQuestion, 'key'>): void => {
    if (columnOf(grid, field)) return;
    values[field] = ask(reading, { key: answerKey.wholeFile(field), ...question });
    fields.push(field);
  };

  const done =
    only === 'weighing'
      ? 'was weighed'
      : only === 'treatment'
        ? 'was treated'
        : 'is this file about';
  want('stockType', {
    text: `Which stock type ${done}?`,
    answer: 'stockType',
    ...stockNamedByTags(grid, reading),
  });
  reading.facts.stockTypeGiven = fields.includes('stockType');
  want('date', { text: 'On what day was this?', answer: 'date', offered: dateInTitles(reading) });
  if (only === 'transfer')
    want('toLocation', { text: 'Where were they moved to?', answer: 'location' });
  if (only === 'reclass')
    want('toStockType', { text: 'What did they become?', answer: 'stockType' });
  if (only === 'treatment') {
    want('product', { text: 'Which product was used?', answer: 'text' });
    // Several products would each have their own.
    if ((await entriesIn(grid, 'product')).length <= 1) {
      want('meatDays', { text: 'How many days is meat withheld?', answer: 'text' });
    }
  }
  return fields.length > 0 ? rewrite(grid, fields, () => values) : grid;
};

/** A weight with no unit is in the farm's, unless the user has priced it by the other. */
export const settleWeightUnit: Step = (grid, reading) => {
  const { columns } = grid;
  const bare = columns.filter(
    ({ field, units, sample }) =>
      [...WEIGHT_FIELDS, 'datedWeight'].includes(field ?? '') &&
      !units.weight &&
      /\d$/.test(String(sample)),
  );
  if (bare.length === 0) return grid;
  const rate = columns.find(({ field, key }) => field === 'pricePerWeight' && reading.answers[key]);
  const unit = rate?.units.weight ?? reading.setup.farm.weightUnit;
  const answer = ask(reading, {
    key: 'weightUnit',
    text: 'What are the weights in?',
    answer: ['kg', 'lb'].map((value) => ({ value, label: value })),
    assumed: unit === 'lb' || unit === 'cwt' ? 'lb' : 'kg',
  });
  const weight = answer === 'lb' ? 'lb' : 'kg';
  return {
    ...grid,
    columns: columns.map((each) =>
      bare.includes(each) ? { ...each, units: { ...each.units, weight } } : each,
    ),
  };
};
