import { showWeight } from '@stockbook/domain/animals/words';
import { Refusal } from '@stockbook/domain/values/refusal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { Section } from '@/ui/section';
import { AnimalRow } from '../animals/animal-row';
import type { Race, Turn } from './race';

/** A tag that is not kept yet. It waits with its weight, while other animals go through. */
export function StuckTurn({ turn, race }: { turn: Turn; race: Race }): ReactElement {
  const weight = showWeight(turn.weightMilli, useFarm().setup, useFormat());
  const name = [turn.tag, weight].filter(Boolean).join(', ');
  const skip = { label: 'Leave it out', onPress: () => race.skip(turn) };
  if (turn.among) {
    return (
      <Section title={`Which ${name}?`} action={skip}>
        {turn.among.map((now) => (
          <AnimalRow
            key={now.animal.id}
            now={now}
            onPress={() => race.retry(turn, now.animal.id)}
          />
        ))}
      </Section>
    );
  }
  const refused = turn.error instanceof Refusal;
  return (
    <Block>
      <View>
        <Banner
          status="error"
          title={`Not saved: ${name}`}
          message={errorMessage(turn.error)}
          action={refused ? skip : { label: 'Try again', onPress: () => race.retry(turn) }}
        />
        {!refused && <Button variant="quiet" {...skip} />}
      </View>
    </Block>
  );
}
