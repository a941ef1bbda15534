import type { AnimalNow } from '@stockbook/domain/animals/herd';
import { animalName } from '@stockbook/domain/animals/tags';
import {
  describeWhere,
  secondTag,
  showGain,
  showWeight,
  withheldWords,
} from '@stockbook/domain/animals/words';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useToday } from '@/services/today';
import { Badge } from '@/ui/badge';
import { ListItem, type ListItemProps } from '@/ui/list-item';
import { SecondLine } from '../records/list/record-row';
import { AnimalTag } from './animal-tag';

export function animalPath({ animal }: Pick<AnimalNow, 'animal'>): string {
  return `/animals/${animal.id}`;
}

export function openAnimal(now: Pick<AnimalNow, 'animal'>): void {
  router.push(animalPath(now));
}

interface AnimalRowProps extends Pick<ListItemProps, 'selected' | 'onPress' | 'href'> {
  now: AnimalNow;
  /** While searching, since that may be what matched. */
  showsEid?: boolean;
}

export function AnimalRow({ now, showsEid, ...row }: AnimalRowProps): ReactElement {
  const { setup, format } = useFarm();
  const [withheld] = withheldWords(now, useToday(), format);
  return (
    <ListItem
      multiple
      {...row}
      leading={<AnimalTag animal={now.animal} />}
      title={animalName(now.animal)}
      detail={describeWhere(now, setup, format)}
      figure={showWeight(now.weightMilli, setup, format)}
      figureDetail={showGain(now.gainMilli, setup, format)}
    >
      <SecondLine parts={[showsEid && secondTag(now.animal)]} />
      {withheld && <Badge status="attention" label={withheld} />}
    </ListItem>
  );
}
