import { docketProblems, priceProblems } from '../dockets/check-docket';
import { bindLines, type Lines } from '../dockets/docket';
import { recordSchema } from '../model/record';
import { merged } from '../values/merged';
import { refuse, refuseAny, schemaProblems } from '../values/refusal';
import { filterInSteps, forEachInSteps, groupInSteps, inSteps } from '../values/steps';
import type { Candidate } from './already-held';
import { type ImportedRow, noteRefusal, type RowNote } from './imported-row';

/** Makes the records that an import adds into the dockets that their rows name. */
export async function bindDockets(
  rows: readonly ImportedRow[],
  added: readonly Candidate[],
  problems: RowNote[],
): Promise<void> {
  const docketed = await filterInSteps(rows, ({ docket }) => docket);
  if (docketed.length === 0 || problems.length > 0) return;
  const addedAt = new Map<number, Candidate>();
  await forEachInSteps(added, (candidate) => addedAt.set(candidate.row, candidate));

  const bind = (lines: ImportedRow[]): void => {
    const candidates = lines
      .sort((a, b) => (a.docket?.line ?? 0) - (b.docket?.line ?? 0))
      .flatMap(({ row }) => addedAt.get(row) ?? []);
    const [first, ...others] = candidates.map(({ record }) => record);
    if (!first) return;
    if (candidates.length < lines.length) {
      refuse(
        '',
        'Part of this docket is in the book already. Leave its rows out, and change it in Reconcile.',
      );
    }
    const { fees = [], amountPaidCents } = lines[0]?.docket ?? {};
    const docketFees = fees.length > 0 ? fees : undefined;
    const records: Lines = [merged(first, { docketFees, amountPaidCents }), ...others];
    const bound = bindLines(records, first.updatedAt);
    refuseAny(docketProblems(bound));
    // The others hold the same terms.
    for (const line of bound.slice(0, 1))
      refuseAny([...schemaProblems(recordSchema, line), ...priceProblems(line)]);
    candidates.forEach((candidate, at) => (candidate.record = bound[at] ?? candidate.record));
  };
  const dockets = await groupInSteps(docketed, ({ docket }) => docket?.key);
  await inSteps(dockets.values(), (lines) =>
    noteRefusal(problems, lines[0]?.row ?? 0, () => bind(lines)),
  );
}
