import { carcassWeights } from './carcass-weights';
import type { Reshaping } from './reshaping';
import { treatmentsToRecords } from './treatments-to-records';

/** What makes the rows of format 1 those of format 2, in order. */
export const FORMAT_2_RESHAPINGS: readonly Reshaping[] = [treatmentsToRecords, carcassWeights];
