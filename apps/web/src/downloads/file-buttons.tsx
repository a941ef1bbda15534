import { mdiLoading, mdiLockOutline, mdiTrayArrowDown } from '@mdi/js';
import { hasCode } from '@stockbook/protocol/api-error';
import { unlocksFeatures } from '@stockbook/protocol/billing';
import type { OfferedFile } from '@stockbook/protocol/exports';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useProfile } from '../account/session';
import { api } from '../api/client';
import { SUBSCRIPTION_PATH } from '../shell/paths';
import { Icon } from '../ui/art';

interface FileButtonsProps {
  files: readonly OfferedFile[];
  /** Tells a screen reader which file, on a page that offers several. */
  spoken: (label: string) => string;
  disabled?: boolean;
}

async function save({ name, mimeType: type, download }: OfferedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([(await download(api)) as BlobPart], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** The server decides who may download. A file is fetched whole, so that a failure saves nothing. */
export function FileButtons({ files, spoken, disabled = false }: FileButtonsProps): ReactElement {
  const navigate = useNavigate();
  const unlocked = unlocksFeatures(useProfile().subscription);
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: save,
    onError: (refusal) => {
      if (hasCode(refusal, 'subscriptionRequired'))
        void navigate(`${SUBSCRIPTION_PATH}?wanted=download`);
    },
  });
  return (
    <>
      {error && (
        <span role="alert" className="problem">
          {error.message}
        </span>
      )}
      {files.map((file) => {
        const busy = isPending && variables.label === file.label;
        return (
          <button
            key={file.label}
            className="button"
            aria-label={spoken(file.label)}
            aria-busy={busy}
            disabled={isPending || disabled}
            onClick={() => mutate(file)}
          >
            <Icon path={busy ? mdiLoading : unlocked ? mdiTrayArrowDown : mdiLockOutline} />
            {file.label}
          </button>
        );
      })}
    </>
  );
}
