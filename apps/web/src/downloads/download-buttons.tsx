import { rangeProblem } from '@stockbook/domain/reports/ranges';
import {
  downloadExport,
  EXPORT_TYPES,
  exportFileName,
  type ExportQuery,
} from '@stockbook/protocol/exports';
import type { ReactElement } from 'react';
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
      spoken={(label) => `${title} as ${label}`}
      files={(['pdf', 'csv'] as const).map((format) => ({
        label: format.toUpperCase(),
        name: exportFileName(farm.name, wanted, format),
        mimeType: EXPORT_TYPES[format],
        download: (client) => downloadExport(client, format, query),
      }))}
    />
  );
}
