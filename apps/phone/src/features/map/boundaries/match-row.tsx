import { areaUnitOf, describeArea } from '@stockbook/domain/map/area';
import { locationSchema } from '@stockbook/domain/model/location';
import { nameKey } from '@stockbook/domain/model/setup';
import { refuseAny, schemaProblems } from '@stockbook/domain/values/refusal';
import { type Match, typedArea } from '@stockbook/files/boundaries/match';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Badge } from '@/ui/badge';
import { optionOf } from '@/ui/option';
import { PickerSheet } from '@/ui/picker-sheet';
import { ListItem } from '@/ui/list-item';

const RENAMED = { missing: 'No name in the file', repeated: 'Its name is repeated' };

function Outcome({ target, renamed }: Match): ReactElement {
  if (!target) return <Badge label="Left out" />;
  return target.id ? (
    <Badge label="Matched" status="good" />
  ) : (
    <Badge label="New" status={renamed && 'attention'} />
  );
}

export function MatchRow({ match, onPress }: { match: Match; onPress: () => void }): ReactElement {
  const { paddock, target, renamed, surrounds } = match;
  const { setup, format } = useFarm();
  const area = (squareMetres: number): string =>
    describeArea(squareMetres, areaUnitOf(setup.farm), format);
  const location = setup.location(target?.id);
  const typed = typedArea(location);
  const title = target?.name ?? paddock.name ?? 'No name';
  const notes = [
    area(paddock.areaSquareMetres),
    renamed
      ? RENAMED[renamed]
      : paddock.name && paddock.name !== title && `“${paddock.name}” in the file`,
    surrounds && `Goes round ${format.counted(surrounds, 'paddock')}`,
    typed && `Keeps your ${area(typed)}`,
    location?.boundary && 'Replaces its boundary',
    location?.archived && 'Archived',
  ];
  return (
    <ListItem
      title={title}
      detail={notes.filter(Boolean).join(' · ')}
      trailing={<Outcome {...match} />}
      onPress={onPress}
    />
  );
}

interface TargetPickerProps {
  matches: readonly Match[];
  editing: Match;
  onChange: (target: Match['target']) => void;
  onClose: () => void;
}

/** An option's value is a location's id, this and a new location's name, or '' to leave it out. */
const NEW = 'new ';

export function TargetPicker({
  matches,
  editing: { paddock, target },
  onChange,
  onClose,
}: TargetPickerProps): ReactElement {
  const { setup } = useFarm();
  const valueOfName = (name: string): string =>
    setup.locations.find((location) => nameKey(location.name) === nameKey(name))?.id ?? NEW + name;
  const ownName = paddock.name && valueOfName(paddock.name).startsWith(NEW) ? [paddock.name] : [];
  const newNames = new Set([
    ...ownName,
    ...matches.flatMap((each) => (each.target && !each.target.id ? each.target.name : [])),
  ]);
  const options = [
    { value: '', label: 'Leave it out' },
    ...setup.locations.map(optionOf),
    ...[...newNames].map((name) => ({ value: NEW + name, label: name, detail: 'New location' })),
  ];
  // Nothing is saved until the import is.
  const nameNew = (name: string): Promise<string> =>
    new Promise((resolve) => {
      refuseAny(schemaProblems(locationSchema.get('name'), name.trim()));
      resolve(valueOfName(name.trim()));
    });
  const targetOf = (value: string): Match['target'] =>
    value.startsWith(NEW)
      ? { name: value.slice(NEW.length) }
      : { id: value, name: setup.locationName(value) };
  return (
    <PickerSheet
      title={`Match ${paddock.name ?? 'this paddock'} to`}
      options={options}
      value={target ? (target.id ?? NEW + target.name) : ''}
      create={{ noun: 'location', save: nameNew }}
      onChange={(value) => onChange(value ? targetOf(value) : undefined)}
      onClose={onClose}
    />
  );
}
