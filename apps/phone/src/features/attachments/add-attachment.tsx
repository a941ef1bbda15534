import {
  attachContact,
  attachNote,
  type Parent,
} from '@stockbook/device/attachments/save-attachment';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Pressable, useWindowDimensions, View } from 'react-native';
import { ROLES } from '@/features/contacts/roles';
import { useNewContact } from '@/features/records/fields/use-creations';
import { chooseFiles, choosePhotos, takePhoto } from '@/platform/pick-media';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import type { Action } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { PickerSheet } from '@/ui/picker-sheet';
import { Text } from '@/ui/text';
import { boxed, themedStyles, useColours } from '@/ui/theme';
import { usePress } from '@/ui/use-press';
import { toastError } from '@/ui/toast';
import { startTreatment } from '../health/start-treatment';
import { TextSheet } from './text-sheet';
import { MOST_PHOTOS_AT_ONCE, useAddMedia } from './use-attachment-actions';

function Tile({
  label,
  spoken,
  icon,
  onPress,
}: Required<Action> & { spoken: string }): ReactElement {
  const styles = useStyles();
  const { green } = useColours();
  const { press, busy } = usePress(onPress);
  const largeText = useWindowDimensions().fontScale > 1.15;
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      aria-busy={busy}
      onPress={press}
      style={({ pressed }) => [styles.tile, largeText && styles.wide, pressed && styles.pressed]}
    >
      <View style={styles.mark}>
        {busy ? <ActivityIndicator aria-hidden color={green} /> : <Icon name={icon} />}
      </View>
      <Text variant="detail" colour="green">
        {label}
      </Text>
    </Pressable>
  );
}

interface AddSheetProps {
  parent: Parent;
  onClose: () => void;
}

function NewNoteSheet({ parent, onClose }: AddSheetProps): ReactElement {
  const { farmId, device } = useFarm();
  return (
    <TextSheet
      title="Add a note"
      label="Note"
      onSave={(text) => attachNote(device, farmId, parent, text)}
      onClose={onClose}
    />
  );
}

function ContactSheet({ parent, onClose }: AddSheetProps): ReactElement {
  const { farmId, setup, device } = useFarm();
  return (
    <PickerSheet
      title="Attach a contact"
      options={setup.contacts.map(({ id, name, role }) => ({
        value: id,
        label: name,
        detail: ROLES[role].label,
      }))}
      value={undefined}
      create={useNewContact()}
      onChange={(id) => void attachContact(device, farmId, parent, id).catch(toastError)}
      onClose={onClose}
    />
  );
}

interface AddAttachmentProps {
  parent: Parent;
  /** False for hay, diesel and the like. */
  treatable: boolean;
}

export function AddAttachment({ parent, treatable }: AddAttachmentProps): ReactElement {
  const styles = useStyles();
  const { farmId, device } = useFarm();
  const { addFrom, failure } = useAddMedia(parent);
  const [sheet, setSheet] = useState<'note' | 'contact'>();
  const close = (): void => setSheet(undefined);
  const fromLibrary = (): Promise<void> => addFrom(() => choosePhotos(MOST_PHOTOS_AT_ONCE));
  const treat = (): Promise<void> => startTreatment(device, farmId, parent);
  return (
    <>
      {failure && <Banner status="error" {...failure} />}
      <View style={styles.tiles}>
        <Tile
          label="Camera"
          spoken="Take a photo with the camera"
          icon="camera-plus-outline"
          onPress={() => addFrom(takePhoto)}
        />
        <Tile
          label="Photos"
          spoken="Choose photos"
          icon="image-plus-outline"
          onPress={fromLibrary}
        />
        <Tile
          label="Note"
          spoken="Add a note"
          icon="note-plus-outline"
          onPress={() => setSheet('note')}
        />
        {treatable && (
          <Tile label="Treatment" spoken="Record a treatment" icon="needle" onPress={treat} />
        )}
        <Tile
          label="Contact"
          spoken="Attach a contact"
          icon="account-plus-outline"
          onPress={() => setSheet('contact')}
        />
        <Tile
          label="File"
          spoken="Attach a file"
          icon="paperclip"
          onPress={() => addFrom(chooseFiles)}
        />
      </View>
      {sheet === 'note' && <NewNoteSheet parent={parent} onClose={close} />}
      {sheet === 'contact' && <ContactSheet parent={parent} onClose={close} />}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: 8,
    ...boxed(colours, colours.rule),
  },
  wide: { flexBasis: 'auto', paddingHorizontal: 12 },
  pressed: { backgroundColor: colours.sunken },
  mark: { minHeight: 28, justifyContent: 'center' },
}));
