import type { AnimalNow } from '@stockbook/domain/animals/herd';
import type { AnimalSort } from '@stockbook/domain/animals/list';
import {
  describeAge,
  describeWhere,
  secondTag,
  showGain,
  showWeight,
  withheldWords,
} from '@stockbook/domain/animals/words';
import { SEXES } from '@stockbook/domain/model/animal';
import type { ReactElement } from 'react';
import { format, today } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { Badge } from '../ui/states';
import { Header, type Order, SortHeader, Table } from '../ui/table';
import { AnimalLink } from './animal-link';

function AnimalRow({ now, twoTags }: { now: AnimalNow; twoTags: boolean }): ReactElement {
  const setup = useSetup();
  const { animal, mob, weighedOn } = now;
  const [withheld] = withheldWords(now, today(), format);
  return (
    <tr>
      <th scope="row" className="whole">
        <AnimalLink className="row-link" animal={animal} />
      </th>
      {twoTags && <td className="whole muted from-medium">{secondTag(animal)}</td>}
      <td>
        {[describeWhere(now, setup, format), mob].filter(Boolean).join(' · ')}{' '}
        {withheld && <Badge status="attention">{withheld}</Badge>}
      </td>
      <td className="from-large">{animal.sex && SEXES[animal.sex]}</td>
      <td className="figure from-large">{describeAge(now, today())}</td>
      <td className="figure">{showWeight(now.weightMilli, setup, format)}</td>
      <td className="whole muted from-large">{weighedOn && format.day(weighedOn)}</td>
      <td className="figure from-small">{showGain(now.gainMilli, setup, format)}</td>
    </tr>
  );
}

interface AnimalsTableProps {
  animals: readonly AnimalNow[];
  sort: AnimalSort;
  order: Order;
  onSort: (sorting: { sort: AnimalSort; order: Order }) => void;
}

export function AnimalsTable({ animals, sort, order, onSort }: AnimalsTableProps): ReactElement {
  const twoTags = animals.some(({ animal }) => secondTag(animal));
  const header = (by: AnimalSort, label: string, className?: string): ReactElement => (
    <SortHeader
      className={className}
      first={className ? 'desc' : 'asc'}
      order={by === sort ? order : undefined}
      onSort={(next) => onSort({ sort: by, order: next })}
    >
      {label}
    </SortHeader>
  );
  return (
    <Table label="Animals">
      <thead>
        <tr>
          {header('tag', 'Tag')}
          {twoTags && <Header className="from-medium">Electronic tag</Header>}
          {header('location', 'Where')}
          <Header className="from-large">Sex</Header>
          {header('age', 'Age', 'figure from-large')}
          {header('weight', 'Weight', 'figure')}
          <Header className="from-large">Weighed</Header>
          {header('gain', 'Gain', 'figure from-small')}
        </tr>
      </thead>
      <tbody>
        {animals.map((now) => (
          <AnimalRow key={now.animal.id} now={now} twoTags={twoTags} />
        ))}
      </tbody>
    </Table>
  );
}
