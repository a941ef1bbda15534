import { type ReactElement, useState } from 'react';
import { useFormat } from '@/services/device';
import { ListItem } from '@/ui/list-item';

const FIRST_SHOWN = 8;
const MORE_SHOWN = 100;

interface FirstFewProps<Item> {
  items: readonly Item[];
  show: (item: Item) => ReactElement;
}

/** The start of a list that a large file can make very long. */
export function FirstFew<Item>({ items, show }: FirstFewProps<Item>): ReactElement {
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <>
      {items.slice(0, shown).map(show)}
      {items.length > shown && (
        <ListItem
          title={`${format.count(items.length - shown)} more`}
          colour="green"
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  );
}
