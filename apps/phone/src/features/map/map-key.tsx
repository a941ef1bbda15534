import type { MapPreferences } from '@stockbook/device/map/preferences';
import type { MapScene } from '@stockbook/domain/map/scene';
import { type ShadeBy, SHADINGS } from '@stockbook/domain/map/shading';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow } from '@/ui/button';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { FIELD_HEIGHT, themedStyles } from '@/ui/theme';

interface MapKeyProps {
  scene: MapScene;
  shadeBy: ShadeBy;
  notice?: string;
  prefer: (changed: MapPreferences) => void;
  onAddPin: () => void;
}

function Legend({ title, shades }: MapScene['legend']): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <Text variant="small" style={styles.title}>
        {title}
      </Text>
      <View style={styles.shades}>
        {shades.map(({ label, fill }) => (
          <View key={label} style={styles.shade}>
            <View style={[styles.swatch, { backgroundColor: fill }]} />
            <Text variant="small" colour="muted" align="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Under the map: what the colours mean, and the way to change them. */
export function MapKey({ scene, shadeBy, notice, prefer, onAddPin }: MapKeyProps): ReactElement {
  const shaded = scene.paddocks.length > 0;
  return (
    <>
      {notice ? (
        <Text variant="small" colour="muted" role="status">
          {notice}
        </Text>
      ) : null}
      {shaded && <Legend {...scene.legend} />}
      {scene.markers.length === 0 && (
        <Text variant="detail">
          Press and hold on a paddock to pin it. Each pin shows the head there.
        </Text>
      )}
      <ButtonRow>
        {shaded && (
          <Segmented
            label="Shade paddocks by"
            hideLabel
            options={SHADINGS}
            value={shadeBy}
            onChange={(chosen) => prefer({ shadeBy: chosen })}
          />
        )}
        <Button
          label="Add pin"
          icon="map-marker-plus-outline"
          variant="secondary"
          onPress={onAddPin}
          style={{ minHeight: FIELD_HEIGHT }}
        />
      </ButtonRow>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  title: { flexShrink: 1 },
  shades: { flexGrow: 1, flexBasis: 260, flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  shade: { flexGrow: 1, minWidth: 36, gap: 2 },
  swatch: { height: 12, borderRadius: 2, borderWidth: 1, borderColor: colours.outline },
}));
