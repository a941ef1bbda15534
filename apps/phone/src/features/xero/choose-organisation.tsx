import type { XeroOrganisation, XeroStatus } from '@stockbook/protocol/xero';
import { type ReactElement, useState } from 'react';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { errorMessage } from '@/ui/error-message';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useXeroActions } from './use-xero-actions';

export function ChooseOrganisation({ status }: { status: XeroStatus }): ReactElement {
  const { name } = useFarm().setup.farm;
  const { chooseOrganisation, disconnect } = useXeroActions();
  const [problem, setProblem] = useState<string>();
  const choose = async ({
    tenantId,
    name: books,
    usedBy = [],
  }: XeroOrganisation): Promise<void> => {
    const sharing = {
      title: `Send ${name} to ${books} too?`,
      message: `These books already get the trades of ${usedBy.join(' and ')}.`,
      action: 'Share these books',
    };
    if (usedBy.length > 0 && !(await confirm(sharing))) return;
    await chooseOrganisation(tenantId).catch((error: unknown) => setProblem(errorMessage(error)));
  };
  return (
    <Screen
      title="Xero"
      subtitle={name}
      footer={<Button label="Start again" variant="secondary" onPress={disconnect} />}
    >
      <Section
        title={`Which books are for ${name}?`}
        note="Its sales and purchases go there. If the right organisation is missing, start again and allow it in Xero."
      >
        {status.organisations?.map((books) => (
          <ListItem
            key={books.tenantId}
            icon="domain"
            title={books.name}
            onPress={() => choose(books)}
          >
            {books.usedBy?.length ? (
              <Text variant="detail" colour="amber">
                Used by {books.usedBy.join(' and ')}
              </Text>
            ) : null}
          </ListItem>
        ))}
      </Section>
      {problem !== undefined && <Banner inset status="error" message={problem} />}
    </Screen>
  );
}
