import type { AnimalNow } from '@stockbook/domain/animals/herd';
import { type ReactElement, useState } from 'react';
import { useFormat } from '@/services/device';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { AnimalRow, openAnimal } from './animal-row';
import { AnimalsSheet } from './animals-sheet';

const MOST_SHOWN = 5;

interface AnimalsSectionProps {
  title: string;
  animals: readonly AnimalNow[];
  note?: string;
}

/** The first few of some animals, and a way to the rest. */
export function AnimalsSection({ title, animals, note }: AnimalsSectionProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const count = useFormat().count(animals.length);
  return (
    <Section title={title} note={note}>
      {animals.slice(0, MOST_SHOWN).map((now) => (
        <AnimalRow key={now.animal.id} now={now} onPress={() => openAnimal(now)} />
      ))}
      {animals.length > MOST_SHOWN && (
        <ListItem colour="green" title={`Show all ${count}`} onPress={() => setShowsAll(true)} />
      )}
      {showsAll && <AnimalsSheet {...{ title, animals }} onClose={() => setShowsAll(false)} />}
    </Section>
  );
}
