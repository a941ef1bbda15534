import type { Attachment } from '@stockbook/domain/model/attachment';
import { describeSize } from '@stockbook/domain/model/media';
import { localDay } from '@stockbook/domain/values/day';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ContactRow } from '@/features/contacts/contact-row';
import { openFile } from '@/platform/share-file';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { ListItem } from '@/ui/list-item';
import { Text } from '@/ui/text';
import { EDGE, ruledLine, themedStyles } from '@/ui/theme';
import { EditTextSheet } from './text-sheet';
import { useDeleteAttachment } from './use-attachment-actions';
import { hasMedia, type MediaAttachment, useNamedFile } from './use-media';
import { WaitingBadge } from './waiting-badge';

interface ListItemProps<Shown = Attachment> {
  attachment: Shown;
}

function EditButton({ attachment }: ListItemProps): ReactElement {
  const [editing, setEditing] = useState(false);
  const isNote = attachment.kind === 'note';
  return (
    <>
      <IconButton
        label={isNote ? 'Edit note' : `Rename or delete ${attachment.text ?? 'file'}`}
        icon="pencil-outline"
        onPress={() => setEditing(true)}
      />
      {editing && (
        <EditTextSheet
          attachment={attachment}
          label={isNote ? 'Note' : 'File name'}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

function NoteRow({ attachment }: ListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name="note-text-outline" />
      <View style={styles.words}>
        <Text selectable>{attachment.text}</Text>
        <Text variant="detail">{useFormat().day(localDay(attachment.createdAt))}</Text>
      </View>
      <EditButton attachment={attachment} />
    </View>
  );
}

function FileRow({ attachment }: ListItemProps<MediaAttachment>): ReactElement {
  const { text = 'File', mediaId, mediaBytes = 0, createdAt } = attachment;
  const load = useNamedFile();
  return (
    <ListItem
      icon="paperclip"
      title={text}
      detail={`${useFormat().day(localDay(createdAt))} · ${describeSize(mediaBytes)}`}
      trailing={<EditButton attachment={attachment} />}
      onPress={() => load(attachment).then(openFile)}
    >
      <WaitingBadge mediaId={mediaId} />
    </ListItem>
  );
}

function AttachedContact({ attachment }: ListItemProps): ReactElement | null {
  const contact = useFarm().setup.contact(attachment.contactId);
  const remove = useDeleteAttachment();
  if (!contact || contact.deletedAt) return null;
  return (
    <ContactRow contact={contact}>
      <IconButton
        label={`Remove ${contact.name}`}
        icon="close"
        onPress={() => remove(attachment)}
      />
    </ContactRow>
  );
}

/** Any attachment but a photo. */
export function AttachmentRow({ attachment }: ListItemProps): ReactElement {
  const { kind } = attachment;
  if (hasMedia(attachment)) return <FileRow attachment={attachment} />;
  if (kind === 'contact') return <AttachedContact attachment={attachment} />;
  return <NoteRow attachment={attachment} />;
}

const useStyles = themedStyles((colours) => ({
  note: { flexDirection: 'row', gap: 12, padding: 12, paddingLeft: EDGE, ...ruledLine(colours) },
  words: { flex: 1 },
}));
