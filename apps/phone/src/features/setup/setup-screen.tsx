import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';

export function SetupScreen(): ReactElement {
  const { farm, stockTypes, locations } = useFarm().setup;
  const format = useFormat();
  const inUse = (rows: readonly { archived?: boolean }[]): string =>
    format.count(rows.filter(({ archived }) => !archived).length);
  return (
    <Screen title="Setup" subtitle={farm.name}>
      <Section>
        <ListItem
          icon="sheep"
          title="Stock types"
          detail="Livestock and supplies"
          figure={inUse(stockTypes)}
          href="/setup/stock-types"
        />
        <ListItem
          icon="cow"
          title="Species and stock units"
          detail="What each head counts as"
          href="/setup/species"
        />
        <ListItem
          icon="gate"
          title="Locations"
          detail="Paddocks, pens and sheds"
          figure={inUse(locations)}
          href="/setup/locations"
        />
        <ListItem
          icon="barn"
          title="Farm settings"
          detail="Name, currency, units and financial year"
          href="/setup/farm"
        />
      </Section>
      <Section title="Getting started">
        <ListItem
          icon="flag-outline"
          title="Opening stock"
          detail="What is on the farm today"
          href="/setup/opening"
        />
        <ListItem
          icon="file-table-outline"
          title="Import"
          detail="Past records from a spreadsheet"
          href="/import"
        />
      </Section>
    </Screen>
  );
}
