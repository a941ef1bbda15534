import { rangeProblem } from '@stockbook/domain/reports/ranges';
import {
  downloadExport,
  EXPORT_TYPES,
  exportFileName,
  type ExportQuery,
} from '@stockbook/protocol/exports';
import type { ReactElement } from 'react';
import { api } from '../api/client';
import { format as reading } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { FileButtons } from './file-buttons';

export interface WantedFile extends Omit<ExportQuery, 'farmId'> {
  /** Tells a screen reader which file, on a page that offers several. */
  title?: string;
}

export function DownloadButtons({ title = 'Download', ...wanted }: WantedFile): ReactElement {
  const { farm } = useSetup();
  const query = { ...wanted, farmId: farm.id, locale: reading.locale };
  return (
    <FileButtons
      disabled={rangeProblem(wanted) !== undefined}
      files={(['pdf', 'csv'] as const).map((format) => ({
        label: format.toUpperCase(),
        spokenLabel: `${title} as ${format.toUpperCase()}`,
        name: exportFileName(farm.name, wanted, format),
        type: EXPORT_TYPES[format],
        download: () => downloadExport(api, format, query),
      }))}
    />
  );
}
