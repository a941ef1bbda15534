import { RECORD_KINDS, type RecordKind } from '@stockbook/domain/model/record';
import type { Feature } from '@stockbook/domain/records/features';
import { KINDS } from '@stockbook/domain/records/kinds';
import type { Href } from 'expo-router';
import type { IconName } from '@/ui/icon';
import type { Given } from './form/start-values';

/** A row of the Record tab. */
export interface Job {
  label: string;
  hint: string;
  icon: IconName;
  href: Href;
  /** The name that its form is kept under while it is unfinished. */
  form?: string;
  /** On a farm that does not use this, the row waits behind "Something else". */
  feature?: Feature;
}

/** These have tiles, above the rows. */
export const EVERYDAY: RecordKind[] = [
  'birth',
  'death',
  'transfer',
  'weighing',
  'purchase',
  'sale',
];

export function formFor(kind: RecordKind, given?: Given): Href {
  return { pathname: '/records/new', params: { kind, ...given } };
}

function kindJob(kind: RecordKind, feature?: Feature): Job {
  return { ...KINDS[kind], form: kind, feature, href: formFor(kind) };
}

export const DRAFT_JOB: Job = {
  label: 'Draft',
  hint: 'Split a mob several ways',
  icon: 'call-split',
  href: '/records/draft',
  form: 'draft',
};

const PLACED: Job[] = [
  {
    label: 'Move a whole paddock',
    hint: 'Every mob in it, in one go',
    icon: 'gate-arrow-right',
    href: '/records/move-all',
  },
  kindJob('treatment'),
  DRAFT_JOB,
  kindJob('count'),
  kindJob('reclass'),
  kindJob('used'),
  kindJob('produced', 'supplies'),
];

const isPlaced = (kind: RecordKind): boolean =>
  EVERYDAY.includes(kind) || PLACED.some((job) => job.form === kind);

/** A kind that is given no place above comes last. */
export const JOBS: readonly Job[] = [
  ...PLACED,
  ...RECORD_KINDS.filter((kind) => !isPlaced(kind)).map((kind) => kindJob(kind)),
];
