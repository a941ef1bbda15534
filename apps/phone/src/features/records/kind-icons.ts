import type { RecordKind } from '@stockbook/domain/model/record';
import type { IconName } from '@/ui/icon';

export const KIND_ICONS: Record<RecordKind, IconName> = {
  purchase: 'cart-outline',
  sale: 'gavel',
  birth: 'baby-bottle-outline',
  death: 'grave-stone',
  transfer: 'swap-horizontal',
  weighing: 'weight',
  opening: 'book-open-outline',
  reclass: 'tag-arrow-right-outline',
  count: 'tally-mark-5',
  produced: 'barley',
  used: 'pail-minus-outline',
};
