import type { Device } from '@stockbook/device/device';
import { addNamed, editNamed, NameArchived } from '@stockbook/device/setup/named-rows';
import type { Fields } from '@stockbook/domain/model/row';
import type { RowOf } from '@stockbook/domain/model/tables';
import type { Named } from '@stockbook/domain/setup/merge';
import { confirm } from '@/ui/confirm';

type Archivable = 'stockTypes' | 'locations';

/** Adds a stock type or a location, or offers the archived one that has its name. */
export async function addOrBringBack<Table extends Archivable>(
  device: Device,
  farmId: string,
  table: Table,
  fields: Fields<RowOf<Table>>,
): Promise<Named> {
  try {
    return await addNamed(device, farmId, table, fields);
  } catch (error) {
    if (!(error instanceof NameArchived)) throw error;
    const { id, name } = error.archived;
    const offer = {
      title: `${name} is archived`,
      message: 'Bring it back as it was, with its history?',
      action: 'Bring it back',
      cancel: 'Use another name',
    };
    if (!(await confirm(offer))) throw error;
    return editNamed<Archivable>(device, farmId, table, id, { archived: undefined });
  }
}
