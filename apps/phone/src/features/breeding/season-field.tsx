import { seasonsForForm } from '@stockbook/device/breeding/breeding';
import type { Season, Seasons } from '@stockbook/domain/breeding/seasons';
import { isDay } from '@stockbook/domain/values/day';
import { sumOf } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import type { ReactElement } from 'react';
import { useFarmQuery } from '@/services/farm-query';
import { Picker } from '@/ui/picker';
import { Text } from '@/ui/text';
import type { FormProps, RecordForm } from '../records/form/use-record-form';

function useSeasons({ kind, input: { date }, edited }: RecordForm): Seasons | undefined {
  return useFarmQuery(
    ['seasons', kind, date, edited?.id],
    (device, farmId) => seasonsForForm(device, farmId, { kind, date, id: edited?.id }),
    { enabled: isDay(date), keepPrevious: true },
  ).data;
}

function describeMated({ records, begunOn }: Season, format: Format): string {
  const milli = sumOf(records, ({ kind, quantityMilli }) =>
    kind === 'mating' ? quantityMilli : 0,
  );
  return `${milli ? `${format.quantity(milli)} mated` : 'Bought pregnant'} from ${format.day(begunOn)}`;
}

/** A mating's season follows from its date. */
export function MatingSeason({ form }: FormProps): ReactElement | null {
  const seasons = useSeasons(form);
  if (!seasons || !form.stockType || !isDay(form.input.date)) return null;
  const season = seasons.of(form.input);
  return (
    <Text variant="detail">
      {season
        ? `Adds to this season’s ${describeMated(season, form.format)}. Leave out any that are being mated again.`
        : `Begins the ${form.format.month(form.input.date)} season.`}
    </Text>
  );
}

export function SeasonField({ form }: FormProps): ReactElement | null {
  const { kind, input, format } = form;
  const seasons = useSeasons(form);
  if (!seasons || !form.stockType) return null;
  const options = seasons.ofSpecies(input).map((season) => ({
    value: season.begunOn,
    label: `${format.month(season.begunOn)} mating`,
    detail: describeMated(season, format),
  }));
  if (options.length === 0) {
    const needsMating = kind === 'scanning' || kind === 'weaning';
    return needsMating ? (
      <Text variant="detail">
        Record their mating too, and the Breeding report gives the percentages.
      </Text>
    ) : null;
  }
  return (
    <Picker
      label="Season"
      placeholder="None"
      options={options}
      value={seasons.of(input)?.begunOn}
      onChange={(day) =>
        form.set({ seasonOf: day === seasons.usualFor(input)?.begunOn ? '' : day })
      }
    />
  );
}
