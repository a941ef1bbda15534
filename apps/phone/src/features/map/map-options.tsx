import { removeFarmImage } from '@stockbook/device/map/farm-image';
import type { MapPreferences } from '@stockbook/device/map/preferences';
import type { Layer } from '@stockbook/domain/map/pins';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { takePhoto } from '@/platform/pick-media';
import { useFarm } from '@/services/farm';
import { confirm } from '@/ui/confirm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { useAddImage } from './use-add-image';
import type { FarmBase } from './use-base';

interface MapOptionsProps extends FarmBase {
  prefer: (changed: MapPreferences) => void;
  onClose: () => void;
}

export function MapOptions({
  base,
  offered,
  hasImage,
  prefer,
  onClose,
}: MapOptionsProps): ReactElement {
  const { farmId, device } = useFarm();
  const show = (layer: Layer | undefined): void => {
    prefer({ layer });
    onClose();
  };
  const addImage = useAddImage(() => show('image'));
  const removeImage = async (): Promise<void> => {
    const message = 'Its pins are kept, and show again on the next image that you add.';
    if (
      !(await confirm({
        title: 'Remove the farm image?',
        message,
        action: 'Remove',
        destructive: true,
      }))
    )
      return;
    await removeFarmImage(device, farmId);
    show(undefined);
  };
  const importPaddocks = (): void => {
    onClose();
    router.navigate('/boundaries');
  };
  const onImage = !base || base.kind === 'image';
  return (
    <Sheet title="Map options" onClose={onClose}>
      <Section>
        <ListItem
          icon={offered ? 'satellite-variant' : 'grid'}
          title={offered ? 'Satellite map' : 'Paddock plan'}
          detail="Paddock boundaries and pins"
          selected={!onImage}
          onPress={() => show('provider')}
        />
        <ListItem
          icon="image-outline"
          title="Farm image"
          detail="Your own picture, with its own pins"
          selected={onImage}
          onPress={() => (hasImage ? show('image') : addImage())}
        />
      </Section>
      <Section title="Add to the map">
        <ListItem
          icon="vector-polygon"
          title="Import paddocks"
          detail="KML, KMZ or GeoJSON"
          onPress={importPaddocks}
        />
        <ListItem
          icon="image-plus-outline"
          title={hasImage ? 'Replace the farm image' : 'Choose a farm image'}
          onPress={() => addImage()}
        />
        <ListItem
          icon="camera-outline"
          title="Photograph a paper map"
          onPress={() => addImage(takePhoto)}
        />
        {hasImage && (
          <ListItem
            icon="delete-outline"
            colour="red"
            title="Remove the farm image"
            onPress={removeImage}
          />
        )}
      </Section>
    </Sheet>
  );
}
