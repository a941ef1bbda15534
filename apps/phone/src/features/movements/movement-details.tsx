import { markReported } from '@stockbook/device/animals/movements';
import { movementGaps } from '@stockbook/domain/animals/movements';
import { readingsOf } from '@stockbook/domain/animals/readings';
import { movementFacts } from '@stockbook/domain/animals/words';
import type { StockRecord } from '@stockbook/domain/model/record';
import { movementFiles } from '@stockbook/protocol/movement-files';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { ruledLine, themedStyles } from '@/ui/theme';
import { offerUndo } from '@/ui/undo-bar';
import { useHerd } from '../animals/use-herd';
import { useLock } from '../records/detail/lock';
import { FileButtons } from '../reports/file-buttons';

/** What the register needs of one movement, its files, and the tick for when it has been told. */
export function MovementDetails({ record }: { record: StockRecord }): ReactElement {
  const styles = useStyles();
  const { farmId, setup, device } = useFarm();
  const editRecord = useLock(record).edit;
  const { id, contactId, reportedOn } = record;
  const herd = useHerd().data;
  const animals = readingsOf(record).flatMap((reading) => herd?.get(reading.id)?.animal ?? []);
  const gaps = reportedOn ? [] : movementGaps(record, setup, animals);
  const edit = {
    farm: () => router.navigate('/setup/farm'),
    contact: contactId
      ? () => router.navigate({ pathname: '/contacts/edit', params: { id: contactId } })
      : editRecord,
    record: editRecord,
  };
  const untick = (): Promise<unknown> => markReported(device, farmId, id, false);
  const tick = async (): Promise<void> => {
    await markReported(device, farmId, id, true);
    offerUndo('Ticked off', untick);
  };
  return (
    <>
      {movementFacts(record, setup).map(({ label, value = 'Add', keptOn }) => (
        <ListItem minor key={label} title={label} value={value} onPress={edit[keptOn]} />
      ))}
      {reportedOn && <ListItem minor title="Reported" value={device.format.day(reportedOn)} />}
      <Block style={styles.actions}>
        {gaps.length > 0 && <Banner status="attention" message={gaps.join('\n')} />}
        <FileButtons variant="secondary" files={movementFiles(record, setup.farm)} />
        {reportedOn ? (
          <Button variant="quiet" label="Put back on the list to report" onPress={untick} />
        ) : (
          <Button icon="check" label="Tick off as reported" onPress={tick} />
        )}
      </Block>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  actions: { gap: 8, paddingVertical: 12, ...ruledLine(colours) },
}));
