import type { XeroSettings } from '@stockbook/protocol/xero';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { errorMessage } from '@/ui/error-message';
import { Toggle } from '@/ui/toggle';
import { useXeroActions } from './use-xero-actions';

export function SendOnBackup({ settings }: { settings: XeroSettings }): ReactElement {
  const saving = useMutation({ mutationFn: useXeroActions().saveSettings });
  return (
    <Toggle
      ruled
      label="Send on backup"
      hint="Reconciled trades go by themselves"
      value={(saving.isPending ? saving.variables : settings).sendOnBackup}
      onChange={(sendOnBackup) => saving.mutate({ ...settings, sendOnBackup })}
      error={saving.error ? errorMessage(saving.error) : undefined}
    />
  );
}
