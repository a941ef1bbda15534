import { type ImportedRow, noteRefusal, type RowNote } from '@stockbook/domain/import/imported-row';
import type { Farm } from '@stockbook/domain/model/farm';
import { type Fee, RECORD_FIELDS } from '@stockbook/domain/model/record';
import { nameKey } from '@stockbook/domain/model/setup';
import { CENTS, E4 } from '@stockbook/domain/values/decimal';
import { groupBy } from '@stockbook/domain/values/group-by';
import { merged } from '@stockbook/domain/values/merged';
import { refuse } from '@stockbook/domain/values/refusal';
import { groupInSteps, inSteps } from '@stockbook/domain/values/steps';
import { compacted } from '@stockbook/domain/values/without-undefined';
import { readNamedFees } from '../records-sheet/named-fees';
import { toScaled } from '../sheet/numbers';
import { type CellReader, onlyWith } from './cell-reader';
import { feeOf } from './read-fees';
import { moneyIn, readMoney } from './read-money';
import type { TableRow } from './table';

export function readTaxRateE4(reader: CellReader, row: TableRow): number | undefined {
  const figure = reader.figure(row, 'taxRate');
  if (!figure) return undefined;
  const { value, rest, column } = onlyWith(figure, /^%$/);
  if (value > 0 && value < 1 && !rest) {
    refuse(
      '',
      `${column.header} “${value}” could be ${toScaled(value, E4) / 100}%. Write it as text with its % sign.`,
    );
  }
  return toScaled(value, E4);
}

/** What one row says of its docket. */
export function readDocket(reader: CellReader, row: TableRow, farm: Farm): ImportedRow['docket'] {
  const name = reader.name(row, 'docket');
  const paid = readMoney(reader, row, 'amountPaid', farm)[0];
  const fees = [
    ...readNamedFees(reader.text(row, 'namedDocketFees') ?? ''),
    ...readMoney(reader, row, 'docketFees', farm).map(feeOf),
    ...readMoney(reader, row, 'untaxedDocketFees', farm).map((fee) => ({
      ...feeOf(fee),
      untaxed: true,
    })),
  ].filter(({ valueE4 }) => valueE4 !== 0);
  const key = reader.text(row, 'docketId') ?? (name && nameKey(name));
  if (!key && !paid && fees.length === 0) return undefined;
  return {
    key: key ?? `\n${row.row}`,
    name,
    line: reader.figure(row, 'docketLine')?.value ?? row.row,
    fees,
    amountPaidCents: paid && moneyIn(onlyWith(paid, /^$/), CENTS),
  };
}

function agreed<Value>(label: string, values: (Value | undefined)[]): Value | undefined {
  const [value, other] = new Set(values.filter((each) => each !== undefined));
  return other === undefined ? value : refuse('', `The rows of this docket differ in “${label}”.`);
}

/** A rate that was filled down its column counts once. An amount that was could mean either. */
function feesOfAll(rows: readonly ImportedRow[]): Fee[] {
  const fees: Fee[] = [];
  for (const { docket } of rows) {
    const earlier = new Set(fees.map((fee) => JSON.stringify(fee)));
    for (const fee of docket?.fees ?? []) {
      if (!earlier.has(JSON.stringify(fee))) fees.push(fee);
      else if (fee.basis === 'amount') {
        refuse(
          '',
          `Several rows of this docket have the same “${fee.label}”. Give their total on one row.`,
        );
      }
    }
  }
  return fees;
}

const ON_ANY_ROW = ['taxRateE4', 'pricesIncludeTax', 'unpaid', 'paidOn'] as const;

function shareTerms(rows: readonly ImportedRow[], key: string): void {
  if (rows.some(({ fields }) => fields.taxRateE4)) {
    const atZero = rows.filter(({ fields }) => fields.taxRateE4 === 0);
    for (const { fields } of atZero) Object.assign(fields, { taxRateE4: undefined, untaxed: true });
  }
  const terms = ON_ANY_ROW.map(
    (term) =>
      [
        term,
        agreed(
          RECORD_FIELDS[term].label,
          rows.map(({ fields }) => fields[term]),
        ),
      ] as const,
  );
  const name = rows.find(({ docket }) => docket?.name)?.docket?.name;
  const references = new Set(rows.flatMap(({ fields }) => fields.reference ?? []));
  const reference = references.size > 0 ? [...references].join(', ') : name;
  const fees = feesOfAll(rows);
  const amountPaidCents = agreed(
    'Docket amount paid',
    rows.map(({ docket }) => docket?.amountPaidCents),
  );
  const contactId = rows.find(({ names }) => names.contactId)?.names.contactId;
  const reconciled = rows.some((row) => row.reconciled);
  for (const row of rows) {
    const gainsContact = contactId !== row.names.contactId;
    if (gainsContact || reference !== (row.fields.reference ?? name)) {
      row.alone = {
        reference: row.fields.reference,
        ...(!row.names.contactId && { contactId: undefined }),
      };
    }
    row.fields = compacted(
      merged(row.fields, { reference, docketName: name, ...Object.fromEntries(terms) }),
    );
    Object.assign(row.docket ?? {}, { key, fees, amountPaidCents });
    if (reconciled) row.reconciled = true;
    if (gainsContact) row.names.contactId = contactId;
  }
}

/**
 * Gives all the rows of each docket what any one of them says of it. Two firms may use one number,
 * so rows that differ in kind or contact are different dockets.
 */
export async function gatherDockets(
  rows: readonly ImportedRow[],
  problems: RowNote[],
): Promise<void> {
  const lines = rows.filter(({ docket }) => docket);
  const named = await groupInSteps(lines, (row) => `${row.fields.kind} ${row.docket?.key ?? ''}`);
  await inSteps(named, ([key, alike]) => {
    let contact = alike.find(({ names }) => names.contactId)?.names.contactId ?? '';
    const byContact = groupBy(alike, ({ names }) =>
      nameKey((contact = names.contactId ?? contact)),
    );
    for (const [name, docket] of byContact) {
      noteRefusal(problems, docket[0]?.row ?? 0, () => shareTerms(docket, `${key}\n${name}`));
    }
  });
}
