import { refuseAny, schemaProblems } from '@stockbook/domain/values/refusal';
import {
  type XeroChart,
  type XeroSettings,
  xeroSettingsSchema,
  type XeroStatus,
} from '@stockbook/protocol/xero';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useFarm } from '@/services/farm';
import { goBack } from '@/services/navigation';
import { useToday } from '@/services/today';
import { Block } from '@/ui/block';
import { Button } from '@/ui/button';
import { FormDate, FormPicker, SaveButton, useLeaveGuard, useSubmit } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { toast } from '@/ui/toast';
import { useXeroActions } from './use-xero-actions';
import { WithChart } from './with-chart';
import { accountOptions, TAX_OPTIONS } from './words';

interface SettingsFormProps {
  title: string;
  status: XeroStatus;
  chart: XeroChart;
}

function SettingsForm({ title, status, chart }: SettingsFormProps): ReactElement {
  const { saveSettings, disconnect } = useXeroActions();
  const isFirst = !status.settings;
  const isRegistered = useFarm().setup.farm.taxRateE4 !== undefined;
  // A registered farm's dockets carry their tax. For another, a wrong guess would put every invoice out.
  const asksTax = !isRegistered || (status.settings?.tax ?? 'none') !== 'none';
  const proposal = {
    ...chart.proposed,
    sendFrom: useToday(),
    sendOnBackup: true,
    tax: asksTax ? undefined : ('none' as const),
  };
  const form = useForm<XeroSettings>({ defaultValues: status.settings ?? proposal });
  const { control } = form;
  useLeaveGuard(control);
  const save = useSubmit(form, async (settings) => {
    refuseAny(schemaProblems(xeroSettingsSchema, settings));
    await saveSettings(settings);
    toast(isFirst ? 'Connected to Xero' : 'Saved');
    if (!isFirst) goBack();
  });
  const income = accountOptions(chart.accounts, 'income');
  const expenses = accountOptions(chart.accounts, 'expense');
  const footer = (
    <SaveButton control={control} label={isFirst ? 'Finish connecting' : 'Save'} onPress={save} />
  );
  return (
    <Screen
      {...{ title, footer }}
      subtitle={status.organisationName}
      actions={isFirst && <Button label="Cancel" variant="quiet" onPress={disconnect} />}
    >
      <Block>
        {asksTax && (
          <FormPicker
            control={control}
            name="tax"
            label="Do your prices include tax?"
            hint="For trades with no tax rate of their own. Turn tax on in Farm settings, and each docket carries its own."
            options={TAX_OPTIONS}
          />
        )}
        <FormDate
          control={control}
          name="sendFrom"
          label="Send trades dated from"
          hint="Earlier ones go only if you ask, so that what is already in the books is not entered twice."
        />
      </Block>
      <Section padded title="Accounts" note="Any stock type can be given its own accounts too.">
        <FormPicker control={control} name="salesAccount" label="Sales" options={income} />
        <FormPicker
          control={control}
          name="purchasesAccount"
          label="Purchases"
          options={expenses}
        />
        <FormPicker control={control} name="feesAccount" label="Fees" options={expenses} />
      </Section>
    </Screen>
  );
}

export function XeroSettingsScreen(): ReactElement {
  const title = 'Xero settings';
  return (
    <WithChart title={title}>
      {(status, chart) => <SettingsForm {...{ title, status, chart }} />}
    </WithChart>
  );
}
