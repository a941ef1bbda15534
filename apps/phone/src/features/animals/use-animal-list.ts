import type { AnimalNow, Herd } from '@stockbook/domain/animals/herd';
import { type AnimalQuery, listAnimals } from '@stockbook/domain/animals/list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { useHerd } from './use-herd';

export interface Listing {
  herd: UseQueryResult<Herd>;
  query: AnimalQuery;
  setQuery: (query: AnimalQuery) => void;
  /** The query that `animals` answer, which can lag behind. */
  asked: AnimalQuery;
  animals: readonly AnimalNow[];
}

export function useAnimalList(opening: AnimalQuery): Listing {
  const { setup } = useFarm();
  const today = useToday();
  const herd = useHerd();
  const [query, setQuery] = useState(opening);
  // A reader types faster than a large herd can be searched, and its keys come first.
  const asked = useDeferredValue(query);
  const animals = useMemo(
    () => (herd.data ? listAnimals(herd.data, asked, setup, today) : []),
    [herd.data, asked, setup, today],
  );
  return { herd, query, setQuery, asked, animals };
}
