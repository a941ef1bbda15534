import type { HistoryStep } from '@stockbook/domain/model/revision';
import type { Row } from '@stockbook/domain/model/row';
import { accountsFor } from './conflict';

/** Every version of a row: the current one, and then its revisions, which come newest first. */
export function historySteps<Version extends Row>(
  row: Version,
  revisions: readonly HistoryStep<Version>[],
): HistoryStep<Version>[] {
  type Step = HistoryStep<Version>;
  const current: Step = { version: row, outcome: 'current' };
  // Each device that changed a version kept it, so one may be here twice.
  const byName = new Map<string, Step>();
  for (const { version, outcome } of [current, ...revisions]) {
    const name = `${version.updatedAt} ${version.updatedBy}`;
    if (!byName.has(name)) byName.set(name, { version, outcome });
  }
  const replaced = revisions.filter(({ outcome }) => outcome === 'replaced');
  return [...byName.values()].map((step) => ({
    ...step,
    madeFrom: replaced.find(
      ({ version }) =>
        version.updatedAt < step.version.updatedAt && accountsFor(step.version, version),
    )?.version,
  }));
}
