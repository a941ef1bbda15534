import { deleteNamed, editNamed } from '@stockbook/device/setup/named-rows';
import type { RowOf } from '@stockbook/domain/model/tables';
import { Refusal } from '@stockbook/domain/values/refusal';
import type { ReactElement } from 'react';
import { useFarm, useHeld } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { toast } from '@/ui/toast';
import { offerUndo } from '@/ui/undo-bar';
import { MergeItem } from './merge';

type Table = 'stockTypes' | 'locations';

/** Archive and Delete, for a stock type or a location. */
export function RetireSection({ table, row }: { table: Table; row: RowOf<Table> }): ReactElement {
  const { id, name, archived } = row;
  const { farmId, device } = useFarm();
  const stocked = useHeld('balances').some(
    (held) => held.stockTypeId === id || held.locationId === id,
  );

  const setArchived = async (value: true | undefined): Promise<void> => {
    await editNamed(device, farmId, table, id, { archived: value });
    toast(value ? `${name} archived` : `${name} is back in use`);
    goBack();
  };
  const archive = async (): Promise<void> => {
    const question = {
      title: `Archive ${name}?`,
      message: 'It still has stock on hand, which will stay in your totals.',
      action: 'Archive',
    };
    if (!stocked || (await confirm(question))) await setArchived(true);
  };
  const remove = async (): Promise<void> => {
    try {
      await deleteNamed(device, farmId, table, id);
    } catch (error) {
      if (!(error instanceof Refusal) || archived) throw error;
      const offer = {
        title: `${name} cannot be deleted`,
        message: error.message,
        action: 'Archive',
      };
      if (await confirm(offer)) await setArchived(true);
      return;
    }
    offerUndo(`${name} deleted`, () =>
      editNamed(device, farmId, table, id, { deletedAt: undefined }),
    );
    goBack();
  };

  return (
    <Section>
      {archived ? (
        <ListItem
          icon="archive-arrow-up-outline"
          title="Unarchive"
          detail="Offer it for new records again"
          onPress={() => setArchived(undefined)}
        />
      ) : (
        <ListItem
          icon="archive-outline"
          title="Archive"
          detail="Hide it from new records, and keep its history"
          onPress={archive}
        />
      )}
      <MergeItem table={table} row={row} onMerged={goBack} />
      <ListItem
        icon="trash-can-outline"
        colour="red"
        title="Delete"
        detail="Only if nothing has used it"
        onPress={remove}
      />
    </Section>
  );
}
