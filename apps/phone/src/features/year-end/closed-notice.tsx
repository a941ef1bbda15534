import type { Day } from '@stockbook/domain/values/day';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

/** In place of a record's Edit and Delete. */
export function ClosedNotice({ date }: { date: Day }): ReactElement {
  return (
    <>
      <Text variant="detail">This is in a closed year. Reopen it to edit.</Text>
      <Button
        label="Year end"
        icon="lock-outline"
        variant="secondary"
        onPress={() => router.navigate({ pathname: '/year-end', params: { date } })}
      />
    </>
  );
}
