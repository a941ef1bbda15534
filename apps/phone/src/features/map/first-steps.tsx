import type { MapPreferences } from '@stockbook/device/map/preferences';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/ui/button';
import { Text } from '@/ui/text';
import { useAddImage } from './use-add-image';

interface FirstStepsProps {
  hasImage: boolean;
  prefer: (changed: MapPreferences) => void;
  onAddPin: () => void;
}

/** For a map with nothing on it yet. */
export function FirstSteps({ hasImage, prefer, onAddPin }: FirstStepsProps): ReactElement {
  const showImage = (): void => prefer({ layer: 'image' });
  const addImage = useAddImage(showImage);
  return (
    <>
      <Text variant="heading" role="heading" aria-level={2}>
        Put your farm on the map
      </Text>
      <Text variant="detail">
        Bring in paddocks from a KML, KMZ or GeoJSON file, or pin them on a picture of the farm.
      </Text>
      <Button
        label="Import paddocks"
        icon="vector-polygon"
        onPress={() => router.navigate('/boundaries')}
      />
      <ButtonRow>
        <Button
          label="Use a farm image"
          variant="secondary"
          onPress={hasImage ? showImage : () => addImage()}
        />
        <Button label="Add pin" variant="secondary" onPress={onAddPin} />
      </ButtonRow>
    </>
  );
}
