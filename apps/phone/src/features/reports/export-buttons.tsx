import {
  downloadExport,
  EXPORT_TYPES,
  exportFileName,
  type ExportFormat,
  type ExportQuery,
} from '@stockbook/protocol/exports';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import type { ButtonProps } from '@/ui/button';
import { FileButtons } from './file-buttons';

const FORMATS: ExportFormat[] = ['pdf', 'csv'];

interface ExportButtonsProps extends Pick<ButtonProps, 'variant'> {
  of: Pick<ExportQuery, 'report' | 'from' | 'to'>;
}

export function ExportButtons({ of, variant }: ExportButtonsProps): ReactElement {
  const { farmId, setup } = useFarm();
  const { locale } = useFormat();
  return (
    <FileButtons
      variant={variant}
      files={FORMATS.map((format) => ({
        label: `Export ${format.toUpperCase()}`,
        name: exportFileName(setup.farm.name, of, format),
        mimeType: EXPORT_TYPES[format],
        download: (api) => downloadExport(api, format, { ...of, farmId, locale }),
      }))}
    />
  );
}
