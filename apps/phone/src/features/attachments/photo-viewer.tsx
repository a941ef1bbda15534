import { type ReactElement, useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shareFile } from '@/platform/share-file';
import { useFormat } from '@/services/device';
import { Button, ButtonRow } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ErrorState, Loading } from '@/ui/states';
import { Text } from '@/ui/text';
import { EDGE, themedStyles } from '@/ui/theme';
import { ToastRoom } from '@/ui/toast';
import { EditTextSheet } from './text-sheet';
import { useDeleteAttachment } from './use-attachment-actions';
import { type MediaAttachment, useMediaUri, useNamedFile } from './use-media';
import { WaitingBadge } from './waiting-badge';
import { ZoomedPhoto } from './zoomed-photo';

interface PhotoProps {
  photo: MediaAttachment;
}

function Picture({ photo, onTurn }: PhotoProps & { onTurn: (by: number) => void }): ReactElement {
  const { data: uri, error, refetch } = useMediaUri(photo.mediaId);
  if (uri) return <ZoomedPhoto uri={uri} label={photo.text ?? 'The photo'} onTurn={onTurn} />;
  if (!error) return <Loading label="Fetching the photo" />;
  return <ErrorState title="Not on this device yet" error={error} onRetry={() => refetch()} />;
}

function Footer({ photo, onDeleted }: PhotoProps & { onDeleted: () => void }): ReactElement {
  const styles = useStyles();
  const load = useNamedFile();
  const remove = useDeleteAttachment();
  const [captioning, setCaptioning] = useState(false);
  return (
    <View style={styles.footer}>
      {photo.text ? <Text numberOfLines={4}>{photo.text}</Text> : null}
      <WaitingBadge mediaId={photo.mediaId} />
      <ButtonRow>
        <Button
          label="Delete"
          spokenLabel="Delete photo"
          variant="danger"
          ignoresSecondTap
          onPress={() => remove(photo).then(onDeleted)}
        />
        <Button label="Caption" variant="secondary" onPress={() => setCaptioning(true)} />
        <Button label="Share" variant="secondary" onPress={() => load(photo).then(shareFile)} />
      </ButtonRow>
      {captioning && (
        <EditTextSheet attachment={photo} label="Caption" onClose={() => setCaptioning(false)} />
      )}
    </View>
  );
}

interface PhotoViewerProps {
  photos: readonly MediaAttachment[];
  shown: MediaAttachment;
  /** Undefined closes the viewer. */
  onShow: (id: string | undefined) => void;
}

export function PhotoViewer({ photos, shown, onShow }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const at = photos.indexOf(shown);
  const close = (): void => onShow(undefined);
  const turn = (by: number): void => onShow((photos[at + by] ?? shown).id);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Photo" onRequestClose={close}>
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.header}>
          <IconButton label="Close photo" icon="close" onPress={close} />
          <View style={styles.fill}>
            <Text variant="heading" role="heading">
              {photos.length > 1 ? `Photo ${at + 1} of ${photos.length}` : 'Photo'}
            </Text>
            <Text variant="detail" numberOfLines={1}>
              {useFormat().moment(shown.createdAt)}
            </Text>
          </View>
          {photos.length > 1 && (
            <>
              <IconButton
                label="Previous photo"
                icon="chevron-left"
                disabled={at === 0}
                onPress={() => turn(-1)}
              />
              <IconButton
                label="Next photo"
                icon="chevron-right"
                disabled={at === photos.length - 1}
                onPress={() => turn(1)}
              />
            </>
          )}
        </View>
        <Picture key={shown.id} photo={shown} onTurn={turn} />
        <ToastRoom layer="modal" />
        <Footer photo={shown} onDeleted={close} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  viewer: { flex: 1, backgroundColor: colours.surface },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, paddingVertical: 8 },
  footer: { gap: 8, paddingHorizontal: EDGE, paddingVertical: 12 },
}));
