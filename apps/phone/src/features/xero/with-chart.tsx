import type { XeroChart, XeroStatus } from '@stockbook/protocol/xero';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { Screen } from '@/ui/screen';
import { ErrorState, Loading } from '@/ui/states';
import { useXeroChart, useXeroStatus } from './use-xero';

interface WithChartProps {
  title: string;
  children: (status: XeroStatus, chart: XeroChart) => ReactElement;
}

/** Shows a screen once the organisation's chart of accounts has been read. */
export function WithChart({ title, children }: WithChartProps): ReactElement {
  const status = useXeroStatus(useFarm().farmId);
  const chart = useXeroChart(status.data);
  if (status.data && chart.data) return children(status.data, chart.data);
  const error = status.error ?? chart.error;
  const retry = (): Promise<unknown> => status.refetch().then(() => chart.refetch());
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <Loading label="Reading your accounts from Xero" />
      )}
    </Screen>
  );
}
