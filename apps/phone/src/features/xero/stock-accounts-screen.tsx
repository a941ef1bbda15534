import { editNamed } from '@stockbook/device/setup/named-rows';
import type { StockType } from '@stockbook/domain/model/stock-type';
import type { XeroChart, XeroStatus } from '@stockbook/protocol/xero';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFarm } from '@/services/farm';
import { errorMessage } from '@/ui/error-message';
import { Picker } from '@/ui/picker';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Empty } from '@/ui/states';
import { FeeAccounts } from './fee-accounts';
import { WithChart } from './with-chart';
import { ownAccountOptions } from './words';

const SIDES = {
  Sales: { field: 'xeroSalesAccount', usual: 'salesAccount', likely: 'income' },
  Purchases: { field: 'xeroPurchasesAccount', usual: 'purchasesAccount', likely: 'expense' },
} as const;

interface AccountPickerProps {
  stockType: StockType;
  side: keyof typeof SIDES;
  status: XeroStatus;
  chart: XeroChart;
}

function AccountPicker({ stockType, side, status, chart }: AccountPickerProps): ReactElement {
  const { farmId, device } = useFarm();
  const { field, usual, likely } = SIDES[side];
  const { mutate, error } = useMutation({
    mutationFn: (chosen: string) =>
      editNamed(device, farmId, 'stockTypes', stockType.id, { [field]: chosen || undefined }),
  });
  const options = ownAccountOptions(chart.accounts, likely, status.settings?.[usual]);
  const code = stockType[field] ?? '';
  const gone = options.some(({ value }) => value === code)
    ? undefined
    : `Xero has no account ${code} in use.`;
  return (
    <Picker
      label={`${side} of ${stockType.name}`}
      options={options}
      value={code}
      onChange={(chosen) => mutate(chosen)}
      error={error ? errorMessage(error) : gone}
    />
  );
}

export function StockAccountsScreen(): ReactElement {
  const { stockTypes } = useFarm().setup;
  // An archived type may still have trades to send.
  const inOrder = [...stockTypes].sort((a, b) => Number(!b.archived) - Number(!a.archived));
  const title = 'Accounts';
  return (
    <WithChart title={title}>
      {(status, chart) => (
        <Screen title={title} subtitle={status.organisationName}>
          {inOrder.length === 0 && (
            <Empty title="No stock types yet" message="Add them in Setup, then come back." />
          )}
          {inOrder.map((stockType) => (
            <Section padded key={stockType.id} title={stockType.name}>
              <AccountPicker side="Sales" {...{ stockType, status, chart }} />
              <AccountPicker side="Purchases" {...{ stockType, status, chart }} />
            </Section>
          ))}
          {status.settings && <FeeAccounts settings={status.settings} chart={chart} />}
        </Screen>
      )}
    </WithChart>
  );
}
