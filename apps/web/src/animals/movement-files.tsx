import type { StockRecord } from '@stockbook/domain/model/record';
import { recordTitle } from '@stockbook/domain/records/describe';
import { movementFiles } from '@stockbook/protocol/movement-files';
import type { ReactElement } from 'react';
import { format } from '../api/locale';
import { FileButtons } from '../downloads/file-buttons';
import { useSetup } from '../farms/farm-context';

export function MovementFiles({ record }: { record: StockRecord }): ReactElement {
  const setup = useSetup();
  return (
    <div className="actions">
      <FileButtons
        files={movementFiles(record, setup.farm)}
        spoken={(label) => `${label}: ${recordTitle(record, setup, format)}`}
      />
    </div>
  );
}
