import type { AnimalLife } from '@stockbook/domain/animals/life';
import { animalName } from '@stockbook/domain/animals/tags';
import {
  describeEvent,
  describeWhere,
  lifeFacts,
  secondTag,
  showGain,
  showWeight,
  weightCurve,
  withheldWords,
} from '@stockbook/domain/animals/words';
import { KINDS } from '@stockbook/domain/records/kinds';
import { describeAgo } from '@stockbook/domain/values/format';
import { viewAnimal } from '@stockbook/protocol/animals';
import { hasCode } from '@stockbook/protocol/api-error';
import { viewAttachments } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router';
import { useRead } from '../api/client';
import { format, today } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { Attachments } from '../records/attachments';
import { ReportChart } from '../reports/report-chart';
import { NotFoundPage } from '../shell/error-pages';
import { farmPath } from '../shell/paths';
import { Icon } from '../ui/art';
import { Facts } from '../ui/facts';
import { Headlines, Page, PrintButton, Section } from '../ui/page';
import { Banner, Failure, Loading } from '../ui/states';
import { Table } from '../ui/table';
import { AnimalLink } from './animal-link';

function Events({ events }: Pick<AnimalLife, 'events'>): ReactElement {
  const setup = useSetup();
  if (events.length === 0) return <p className="muted">It is on no record yet.</p>;
  return (
    <Table label="Records">
      <tbody>
        {events.map((event) => {
          const { id, kind } = event.record;
          const { title, detail } = describeEvent(event, setup, format);
          return (
            <tr key={id}>
              <th scope="row">
                <Icon path={ICON_PATHS[KINDS[kind].icon]} />
                <Link className="row-link" to={farmPath(setup.farm.id, `records/${id}`)}>
                  {title}
                </Link>
              </th>
              <td>{detail}</td>
              <td className="figure">{showWeight(event.weightMilli, setup, format)}</td>
            </tr>
          );
        })}
      </tbody>
    </Table>
  );
}

function Life({ life }: { life: AnimalLife }): ReactElement {
  const setup = useSetup();
  const { animal, weighedOn, offspring } = life;
  const attachments = useRead(viewAttachments, {
    params: { farmId: setup.farm.id, parentId: animal.id },
  });
  const curve = weightCurve(life);
  const figures = [
    {
      label: 'Weight',
      value: showWeight(life.weightMilli, setup, format),
      note: weighedOn && describeAgo(weighedOn, today()),
    },
    {
      label: 'Gain',
      value: showGain(life.gainMilli, setup, format),
      note: 'between its last two weights',
    },
  ].flatMap(({ value, ...figure }) => (value ? { ...figure, value } : []));
  const facts = [
    ...lifeFacts(life, today(), setup, format),
    ...Object.entries({ Dam: life.dam, Sire: life.sire }).flatMap(([label, parent]) =>
      parent ? { label, value: <AnimalLink animal={parent} /> } : [],
    ),
  ];
  return (
    <Page
      title="Animal"
      heading={animalName(animal)}
      subtitle={[secondTag(animal), describeWhere(life, setup, format)].filter(Boolean).join(' · ')}
      actions={<PrintButton />}
    >
      {withheldWords(life, today(), format).map((words) => (
        <Banner key={words} status="attention">
          {words}
        </Banner>
      ))}
      <Headlines figures={figures} />
      <div className="columns">
        <div className="stack">
          {curve && <ReportChart chart={curve} />}
          <Section title="Its life">
            <Events events={life.events} />
          </Section>
        </div>
        <div className="stack">
          {facts.length > 0 && (
            <Section title="About it">
              <Facts facts={facts} />
            </Section>
          )}
          {animal.notes && (
            <Section title="Notes">
              <p className="written">{animal.notes}</p>
            </Section>
          )}
          {offspring.length > 0 && (
            <Section title="Offspring">
              <ul className="ruled">
                {offspring.map((young) => (
                  <li key={young.animal.id}>
                    <p>
                      <AnimalLink className="row-link" animal={young.animal} />
                      <small>{describeWhere(young, setup, format)}</small>
                    </p>
                  </li>
                ))}
              </ul>
            </Section>
          )}
          <Attachments attachments={attachments.data ?? []} />
        </div>
      </div>
    </Page>
  );
}

export function AnimalPage(): ReactElement {
  const { animalId = '' } = useParams();
  const { data, error, isPlaceholderData, refetch } = useRead(viewAnimal, {
    params: { farmId: useSetup().farm.id, animalId },
    query: { day: today() },
  });
  if (hasCode(error, 'notFound')) return <NotFoundPage what="That animal is not on this farm" />;
  if (data && !isPlaceholderData) return <Life key={animalId} life={data} />;
  return (
    <div className="page">{error ? <Failure error={error} retry={refetch} /> : <Loading />}</div>
  );
}
