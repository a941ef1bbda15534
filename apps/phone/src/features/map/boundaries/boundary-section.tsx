import { editNamed } from '@stockbook/device/setup/named-rows';
import { areaUnitOf, describeArea } from '@stockbook/domain/map/area';
import type { Location } from '@stockbook/domain/model/location';
import { boundaryArea } from '@stockbook/files/boundaries/measure';
import { type ReactElement, useMemo } from 'react';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { offerUndo } from '@/ui/undo-bar';
import { OutlineMap } from './outline-map';

interface BoundarySectionProps {
  location: Location;
  onUseArea: (squareMetres: number) => void;
}

/** A location's boundary, on its Setup screen. */
export function BoundarySection({
  location,
  onUseArea,
}: BoundarySectionProps): ReactElement | null {
  const { farmId, setup, device } = useFarm();
  const outlines = useMemo(() => [location], [location]);
  const { id, boundary } = location;
  if (!boundary) return null;
  const squareMetres = boundaryArea(boundary);
  const remove = async (): Promise<void> => {
    await editNamed(device, farmId, 'locations', id, { boundary: undefined });
    offerUndo('Boundary removed', () => editNamed(device, farmId, 'locations', id, { boundary }));
  };
  return (
    <Section title="Boundary">
      <OutlineMap outlines={outlines} />
      <ListItem
        icon="ruler-square"
        title="Use its area"
        value={describeArea(squareMetres, areaUnitOf(setup.farm), device.format)}
        onPress={() => onUseArea(squareMetres)}
      />
      <ListItem
        icon="vector-square-remove"
        colour="red"
        title="Remove the boundary"
        onPress={remove}
      />
    </Section>
  );
}
