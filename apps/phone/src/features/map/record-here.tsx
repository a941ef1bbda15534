import type { MapPlace } from '@stockbook/domain/map/places';
import { KINDS } from '@stockbook/domain/records/kinds';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { placeParams } from './task';

const COMMONEST_FIRST = [
  'birth',
  'death',
  'weighing',
  'count',
  'sale',
  'purchase',
  'reclass',
  'used',
  'produced',
] as const;

export function RecordHere({
  place,
  onClose,
}: {
  place: MapPlace;
  onClose: () => void;
}): ReactElement {
  const category = useFarm().setup.stockType(place.id)?.category;
  const kinds = COMMONEST_FIRST.filter(
    (kind) => !category || (KINDS[kind].onlyFor ?? category) === category,
  );
  return (
    <Sheet
      title={`Record ${place.type === 'location' ? 'at' : 'for'} ${place.name}`}
      onClose={onClose}
    >
      <Section>
        {kinds.map((kind) => (
          <ListItem
            key={kind}
            icon={KINDS[kind].icon}
            title={KINDS[kind].label}
            onPress={() => {
              onClose();
              router.navigate({
                pathname: '/records/new',
                params: { kind, ...placeParams(place) },
              });
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
