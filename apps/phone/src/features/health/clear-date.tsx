import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useFormat } from '@/services/device';
import { Banner } from '@/ui/banner';
import { useLivestockOn } from './mob-fields';
import { headIn, type TreatmentValues, typedClearDay } from './treatment-values';

interface ClearDateProps {
  control: Control<TreatmentValues>;
  /** An edit keeps its own place in the day, where the head may differ from the day's end. */
  countsHead: boolean;
}

/** What saving would do, as it is typed. */
export function ClearDate({ control, countsHead }: ClearDateProps): ReactElement | null {
  const format = useFormat();
  const [date, stockTypeId, locationId, typedDays] = useWatch({
    control,
    name: ['date', 'stockTypeId', 'locationId', 'withholdDays'],
  });
  const livestock = useLivestockOn(date);
  const counted = countsHead && stockTypeId !== '' && livestock;
  if (counted && headIn(livestock, { stockTypeId, locationId }) === 0) {
    const message = 'None of that stock was there on that date, so nothing will be withheld.';
    return <Banner status="attention" message={message} />;
  }

  const clearOn = typedClearDay(date, typedDays, format);
  if (!clearOn) return null;
  const message = `Clear on ${format.day(clearOn)}`;
  return <Banner status="good" icon="calendar-check-outline" message={message} />;
}
