import { hasCode } from '@stockbook/protocol/api-error';
import {
  downloadExport,
  EXPORT_TYPES,
  exportFileName,
  type ExportFormat,
  type ExportQuery,
} from '@stockbook/protocol/exports';
import { refuse } from '@stockbook/domain/values/refusal';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useApi } from '@/features/account/session-context';
import { useSubscriptionGate } from '@/features/account/subscription-gate';
import { useBackups } from '@/features/backup/backups-context';
import { shareFile } from '@/platform/share-file';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { useOnline } from '@/services/online';
import { Banner } from '@/ui/banner';
import { Button, type ButtonProps, ButtonRow } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';

const FORMATS: ExportFormat[] = ['pdf', 'csv'];
const OFFLINE = 'You are offline. Files are made from your backup, so export when you have signal.';

interface ExportButtonsProps extends Pick<ButtonProps, 'variant'> {
  of: Pick<ExportQuery, 'report' | 'from' | 'to'>;
}

export function ExportButtons({ of, variant }: ExportButtonsProps): ReactElement {
  const api = useApi();
  const backups = useBackups();
  const { farmId, setup } = useFarm();
  const { locale } = useFormat();
  const { whenSubscribed } = useSubscriptionGate();
  const online = useOnline();

  async function exportAs(format: ExportFormat): Promise<void> {
    if (!online) refuse('', OFFLINE);
    // The server makes the file, so it must first have everything that the screen shows.
    await backups.backUpAndWait(farmId);
    const bytes = await downloadExport(api, format, { ...of, farmId, locale });
    const name = exportFileName(setup.farm.name, of, format);
    await shareFile({ name, bytes, mimeType: EXPORT_TYPES[format] });
  }

  const { mutate, reset, error, isPending, variables } = useMutation({
    mutationFn: (format: ExportFormat) => whenSubscribed(() => exportAs(format)),
    networkMode: 'always',
  });
  const backOnline = online && error?.message === OFFLINE;
  useEffect(() => {
    if (backOnline) reset();
  }, [backOnline, reset]);

  return (
    <>
      {error && (
        <Banner
          status={online && !hasCode(error, 'busy') ? 'error' : 'attention'}
          message={errorMessage(error)}
        />
      )}
      <ButtonRow>
        {FORMATS.map((format) => (
          <Button
            key={format}
            label={`Export ${format.toUpperCase()}`}
            variant={variant}
            busy={isPending && variables === format}
            disabled={isPending && variables !== format}
            onPress={() => mutate(format)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
