import { deleteDocket } from '@stockbook/device/dockets/save-docket';
import { deleteRecord, undoDeleteRecord } from '@stockbook/device/records/save-record';
import { docketIdOf } from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import { recordTitle } from '@stockbook/domain/records/describe';
import { isTrade } from '@stockbook/domain/records/kinds';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { withQuestions } from '@/features/corrections/with-questions';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow } from '@/ui/button';
import { ask } from '@/ui/confirm';
import { errorMessage } from '@/ui/error-message';
import { offerUndo } from '@/ui/undo-bar';
import { useLock } from './lock';

function askWhatToDelete({ id, docketId, docketPart }: StockRecord): Promise<string | undefined> {
  const docket = { label: 'Delete the whole docket', value: 'docket', destructive: true };
  const line = { label: 'Delete only this line', value: 'record', destructive: true };
  return ask({
    title: `This is one of a docket’s ${docketPart?.lines ?? 'several'} lines`,
    choices: id === docketId ? [docket] : [line, docket],
  });
}

export function RecordActions({ record }: { record: StockRecord }): ReactElement {
  const { farmId, setup, device } = useFarm();
  const { unreconcile, passLock, edit: openForm } = useLock(record);
  // A refusal names a later record, which takes longer to read than a toast stays.
  const [failure, setFailure] = useState<{ title: string; message: string }>();
  const explain = (title: string) => (error: unknown) =>
    setFailure({ title, message: errorMessage(error) });
  const restore = (): Promise<unknown> =>
    withQuestions((asking) => undoDeleteRecord(device, farmId, record.id, asking));

  const edit = async (): Promise<void> => {
    setFailure(undefined);
    await openForm();
  };
  const remove = async (): Promise<void> => {
    if (!(await passLock())) return;
    const what = record.docketId ? await askWhatToDelete(record) : 'record';
    if (!what) return;
    const deleted = await withQuestions<unknown>((asking) =>
      what === 'docket'
        ? deleteDocket(device, farmId, docketIdOf(record), asking)
        : deleteRecord(device, farmId, record.id, asking),
    );
    if (!deleted) return;
    offerUndo(
      `Deleted: ${what === 'docket' ? 'the whole docket' : recordTitle(record, setup, device.format)}`,
      restore,
    );
    goBack();
  };

  return (
    <>
      {failure && <Banner status="error" {...failure} />}
      {record.deletedAt ? (
        <Button
          label="Bring it back"
          icon="undo"
          onPress={() => restore().catch(explain('Not brought back'))}
        />
      ) : (
        <ButtonRow>
          <Button
            label="Delete"
            icon="trash-can-outline"
            variant="danger"
            ignoresSecondTap
            onPress={() => remove().catch(explain('Not deleted'))}
          />
          <Button
            label="Edit"
            icon={record.reconciledAt ? 'lock-outline' : 'pencil-outline'}
            variant="secondary"
            onPress={edit}
          />
          {record.reconciledAt !== undefined && (
            <Button label="Unreconcile" variant="secondary" onPress={unreconcile} />
          )}
        </ButtonRow>
      )}
      {isTrade(record.kind) && !record.reconciledAt && !record.deletedAt && (
        <Button
          label="Reconcile"
          icon="check-decagram-outline"
          onPress={() => router.navigate(`/reconcile/${record.id}`)}
        />
      )}
    </>
  );
}
