import type { AnimalLife } from '@stockbook/domain/animals/life';
import { animalName } from '@stockbook/domain/animals/tags';
import {
  describeEvent,
  lifeFacts,
  secondTag,
  showWeight,
  weightCurve,
} from '@stockbook/domain/animals/words';
import { KINDS } from '@stockbook/domain/records/kinds';
import { valueShower } from '@stockbook/domain/reports/view/show-value';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { Attachments } from '../attachments/attachments';
import { ReportCharts } from '../reports/chart/report-chart';
import { AnimalJobs } from './animal-jobs';
import { openAnimal } from './animal-row';
import { AnimalStanding } from './animal-standing';
import { AnimalUpkeep } from './animal-upkeep';
import { AnimalsSection } from './animals-section';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 30;

function Events({
  title,
  events,
}: {
  title: string;
  events: AnimalLife['events'];
}): ReactElement | null {
  const { setup, format } = useFarm();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (events.length === 0) return null;
  return (
    <Section title={title}>
      {events.slice(0, shown).map((event) => (
        <ListItem
          key={event.record.id}
          icon={KINDS[event.record.kind].icon}
          {...describeEvent(event, setup, format)}
          figure={showWeight(event.weightMilli, setup, format)}
          onPress={() => router.push(`/records/${event.record.id}`)}
        />
      ))}
      {events.length > shown && (
        <ListItem
          icon="history"
          colour="green"
          title="Show earlier"
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Section>
  );
}

export function AnimalScreen({ life }: { life: AnimalLife }): ReactElement {
  const { setup, format } = useFarm();
  const { animal, events, offspring } = life;
  const curve = useMemo(() => weightCurve(life), [life]);
  const facts = [
    ...lifeFacts(life, useToday(), setup, format).map(({ label, value }) => ({
      title: label,
      value,
    })),
    ...Object.entries({ Dam: life.dam, Sire: life.sire }).flatMap(([title, parent]) =>
      parent
        ? { title, value: animalName(parent), onPress: () => openAnimal({ animal: parent }) }
        : [],
    ),
  ];
  const edit = (): void =>
    router.navigate({ pathname: '/animals/edit', params: { id: animal.id } });
  return (
    <Screen
      title={animalName(animal)}
      subtitle={secondTag(animal)}
      actions={<Button variant="quiet" label="Edit" onPress={edit} />}
      footer={!life.goneOn && <AnimalJobs animals={[life]} />}
    >
      <AnimalStanding life={life} />
      {curve && <ReportCharts charts={[curve]} show={valueShower(format, setup.farm)} />}
      {facts.length > 0 && (
        <Section>
          {facts.map((fact) => (
            <ListItem key={fact.title} {...fact} />
          ))}
        </Section>
      )}
      {animal.notes ? (
        <Section padded title="Notes">
          <Text selectable>{animal.notes}</Text>
        </Section>
      ) : null}
      {offspring.length > 0 && <AnimalsSection title="Offspring" animals={offspring} />}
      <Events
        title="Treatments"
        events={events.filter(({ record }) => record.kind === 'treatment')}
      />
      <Events
        title="Weights and moves"
        events={events.filter(({ record }) => record.kind !== 'treatment')}
      />
      <Attachments parentType="animal" parentId={animal.id} treatable={false} />
      <AnimalUpkeep now={life} />
    </Screen>
  );
}
