import type { StockRecord } from '@stockbook/domain/model/record';
import { PERIOD_WORDS, stillWithheld } from '@stockbook/domain/records/treatment-words';
import type { ReactElement } from 'react';
import { SecondLine } from '@/features/records/list/record-row';
import { useFormat } from '@/services/device';
import { useToday } from '@/services/today';
import { Badge } from '@/ui/badge';
import { ListItem } from '@/ui/list-item';

interface TreatmentRowProps {
  treatment: StockRecord;
  /** What was treated. */
  stock: (string | false | undefined)[];
}

export function TreatmentRow({ treatment, stock }: TreatmentRowProps): ReactElement {
  const format = useFormat();
  const { id, date, product = '', reason, dose, batch } = treatment;
  const [held] = stillWithheld(treatment, useToday());
  return (
    <ListItem title={product} value={format.day(date)} href={`/records/${id}`}>
      <SecondLine parts={stock} />
      <SecondLine parts={[reason, dose, batch && `Batch\u00a0${batch}`]} />
      {held && (
        <Badge
          status="attention"
          label={`${PERIOD_WORDS[held.period].withheld} · clear on ${format.day(held.clearOn)}`}
        />
      )}
    </ListItem>
  );
}
