import type { ReactElement } from 'react';
import { SettingsForm } from './settings-form';
import { WithChart } from './with-chart';

export function XeroSettingsScreen(): ReactElement {
  const title = 'Xero settings';
  return (
    <WithChart title={title}>
      {(status, chart) => <SettingsForm {...{ title, status, chart }} />}
    </WithChart>
  );
}
