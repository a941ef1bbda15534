import { mdiLoading, mdiLockOutline, mdiTrayArrowDown } from '@mdi/js';
import { rangeProblem } from '@stockbook/domain/reports/ranges';
import { hasCode } from '@stockbook/protocol/api-error';
import { unlocksFeatures } from '@stockbook/protocol/billing';
import {
  downloadExport,
  EXPORT_TYPES,
  exportFileName,
  type ExportFormat,
  type ExportQuery,
} from '@stockbook/protocol/exports';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useProfile } from '../account/session';
import { api } from '../api/client';
import { format as reading } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { SUBSCRIPTION_PATH } from '../shell/paths';
import { Icon } from '../ui/art';

export interface WantedFile extends Pick<ExportQuery, 'report' | 'from' | 'to'> {
  /** Tells a screen reader which file, on a page that offers several. */
  title?: string;
}

function save(file: Blob, name: string): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** The server decides who may download. A file is fetched whole, so that a failure saves nothing. */
export function DownloadButtons({ title = 'Download', ...wanted }: WantedFile): ReactElement {
  const { farm } = useSetup();
  const navigate = useNavigate();
  const unlocked = unlocksFeatures(useProfile().subscription);
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: async (format: ExportFormat) => {
      const query = { ...wanted, farmId: farm.id, locale: reading.locale };
      const bytes = await downloadExport(api, format, query);
      save(
        new Blob([bytes as BlobPart], { type: EXPORT_TYPES[format] }),
        exportFileName(farm.name, wanted, format),
      );
    },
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
      {(['pdf', 'csv'] as const).map((format) => {
        const busy = isPending && variables === format;
        return (
          <button
            key={format}
            className="button"
            aria-label={`${title} as ${format.toUpperCase()}`}
            aria-busy={busy}
            disabled={isPending || rangeProblem(wanted) !== undefined}
            onClick={() => mutate(format)}
          >
            <Icon path={busy ? mdiLoading : unlocked ? mdiTrayArrowDown : mdiLockOutline} />
            {format.toUpperCase()}
          </button>
        );
      })}
    </>
  );
}
