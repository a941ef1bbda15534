import { closeYear } from '@stockbook/device/year-end/close-year';
import { type ChangedYear, changesSinceClosing } from '@stockbook/device/year-end/late-changes';
import { recordTitle } from '@stockbook/domain/records/describe';
import { localDay } from '@stockbook/domain/values/day';
import { yearName } from '@stockbook/domain/year-end/financial-year';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Button, ButtonRow } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { Section } from '@/ui/section';
import { Loaded } from '@/ui/states';

export function ChangedYearSection({
  item: { id, year, records },
}: {
  item: ChangedYear;
}): ReactElement {
  const { farmId, setup, device, format } = useFarm();
  const changes = useFarmQuery(['closed-year', id], () =>
    changesSinceClosing(device, farmId, year),
  );
  return (
    <Section>
      {records.map((record) => (
        <ListItem
          key={record.id}
          title={recordTitle(record, setup, format)}
          detail={`${format.day(record.date)}${record.deletedAt ? ' · Deleted' : ''}`}
          href={`/records/${record.id}`}
        />
      ))}
      <Loaded query={changes}>
        {(figures) =>
          figures.length > 0 ? (
            figures.map(({ label, was, now }) => (
              <ListItem key={label} minor title={label} figure={now} figureDetail={`was ${was}`} />
            ))
          ) : (
            <ListItem minor title="The figures are back as they were closed." />
          )
        }
      </Loaded>
      <ListItem title={yearName(year)} detail={`Closed on ${format.day(localDay(year.closedAt))}`}>
        <ButtonRow>
          <Button
            label="Year end"
            spokenLabel={`Year end: ${yearName(year)}`}
            variant="secondary"
            onPress={() => router.navigate({ pathname: '/year-end', params: { date: year.to } })}
          />
          <Button
            label="Accept"
            spokenLabel={`Accept the new figures for ${yearName(year)}`}
            variant="secondary"
            onPress={() => closeYear(device, farmId, year)}
          />
        </ButtonRow>
      </ListItem>
    </Section>
  );
}
