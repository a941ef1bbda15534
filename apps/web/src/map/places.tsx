import { mdiChevronLeft } from '@mdi/js';
import { areaUnitOf } from '@stockbook/domain/map/area';
import {
  describeAmount,
  describeDays,
  describeWithheld,
  mainAmount,
  placeFacts,
  stockNames,
} from '@stockbook/domain/map/place-words';
import type { MapPlace } from '@stockbook/domain/map/places';
import { viewAttachments } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useRead } from '../api/client';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { Attachments } from '../records/attachments';
import { Treatments } from '../records/treatments';
import { recordsPath } from '../shell/paths';
import { Icon } from '../ui/art';
import { Facts } from '../ui/facts';
import { Badge, Banner, Failure } from '../ui/states';

type Choose = (placeId: string | undefined) => void;

export function PlaceList({
  places,
  choose,
}: {
  places: MapPlace[];
  choose: Choose;
}): ReactElement {
  const locations = places
    .filter(({ type }) => type === 'location')
    .sort((a, b) => b.head - a.head || b.stock.length - a.stock.length);
  return (
    <ul className="ruled" aria-label="Locations">
      {locations.map((place) => {
        const { id, name, stock, grazing, withheld } = place;
        const rested =
          grazing?.state === 'rested' ? `Rested ${describeDays(grazing, format)}` : 'Empty';
        return (
          <li key={id}>
            <p>
              <button className="row-link" onClick={() => choose(id)}>
                {name}
              </button>
              <small>{stockNames(place).join(', ') || rested}</small>
              {withheld && <Badge status="attention">{format.count(withheld.head)} withheld</Badge>}
            </p>
            {stock.length > 0 && (
              <strong className="figure">{describeAmount(mainAmount(place), format)}</strong>
            )}
          </li>
        );
      })}
    </ul>
  );
}

export function PlaceCard({ place, choose }: { place: MapPlace; choose: Choose }): ReactElement {
  const { farm } = useSetup();
  const { id, type, name, stock, withheld } = place;
  const {
    data: attachments = [],
    error,
    refetch,
  } = useRead(viewAttachments, { params: { farmId: farm.id, parentId: id } });
  return (
    <section className="place stack" aria-label={name}>
      <button autoFocus className="button quiet" onClick={() => choose(undefined)}>
        <Icon path={mdiChevronLeft} />
        All locations
      </button>
      <hgroup>
        <h2>{name}</h2>
        <p>{stock.length > 0 ? describeAmount(mainAmount(place), format) : 'Empty'}</p>
      </hgroup>
      <Facts className="rates" facts={placeFacts(place, areaUnitOf(farm), format)} />
      {withheld && <Banner status="attention">{describeWithheld(withheld, format)}</Banner>}
      <Facts
        facts={stock.flatMap(({ mobs = [], ...line }) => [
          { label: line.name, value: describeAmount(line, format) },
          ...mobs.map(({ mob, quantityMilli }) => ({
            label: `${line.name}: ${mob}`,
            value: (
              <Link to={recordsPath(farm.id, { mob })}>
                {describeAmount({ ...line, quantityMilli }, format)}
              </Link>
            ),
          })),
        ])}
      />
      <Link className="button" to={recordsPath(farm.id, { [`${type}Id`]: id })}>
        See its records
      </Link>
      <Treatments key={id} parentType={type} parentId={id} />
      {error && <Failure error={error} retry={refetch} />}
      <Attachments attachments={attachments} />
    </section>
  );
}
