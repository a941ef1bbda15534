import type { XeroStatus } from '@stockbook/protocol/xero';
import { type ReactElement, useState } from 'react';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { useXeroActions } from './use-xero-actions';

export function ChooseOrganisation({ status }: { status: XeroStatus }): ReactElement {
  const { name } = useFarm().setup.farm;
  const { chooseOrganisation, disconnect } = useXeroActions();
  const [problem, setProblem] = useState(status.problem);
  const choose = (tenantId: string): Promise<void> =>
    chooseOrganisation(tenantId).catch((error: unknown) => setProblem(errorMessage(error)));
  return (
    <Screen
      title="Xero"
      subtitle={name}
      footer={<Button label="Start again" variant="secondary" onPress={disconnect} />}
    >
      <Section
        title="Which organisation?"
        note={`Sales and purchases of ${name} go to these books. If the right one is missing, start again and allow it in Xero.`}
      >
        {status.organisations?.map(({ tenantId, name: title }) => (
          <ListItem key={tenantId} icon="domain" title={title} onPress={() => choose(tenantId)} />
        ))}
      </Section>
      {problem !== undefined && (
        <Block>
          <Banner status="error" message={problem} />
        </Block>
      )}
    </Screen>
  );
}
