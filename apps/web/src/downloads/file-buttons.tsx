import { mdiLoading, mdiLockOutline, mdiTrayArrowDown } from '@mdi/js';
import { hasCode } from '@stockbook/protocol/api-error';
import { unlocksFeatures } from '@stockbook/protocol/billing';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useProfile } from '../account/session';
import { SUBSCRIPTION_PATH } from '../shell/paths';
import { Icon } from '../ui/art';

interface OfferedFile {
  label: string;
  /** Tells a screen reader which file, on a page that offers several. */
  spokenLabel: string;
  name: string;
  type: string;
  download: () => Promise<Uint8Array>;
}

interface FileButtonsProps {
  files: readonly OfferedFile[];
  disabled?: boolean;
}

async function save({ name, type, download }: OfferedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([(await download()) as BlobPart], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** The server decides who may download. A file is fetched whole, so that a failure saves nothing. */
export function FileButtons({ files, disabled = false }: FileButtonsProps): ReactElement {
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
            aria-label={file.spokenLabel}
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
