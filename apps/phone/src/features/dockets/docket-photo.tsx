import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Empty } from '@/ui/states';
import { EDGE, RADIUS, themedStyles } from '@/ui/theme';
import { ReceiptPhotos, usePhotos } from '../attachments/receipt-photos';
import { useMediaUri } from '../attachments/use-media';
import { ZoomedPhoto } from '../attachments/zoomed-photo';

/** The paper, large enough to copy from. */
export function DocketPhoto({ recordId }: { recordId: string }): ReactElement {
  const styles = useStyles();
  const photos = usePhotos(recordId);
  const [turned, setTurned] = useState(0);
  const { data: uri } = useMediaUri(photos?.at(turned % photos.length)?.mediaId);
  return (
    <View style={styles.side}>
      <GestureHandlerRootView style={styles.frame}>
        {uri ? (
          <ZoomedPhoto
            key={uri}
            uri={uri}
            label="The docket"
            onTurn={(by) => setTurned(turned + by)}
          />
        ) : (
          photos?.length === 0 && (
            <Empty
              icon="receipt-text-outline"
              title="No photo yet"
              message="Add one, and it stays in view as you type."
            />
          )
        )}
      </GestureHandlerRootView>
      <ReceiptPhotos recordId={recordId} thumbnailsFrom={2} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  side: { flex: 1, minWidth: 200, gap: 12, paddingRight: EDGE, paddingBottom: 12 },
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS, backgroundColor: colours.sunken },
}));
