import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { FarmTag } from '../farms/farm-row';
import { useMenu } from './menu';

export function MoreScreen(): ReactElement {
  const { name } = useFarm().setup.farm;
  const menu = useMenu();
  return (
    <Screen title="More">
      <Section>
        <ListItem
          title={name}
          detail="Switch or add a farm"
          leading={<FarmTag name={name} open />}
          href="/farms"
        />
      </Section>
      {menu.map(([heading, pages]) => (
        <Section key={heading} title={heading}>
          {pages.map((page) => (
            <ListItem key={page.href} {...page} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
