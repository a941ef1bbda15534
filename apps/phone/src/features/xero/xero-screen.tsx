import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';
import { Screen } from '@/ui/screen';
import { Empty, ErrorState, Loading } from '@/ui/states';
import { ChooseOrganisation } from './choose-organisation';
import { Connected } from './connected';
import { Invitation } from './invitation';
import { XeroSettingsScreen } from './settings-screen';
import { useConsentAnswer } from './use-consent-answer';
import { useXeroStatus } from './use-xero';

/** Each step of connecting, and then the connection itself. */
export function XeroScreen(): ReactElement {
  const { finishing, problem } = useConsentAnswer();
  const { data: status, error, refetch } = useXeroStatus(useFarm().farmId);
  if (finishing || !status) {
    return (
      <Screen title="Xero">
        {error && !finishing ? (
          <ErrorState error={error} onRetry={() => refetch()} />
        ) : (
          <Loading label={finishing ? 'Connecting to Xero' : undefined} />
        )}
      </Screen>
    );
  }
  if (status.state === 'off') {
    return (
      <Screen title="Xero">
        <Empty
          status="neutral"
          icon="link-variant-off"
          title="Xero is off"
          message="This server has not been set up for Xero. Ask whoever runs it, or export a CSV from Reports."
        />
      </Screen>
    );
  }

  const notice = problem !== undefined && <Banner inset status="attention" message={problem} />;
  if (status.state === 'choosing') return <ChooseOrganisation status={status} />;
  if (status.settings) return <Connected {...{ status, notice }} settings={status.settings} />;
  return status.state === 'connected' ? <XeroSettingsScreen /> : <Invitation notice={notice} />;
}
