import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Empty } from '@/ui/states';
import { EDGE, RADIUS, themedStyles } from '@/ui/theme';
import { ReceiptPhotos, usePhotos } from '../attachments/receipt-photos';
import { useMediaUri } from '../attachments/use-media';
import { ZoomedPhoto } from '../attachments/zoomed-photo';

/** The paper, large enough to copy from. */
export function DocketPhoto({
  recordId,
  above,
}: {
  recordId: string;
  above: boolean;
}): ReactElement {
  const styles = useStyles();
  const photos = usePhotos(recordId);
  const [turned, setTurned] = useState(0);
  const { data: uri } = useMediaUri(photos?.at(turned % photos.length)?.mediaId);
  return (
    <View style={above ? styles.band : styles.side}>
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
      <ScrollView
        style={[styles.tools, above && styles.narrow]}
        contentContainerStyle={styles.spaced}
      >
        <ReceiptPhotos recordId={recordId} thumbnailsFrom={2} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  side: { flex: 1, minWidth: 200, gap: 12, paddingRight: EDGE, paddingBottom: 12 },
  band: {
    height: '36%',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: EDGE,
    paddingBottom: 12,
  },
  tools: { flexGrow: 0 },
  narrow: { width: 200 },
  spaced: { gap: 12 },
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS, backgroundColor: colours.sunken },
}));
