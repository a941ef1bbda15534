import type { Field } from '../fields';
import type { Grid } from '../grid';
import type { ImportContext, Step } from '../reading';

/** One way that people lay out a sheet. */
export interface Layout {
  label: string;
  /** What the preview says that the file is. */
  sentence: string;
  /** It cannot be read without one of these columns. */
  needs: readonly [Field, ...Field[]];
  /** Whether a file that has what it needs looks like one. */
  fits: (grid: Grid, context: ImportContext) => boolean;
  /** A blank date is not the date above it. */
  undated?: true;
  /** A row with no location means the implicit place. */
  asWritten?: true;
  toRecordsSheet: Step;
}
