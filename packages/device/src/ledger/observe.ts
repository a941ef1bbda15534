import { type Finding, findingsObserver } from '@stockbook/domain/ledger/findings';
import type { LedgerObserver } from '@stockbook/domain/ledger/ledger';
import type { Passage } from '@stockbook/domain/ledger/tagged/passage';
import type { FarmCopy } from '../store/farm-copy';
import { writeFindings } from './findings';

/** Collects what the store keeps of each record that is applied, until `write` is called. */
export function observeForStore(farm: FarmCopy): {
  observer: LedgerObserver;
  write: () => Promise<void>;
} {
  const findings: Finding[] = [];
  const passages: Passage[] = [];
  return {
    observer: { ...findingsObserver(findings), passed: (passage) => passages.push(passage) },
    async write() {
      await writeFindings(farm, findings);
      if (passages.length === 0) return;
      await farm.sql.run(
        `INSERT INTO passages
         SELECT ?, value ->> '$.date', value ->> '$.stockTypeId', value FROM json_each(?)`,
        [farm.copy, JSON.stringify(passages)],
      );
    },
  };
}
