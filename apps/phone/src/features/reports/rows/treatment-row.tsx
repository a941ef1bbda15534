import type { ReactElement } from 'react';
import { Row } from '@/ui/row';
import { Facts } from './facts';
import type { ReportRowProps } from './row-reader';

export function TreatmentRow({ row }: ReportRowProps): ReactElement {
  return (
    <Row
      title={row.name}
      detail={[row.text('day'), row.text('treatment')].filter(Boolean).join(' · ')}
      figure={row.text('head')}
      unit="head"
    >
      <Facts facts={row.facts('stock', 'location', 'withholdDays', 'clearOn', 'dose', 'batch')} />
    </Row>
  );
}
