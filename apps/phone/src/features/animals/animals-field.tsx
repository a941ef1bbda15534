import { readingsOf } from '@stockbook/domain/animals/readings';
import { animalName } from '@stockbook/domain/animals/tags';
import { KINDS } from '@stockbook/domain/records/kinds';
import { getDocumentAsync } from 'expo-document-picker';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDevice, useFormat } from '@/services/device';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { useField } from '@/ui/form';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import type { RecordValues } from '../records/form/record-values';
import type { FormProps } from '../records/form/use-record-form';
import { formList } from './form-list';
import { PickSheet } from './pick-sheet';
import { ScanSheet } from './scan-sheet';
import { useHerd } from './use-herd';

const MOST_NAMED = 3;

function Named({ animals, onClear }: { animals: string; onClear: () => void }): ReactElement {
  const format = useFormat();
  const herd = useHerd().data;
  const readings = useMemo(() => readingsOf({ animals }), [animals]);
  const names = readings.slice(0, MOST_NAMED).flatMap(({ id }) => herd?.get(id)?.animal ?? []);
  const more = readings.length > names.length ? '…' : '';
  const clear = async (): Promise<void> => {
    const title = `Take ${format.counted(readings.length, 'tag')} off this record?`;
    if (await confirm({ title, action: 'Take off' })) onClear();
  };
  return (
    <View style={styles.named}>
      <Text role="status" style={styles.names}>
        <Text variant="label" colour="green">
          {format.counted(readings.length, 'tag')}:
        </Text>{' '}
        {names.map(animalName).join(', ') + more}
      </Text>
      <IconButton label="Take the tags off" icon="close" onPress={clear} />
    </View>
  );
}

/** Names a record's animals: by scanning, by picking, or from a reader's file. */
export function AnimalsField({ form }: FormProps): ReactElement {
  const { kind, fields, input, format } = form;
  const list = formList(useDevice(), form);
  const { value, error } = useField<string, RecordValues>({
    control: fields.control,
    name: 'animals',
  });
  const [opened, setOpened] = useState<'scan' | 'pick'>();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const { stockTypeId, locationId } = input;
  const place =
    KINDS[kind].effect === 'in' || !stockTypeId ? undefined : { stockTypeId, locationId };
  const sheet = { list, place, onClose: () => setOpened(undefined) };
  const open = (which: typeof opened): void => {
    Keyboard.dismiss();
    setOpened(which);
  };
  const chooseFile = async (): Promise<void> => {
    const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (file) setLeftOut(await list.addFile(file));
  };
  const button = { variant: 'secondary', style: styles.button } as const;
  return (
    <Field label="Tagged animals" error={error}>
      {value ? <Named animals={value} onClear={() => list.set([])} /> : null}
      <ButtonRow>
        <Button
          {...button}
          icon="contactless-payment"
          label="Scan"
          spokenLabel="Scan tags"
          onPress={() => open('scan')}
        />
        <Button
          {...button}
          icon="format-list-checks"
          label="Pick"
          spokenLabel="Pick animals"
          onPress={() => open('pick')}
        />
        <Button
          {...button}
          icon="file-table-outline"
          label="File"
          spokenLabel="File from a reader"
          onPress={chooseFile}
        />
      </ButtonRow>
      {leftOut.length > 0 && (
        <Banner
          status="attention"
          title={`${format.count(leftOut.length)} in the file left out`}
          message={leftOut.slice(0, MOST_NAMED).join('\n')}
        />
      )}
      {opened === 'scan' && <ScanSheet {...sheet} weighs={kind === 'weighing'} />}
      {opened === 'pick' && <PickSheet {...sheet} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  named: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1 },
  button: { paddingHorizontal: 8 },
});
