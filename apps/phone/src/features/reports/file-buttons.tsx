import { refuse } from '@stockbook/domain/values/refusal';
import { hasCode } from '@stockbook/protocol/api-error';
import type { OfferedFile } from '@stockbook/protocol/exports';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useApi } from '@/features/account/session-context';
import { useSubscriptionGate } from '@/features/account/subscription-gate';
import { useBackups } from '@/features/backup/backups-context';
import { shareFile } from '@/platform/share-file';
import { useFarm } from '@/services/farm';
import { useOnline } from '@/services/online';
import { Banner } from '@/ui/banner';
import { Button, type ButtonProps, ButtonRow } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';

const OFFLINE = 'You are offline. Files are made from your backup, so export when you have signal.';

interface FileButtonsProps extends Pick<ButtonProps, 'variant'> {
  files: readonly OfferedFile[];
}

/** A button for each file that the server makes. Without the subscription they open Subscribe. */
export function FileButtons({ files, variant }: FileButtonsProps): ReactElement {
  const api = useApi();
  const backups = useBackups();
  const { farmId } = useFarm();
  const { whenSubscribed } = useSubscriptionGate();
  const online = useOnline();

  async function share({ name, mimeType, download }: OfferedFile): Promise<void> {
    if (!online) refuse('', OFFLINE);
    // The server makes the file, so it must first have everything that the screen shows.
    await backups.backUpAndWait(farmId);
    await shareFile({ name, mimeType, bytes: await download(api) });
  }

  const { mutate, reset, error, isPending, variables } = useMutation({
    mutationFn: (file: OfferedFile) => whenSubscribed(() => share(file)),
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
        {files.map((file) => (
          <Button
            key={file.label}
            label={file.label}
            variant={variant}
            busy={isPending && variables.label === file.label}
            disabled={isPending && variables.label !== file.label}
            onPress={() => mutate(file)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
