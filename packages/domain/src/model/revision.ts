import { id, moment } from './fields';
import { rowSchema } from './row';

/**
 * A version of another row that is no longer current. Revisions are backed up like any row, so
 * history and conflicts reach every device and outlive a server that is put back from a dump.
 */
export const revisionSchema = rowSchema.merge({
  rowTable: '0 < string <= 40',
  rowId: id,
  version: rowSchema,
  /** `replaced`: someone changed it knowingly. `conflict`: it lost to a change that had not seen it. */
  outcome: "'replaced' | 'conflict'",
  /** When the user dealt with the conflict. */
  'settledAt?': moment,
});

export type Revision = typeof revisionSchema.infer;

export interface HistoryStep<Version> {
  version: Version;
  /** The version that it changed. The first has none. */
  madeFrom?: Version;
  outcome: Revision['outcome'] | 'current';
}
