import { createCheckout, getPlan, manageSubscription } from '@stockbook/protocol/billing';
import {
  describePlan,
  describeSubscription,
  PAID_FEATURES,
} from '@stockbook/protocol/subscription-words';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/services/device';
import { goBack } from '@/services/navigation';
import { Banner } from '@/ui/banner';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { EarTag } from '@/ui/ear-tag';
import { errorMessage } from '@/ui/error-message';
import { Icon } from '@/ui/icon';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { EDGE, themedStyles } from '@/ui/theme';
import { useAccount, useApi } from '../session-context';
import { useSubscriptionGate } from '../subscription-gate';
import { offersCheckout } from './checkout-setting';
import { useBilling } from './use-billing';

function PlanBand({ onSale }: { onSale: boolean }): ReactElement {
  const styles = useStyles();
  const api = useApi();
  const format = useFormat();
  const { data: plan } = useQuery({
    queryKey: ['subscription', 'plan'],
    queryFn: () => api.call(getPlan, {}),
    enabled: onSale,
  });
  const cost = plan && describePlan(plan, format);
  return (
    <View style={styles.band}>
      <EarTag size={64} colour="tag">
        <Icon name="star" colour="cover" size={30} />
      </EarTag>
      <View style={styles.words}>
        <Text variant="heading" colour="onCover">
          {plan?.name ?? 'Stock Book'}
        </Text>
        {cost && (
          <Text variant="title" colour="onCover">
            {cost.price} <Text colour="onCover">{cost.period}</Text>
          </Text>
        )}
        <Text variant="detail" colour="onCover">
          One plan for all your farms
        </Text>
      </View>
    </View>
  );
}

export function SubscribeScreen(): ReactElement {
  const { subscription } = useAccount();
  const { unlocked } = useSubscriptionGate();
  const standing = describeSubscription(subscription, useFormat());
  const { checkError, check, open, opening, openError } = useBilling();
  const onSale = subscription.billing && offersCheckout();
  const overdue = subscription.status === 'past_due';

  const footer = (unlocked || onSale) && (
    <>
      {openError && <Banner status="error" message={errorMessage(openError)} />}
      {onSale && (
        <Button
          variant={unlocked ? 'secondary' : 'primary'}
          label={unlocked ? 'Manage or cancel' : overdue ? 'Update payment' : 'Subscribe'}
          icon="open-in-new"
          busy={opening}
          onPress={() => open(unlocked || overdue ? manageSubscription : createCheckout)}
        />
      )}
      {unlocked && <Button label="Done" onPress={goBack} />}
    </>
  );
  return (
    <Screen title={unlocked ? 'Subscription' : 'Subscribe'} footer={footer}>
      <PlanBand onSale={onSale} />
      <Block>
        <Banner status={standing.status} title={standing.word} message={standing.sentence} />
        {checkError && (
          <Banner
            status="attention"
            title="This is the last known status"
            message={errorMessage(checkError)}
            action={{ label: 'Check again', onPress: check }}
          />
        )}
      </Block>
      <Section title={unlocked ? 'Open to you' : 'A subscription adds'}>
        {PAID_FEATURES.map((feature) => (
          <ListItem key={feature.title} {...feature} />
        ))}
      </Section>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: EDGE,
    paddingVertical: 24,
    backgroundColor: colours.cover,
  },
  words: { flex: 1, gap: 4 },
}));
