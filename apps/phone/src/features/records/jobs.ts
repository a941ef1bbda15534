import { RECORD_KINDS, type RecordKind } from '@stockbook/domain/model/record';
import { EVERYDAY_KINDS, type Feature } from '@stockbook/domain/records/features';
import { KINDS } from '@stockbook/domain/records/kinds';
import type { Href } from 'expo-router';
import type { IconName } from '@/ui/icon';
import type { Given } from './form/start-values';

/** A button of the Record tab. */
export interface Job {
  label: string;
  hint: string;
  icon: IconName;
  href: Href;
  /** The name that its form is kept under while it is unfinished. */
  form?: string;
  /** On a farm that does not use this, it waits behind "Something else". */
  feature?: Feature;
}

export function formFor(kind: RecordKind, given?: Given): Href {
  return { pathname: '/records/new', params: { kind, ...given } };
}

export function kindJob(kind: RecordKind, feature?: Feature): Job {
  return { ...KINDS[kind], form: kind, feature, href: formFor(kind) };
}

export const DRAFT_JOB: Job = {
  label: 'Draft',
  hint: 'Split a mob several ways',
  icon: 'call-split',
  href: '/records/draft',
  form: 'draft',
  feature: 'paddocks',
};

export interface JobGroup {
  title: string;
  jobs: Job[];
}

const MOVE_ALL_JOB: Job = {
  label: 'Move a whole paddock',
  hint: 'Every mob in it, in one go',
  icon: 'gate-arrow-right',
  href: '/records/move-all',
  feature: 'paddocks',
};

const YEAR_END_JOBS: Job[] = [
  {
    label: 'Tally sheet',
    hint: 'Count the whole farm in one go',
    icon: 'clipboard-list-outline',
    href: '/year-end/tally',
    form: 'tally',
    feature: 'values',
  },
  {
    label: 'Age up',
    hint: 'Take each class into the next',
    icon: 'stairs-up',
    href: '/year-end/age-up',
    form: 'age-up',
    feature: 'values',
  },
  {
    ...KINDS.valuation,
    label: 'Stock values',
    href: '/year-end/values',
    form: 'stock-values',
    feature: 'values',
  },
];

const YARD_RUN_JOB: Job = {
  label: 'Yard run',
  hint: 'Weigh, treat, move, sell or count by ear tag',
  icon: 'contactless-payment',
  href: '/yard',
  feature: 'tags',
};

const PLACED: JobGroup[] = [
  {
    title: 'Yards and paddocks',
    jobs: [
      YARD_RUN_JOB,
      kindJob('treatment'),
      DRAFT_JOB,
      kindJob('count'),
      kindJob('reclass'),
      MOVE_ALL_JOB,
      kindJob('used'),
      kindJob('produced', 'supplies'),
    ],
  },
  {
    title: 'Breeding',
    jobs: (['mating', 'scanning', 'weaning'] as const).map((kind) => kindJob(kind, 'breeding')),
  },
  {
    title: 'Other people’s stock',
    jobs: [kindJob('arrived', 'othersStock'), kindJob('left', 'othersStock')],
  },
  { title: 'The books', jobs: [kindJob('opening'), ...YEAR_END_JOBS] },
];

const isPlaced = (kind: RecordKind): boolean =>
  EVERYDAY_KINDS.includes(kind) ||
  kind === 'valuation' ||
  PLACED.some(({ jobs }) => jobs.some(({ form }) => form === kind));

/** A kind that is given no place above comes last. */
export const JOB_GROUPS: readonly JobGroup[] = [
  ...PLACED,
  {
    title: 'Other records',
    jobs: RECORD_KINDS.filter((kind) => !isPlaced(kind)).map((kind) => kindJob(kind)),
  },
];

export function jobsWhere(wanted: (job: Job) => boolean): JobGroup[] {
  const groups = JOB_GROUPS.map(({ title, jobs }) => ({ title, jobs: jobs.filter(wanted) }));
  return groups.filter(({ jobs }) => jobs.length > 0);
}
