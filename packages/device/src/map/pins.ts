import type { Point } from '@stockbook/domain/map/geometry';
import { type Layer, pinPosition } from '@stockbook/domain/map/pins';
import type { MapPin } from '@stockbook/domain/model/map';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Device } from '../device';
import { changeFarm } from '../farm-change';
import { requireRow } from '../store/rows';

/** `linkId` is a location or a stock type. */
export function addPin(
  device: Device,
  farmId: string,
  linkId: string,
  layer: Layer,
  at: Point,
): Promise<MapPin> {
  return changeFarm(device, farmId, async (change) => {
    const setup = await change.setup();
    if (!setup.location(linkId) && !setup.stockType(linkId))
      refuse('linkId', 'Choose a location or a stock type.');
    const linkType = setup.location(linkId) ? 'location' : 'stockType';
    return change.add('mapPins', { ...pinPosition(layer, at), linkType, linkId });
  });
}

export function movePin(device: Device, farmId: string, id: string, to: Point): Promise<MapPin> {
  return changeFarm(device, farmId, async (change) => {
    const { baseLayer } = await requireRow(change, 'mapPins', id);
    return change.edit('mapPins', id, pinPosition(baseLayer, to));
  });
}

export function removePin(device: Device, farmId: string, id: string): Promise<void> {
  return changeFarm(device, farmId, (change) => change.remove('mapPins', id));
}

export function undoRemovePin(device: Device, farmId: string, id: string): Promise<MapPin> {
  return changeFarm(device, farmId, (change) =>
    change.edit('mapPins', id, { deletedAt: undefined }),
  );
}
