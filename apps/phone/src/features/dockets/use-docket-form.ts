import { type Lines, termsOf } from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import type { Format } from '@stockbook/domain/values/format';
import { useState } from 'react';
import { useDevice } from '@/services/device';
import { useFarm } from '@/services/farm';
import { type Reading, readValues } from '../records/form/read-values';
import {
  type FeeValues,
  feeValues,
  type RecordValues,
  valuesOf,
} from '../records/form/record-values';
import { type RecordForm, useRecordForm } from '../records/form/use-record-form';
import {
  type LineValues,
  lineValuesOf,
  removeLine,
  splitLine,
  type Typing,
  withRests,
} from './line-values';

/** With the docket's terms in its `input`. */
export type ReadLine = LineValues & Reading;

export interface DocketForm {
  /** A record's form, of which only the docket's terms are used. Its fees are the docket's. */
  terms: RecordForm;
  lines: ReadLine[];
  opened: readonly StockRecord[];
  /** The line that was last added. */
  addedId: string | undefined;
  change: (id: string, values: RecordValues) => void;
  /** Gives the new line's id. */
  split: (from: LineValues) => string;
  join: (other: Lines) => void;
  remove: (line: LineValues) => void;
}

function startTerms([first, second]: Lines, setup: Setup, format: Format): RecordValues {
  // A trade with no price has no figures to keep, so it takes the farm's tax as that is now.
  const taxRateE4 = first.priceMode ? first.taxRateE4 : (first.taxRateE4 ?? setup.farm.taxRateE4);
  return valuesOf(
    { ...first, taxRateE4, fees: second ? first.docketFees : first.fees },
    setup,
    format,
  );
}

function startLines(stored: Lines, setup: Setup, format: Format): LineValues[] {
  const lines = stored.length > 1 ? stored : [{ ...stored[0], fees: undefined }];
  return lines.map((line) => lineValuesOf(line, setup, format));
}

export function useDocketForm(stored: Lines): DocketForm {
  const { format, newId } = useDevice();
  const { setup } = useFarm();
  const [first] = stored;
  const terms = useRecordForm(first.kind, startTerms(stored, setup, format), {
    edited: first,
    placeSettled: true,
  });
  const [typing, setTyping] = useState<Typing>(() => ({
    opened: stored,
    lines: startLines(stored, setup, format),
  }));
  const [addedId, setAddedId] = useState<string>();

  const { fees: docketFees, reference } = terms.input;
  const docketName =
    first.docketName === first.reference ? first.docketName && reference : first.docketName;
  const shared = termsOf({ ...terms.input, docketFees, docketName });
  const lines = withRests(typing, format).map((line) => {
    const { input, problems } = readValues(line.values, { ...terms, edited: line.stored });
    return { ...line, input: { ...input, ...shared }, problems };
  });

  return {
    terms,
    lines,
    opened: typing.opened,
    addedId,
    change: (id, values) =>
      setTyping((now) => ({
        ...now,
        lines: withRests(now, format).map((line) =>
          line.id === id
            ? {
                ...line,
                values,
                takesRest: line.takesRest && values.quantity === line.values.quantity,
              }
            : line,
        ),
      })),
    split(from) {
      const id = newId();
      setTyping({ ...typing, lines: splitLine(typing, from, id, format) });
      setAddedId(id);
      return id;
    },
    join(other) {
      const { fees, contactId, reference } = terms.values;
      // A rate that the docket charges already would otherwise be charged twice.
      const isNew = (fee: FeeValues): boolean =>
        fee.basis === 'amount' || !fees.some((own) => JSON.stringify(own) === JSON.stringify(fee));
      const joined = other
        .map((line) => lineValuesOf(line, setup, format))
        .map((line) => ({
          ...line,
          values: { ...line.values, fees: line.values.fees.filter(isNew) },
        }));
      terms.set({
        contactId: contactId || other[0].contactId,
        reference: reference || other[0].reference,
        fees: [
          ...fees,
          ...(other[0].docketFees ?? []).map((fee) => feeValues(fee, format)).filter(isNew),
        ],
      });
      const opened = typing.opened.filter(({ id }) => !other.some((line) => line.id === id));
      setTyping({ opened: [...opened, ...other], lines: [...typing.lines, ...joined] });
    },
    remove: (line) => setTyping({ ...typing, lines: removeLine(withRests(typing, format), line) }),
  };
}
