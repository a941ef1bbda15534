import { suitsKind } from '@stockbook/domain/records/defaults';
import { KINDS, type RecordKind } from '@stockbook/domain/records/kinds';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useFeatures } from '@/services/features';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import type { Given } from '../records/form/start-values';
import { DRAFT_JOB, formFor } from '../records/jobs';

const COMMONEST_FIRST: RecordKind[] = [
  'birth',
  'death',
  'weighing',
  'treatment',
  'count',
  'sale',
  'purchase',
  'reclass',
  'used',
  'produced',
  'arrived',
  'left',
];
const OF_A_MOB: RecordKind[] = [
  'transfer',
  ...COMMONEST_FIRST.filter((kind) => KINDS[kind].effect !== 'in'),
];

/** A paddock, a stock type or a mob. */
export interface Subject {
  title: string;
  given: Given;
}

export function RecordHere({
  title,
  given,
  onClose,
}: Subject & { onClose: () => void }): ReactElement {
  const stockType = useFarm().setup.stockType(given.stockTypeId);
  const uses = useFeatures();
  const kinds = (given.mob ? OF_A_MOB : COMMONEST_FIRST).filter((kind) =>
    stockType ? suitsKind(stockType, kind) : KINDS[kind].whose !== 'others' || uses('othersStock'),
  );
  const open = (href: Href): void => {
    onClose();
    router.navigate(href);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Section>
        {kinds.map((kind) => (
          <ListItem
            key={kind}
            icon={KINDS[kind].icon}
            title={KINDS[kind].label}
            onPress={() => open(formFor(kind, given))}
          />
        ))}
        {stockType?.category !== 'other' && (
          <ListItem
            icon={DRAFT_JOB.icon}
            title={DRAFT_JOB.label}
            onPress={() => open({ pathname: '/records/draft', params: { ...given } })}
          />
        )}
      </Section>
    </Sheet>
  );
}
