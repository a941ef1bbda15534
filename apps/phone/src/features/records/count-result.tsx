import { describeCountDifference, describeQuantity } from '@stockbook/domain/records/describe';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { useFarm } from '@/services/farm';
import { Banner } from '@/ui/banner';

interface CountResultProps {
  stockTypeId: string;
  /** The balance just before the count. */
  bookMilli: number;
  countedMilli: number | undefined;
}

/** What a count finds missing or over. */
export function CountResult({
  stockTypeId,
  bookMilli,
  countedMilli,
}: CountResultProps): ReactElement {
  const format = useFormat();
  const stockType = useFarm().setup.stockType(stockTypeId);
  const book = `Your records come to ${describeQuantity(bookMilli, stockType, format)}.`;
  if (countedMilli === undefined) return <Banner icon="book-open-outline" message={book} />;
  return (
    <Banner
      status={countedMilli === bookMilli ? 'good' : 'attention'}
      title={describeCountDifference(countedMilli - bookMilli, stockType, format)}
      message={book}
    />
  );
}
