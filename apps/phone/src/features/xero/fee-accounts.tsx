import { nameKey } from '@stockbook/domain/model/setup';
import type { XeroChart, XeroSettings } from '@stockbook/protocol/xero';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Picker } from '@/ui/picker';
import { Section } from '@/ui/section';
import { toastError } from '@/ui/toast';
import { useXeroActions } from './use-xero-actions';
import { ownAccountOptions } from './words';

export function FeeAccounts({
  settings,
  chart,
}: {
  settings: XeroSettings;
  chart: XeroChart;
}): ReactElement | null {
  const saving = useMutation({
    mutationFn: useXeroActions().saveSettings,
    onError: toastError,
    scope: { id: 'xero fee accounts' },
  });
  const { feeAccounts = [] } = saving.isPending ? saving.variables : settings;
  const options = ownAccountOptions(chart.accounts, 'expense', settings.feesAccount);
  if (chart.feeNames.length === 0) return null;
  return (
    <Section padded title="Fees">
      {chart.feeNames.map((name) => {
        const own = feeAccounts.find((each) => nameKey(each.name) === nameKey(name));
        const others = feeAccounts.filter((each) => each !== own);
        const choose = (account: string): void =>
          saving.mutate({
            ...settings,
            feeAccounts: account ? [...others, { name, account }] : others,
          });
        return (
          <Picker
            key={name}
            label={name}
            options={options}
            value={own?.account ?? ''}
            onChange={choose}
          />
        );
      })}
    </Section>
  );
}
