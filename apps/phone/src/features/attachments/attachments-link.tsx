import type { RecordFilter } from '@stockbook/domain/records/filter';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { IconButton } from '@/ui/icon-button';

/** From a stock type's or a location's records to its notes and photos. */
export function AttachmentsLink({ stockTypeId, locationId }: RecordFilter): ReactElement | null {
  const { setup } = useFarm();
  const stockType = setup.stockType(stockTypeId);
  const parent = stockType ?? setup.location(locationId);
  if (!parent) return null;
  return (
    <IconButton
      label={`Notes and photos of ${parent.name}`}
      icon="paperclip"
      onPress={() =>
        router.navigate(`/setup/${stockType ? 'stock-types' : 'locations'}/${parent.id}`)
      }
    />
  );
}
