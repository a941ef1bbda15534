import { rowWords } from '@stockbook/domain/model/tables';
import { type Merge, reasonNotToMerge } from '@stockbook/domain/setup/merge';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { useMerge } from '../setup/merge';

export function NamesakeSection({ item }: { item: Merge }): ReactElement {
  const {
    title,
    detail,
    path = '/',
  } = rowWords(item.table, item.from, useFarm().setup, useFormat());
  const { merge, progress } = useMerge();
  const reason = reasonNotToMerge(item);
  return (
    <Section>
      <ListItem
        colour="amber"
        title={`Two ${detail.toLowerCase()}s called ${title}`}
        detail={reason}
      />
      {!reason && (
        <ListItem
          icon="call-merge"
          title="Merge them"
          detail={progress ?? 'One is left, with the records of both'}
          onPress={() => merge(item)}
        />
      )}
      <ListItem icon="pencil-outline" title="Rename one" href={path} />
    </Section>
  );
}
