import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADIUS, themedStyles } from '@/ui/theme';
import { PhotoViewer } from './photo-viewer';
import { type MediaAttachment, useMediaUri } from './use-media';
import { WaitingBadge } from './waiting-badge';

interface ThumbnailProps {
  photo: MediaAttachment;
  label: string;
  onPress: () => void;
}

function Thumbnail({ photo, label, onPress }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { data: uri, errorUpdateCount } = useMediaUri(photo.mediaId);
  return (
    <View style={styles.cell}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => [styles.thumbnail, pressed && styles.pressed]}
      >
        {uri ? (
          <Image
            source={uri}
            alt=""
            accessibilityLabel=""
            transition={120}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="image-outline" colour="muted" />
        )}
        {!uri && errorUpdateCount > 0 && (
          <Text variant="small" colour="muted" align="center">
            Not on this device yet
          </Text>
        )}
        <View style={styles.badge}>
          <WaitingBadge brief mediaId={photo.mediaId} />
        </View>
      </Pressable>
    </View>
  );
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ photos }: { photos: readonly MediaAttachment[] }): ReactElement {
  const styles = useStyles();
  const [shownId, setShownId] = useState<string>();
  const shown = photos.find(({ id }) => id === shownId);
  return (
    <View style={styles.grid}>
      {photos.map((photo, at) => (
        <Thumbnail
          key={photo.id}
          photo={photo}
          label={[`Photo ${at + 1} of ${photos.length}`, photo.text].filter(Boolean).join(': ')}
          onPress={() => setShownId(photo.id)}
        />
      ))}
      {shown && <PhotoViewer photos={photos} shown={shown} onShow={setShownId} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '33.33%', aspectRatio: 1, padding: 4 },
  thumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colours.sunken,
  },
  pressed: { opacity: 0.7 },
  badge: { position: 'absolute', left: 2, right: 2, bottom: 2 },
}));
