import { describeLine } from '@stockbook/domain/dockets/describe-line';
import { MOST_LINES } from '@stockbook/domain/model/record-fields/docket';
import { priceFigures } from '@stockbook/domain/pricing/price';
import { singleUnit } from '@stockbook/domain/records/describe';
import { Children, type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { FieldButton, FieldError } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { NumberField } from '@/ui/number-field';
import type { Option } from '@/ui/option';
import { Picker } from '@/ui/picker';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { TARGET, themedStyles } from '@/ui/theme';
import { OTHER_WEIGHT } from '../records/fields/weight-fields';
import { carryPrice, priceShown } from '../records/form/carry-price';
import { PRICE_OF_MODE, type RecordValues } from '../records/form/record-values';
import type { RecordForm } from '../records/form/use-record-form';
import { LineButtons } from './line-buttons';
import { LineFields, type LinesProps } from './line-fields';
import { isRemovable } from './line-values';
import type { ReadLine } from './use-docket-form';

type Pricing = Option &
  Pick<RecordValues, 'priceMode'> &
  Partial<Pick<RecordValues, 'weightBasis'>>;

function pricings({ values }: ReadLine, { kind, setup }: RecordForm): Pricing[] {
  const unit = `${values.pricedPer === 'hundred' ? '100 ' : ''}${setup.farm.weightUnit}`;
  const bases = kind === 'sale' ? (['live', 'carcass'] as const) : [values.weightBasis];
  return [
    {
      value: 'perHead',
      label: singleUnit(setup.stockType(values.stockTypeId)),
      priceMode: 'perHead',
    },
    ...bases.map((weightBasis): Pricing => ({
      value: weightBasis,
      label: `${unit} ${weightBasis}`,
      priceMode: 'perKg',
      weightBasis,
    })),
    { value: 'total', label: 'the lot', priceMode: 'total' },
  ];
}

const HEADINGS = ['Stock', 'Grade', 'Head', 'Price per', 'Weight', 'Price', 'Amount'];
const SHARES = [13, 7, 8, 17, 10, 10, 12];

function Cells({
  children,
  last,
}: PropsWithChildren<{ last?: ReactElement | false }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      {Children.map(children, (cell, at) => (
        <View style={{ flex: SHARES[at] }}>{cell}</View>
      ))}
      <View style={styles.last}>{last}</View>
    </View>
  );
}

function Row({
  docket,
  line,
  problems,
  onOpen,
}: LinesProps & { line: ReadLine; onOpen: () => void }): ReactElement {
  const { terms, lines } = docket;
  const { setup, format } = terms;
  const { values, input } = line;
  const at = lines.indexOf(line);
  const named = (heading: string): string => `${heading}, line ${at + 1}`;
  const set = (changes: Partial<RecordValues>): void =>
    docket.change(line.id, { ...values, ...changes });
  const cell = (
    heading: string,
  ): Pick<TextFieldProps, 'label' | 'hideLabel' | 'selectTextOnFocus'> => ({
    label: named(heading),
    hideLabel: true,
    selectTextOnFocus: true,
  });
  const price = PRICE_OF_MODE[values.priceMode];
  const weight = values.weightBasis === 'carcass' ? 'carcassWeight' : 'totalWeight';
  const workedWeight = priceFigures(input)[weight];
  const options = pricings(line, terms);
  const choose = (chosen: string): void => {
    const { priceMode, weightBasis = values.weightBasis } =
      options.find(({ value }) => value === chosen) ?? values;
    set({ ...carryPrice(values, priceMode, terms), weightBasis });
  };
  const own = problems.filter((problem) => problem.line === at);

  return (
    <>
      <Cells
        last={
          isRemovable(lines, line) && (
            <IconButton label={named('Remove')} icon="close" onPress={() => docket.remove(line)} />
          )
        }
      >
        <FieldButton
          label={named('Stock')}
          shown={setup.stockTypeName(values.stockTypeId)}
          icon="dots-horizontal"
          empty={false}
          invalid={own.length > 0}
          onPress={onOpen}
        />
        <TextField
          {...cell('Grade')}
          autoFocus={line.id === (docket.addedId ?? lines[0]?.id)}
          value={values.grade}
          onChange={(grade) => set({ grade })}
        />
        <NumberField
          {...cell('Head')}
          value={values.quantity}
          onChange={(quantity) => set({ quantity })}
        />
        <Picker
          hideLabel
          label={named('Price per')}
          options={options}
          value={price === 'pricePerWeight' ? values.weightBasis : values.priceMode}
          onChange={choose}
        />
        <NumberField
          {...cell('Weight')}
          placeholder={workedWeight ? format.weight(workedWeight, '') : undefined}
          value={values[weight]}
          onChange={(text) => set({ [weight]: text, [OTHER_WEIGHT[weight]]: '' })}
        />
        <NumberField
          {...cell('Price')}
          value={values.priceTypedAs ? priceShown(values, input, format) : values[price]}
          onChange={(text) => set({ [price]: text, priceTypedAs: '' })}
          submitBehavior="submit"
          onSubmitEditing={() =>
            at === lines.length - 1 && lines.length < MOST_LINES && docket.split(line)
          }
        />
        <Text variant="label" align="right">
          {describeLine(input, setup, format).amount ?? '–'}
        </Text>
      </Cells>
      <FieldError error={own.map(({ message }) => message).join(' ')} />
    </>
  );
}

/** At a desk, every line is in view. Tab goes along a line, and Enter in the last price adds another. */
export function LineGrid({ docket, problems }: LinesProps): ReactElement {
  const styles = useStyles();
  const { lines } = docket;
  const [openId, setOpenId] = useState<string>();
  const open = lines.find(({ id }) => id === openId);
  const last = lines.at(-1);
  const { setup, inUnits } = docket.terms;
  const worded: Partial<Record<string, string>> = {
    Weight: `Total ${setup.farm.weightUnit}`,
    Head: inUnits ? 'Quantity' : undefined,
  };
  const close = (): void => setOpenId(undefined);
  return (
    <>
      <View role="group" aria-label="Lines" style={styles.grid}>
        <Cells>
          {HEADINGS.map((heading) => (
            <Text
              key={heading}
              variant="small"
              colour="muted"
              align={heading === 'Amount' ? 'right' : 'left'}
            >
              {worded[heading] ?? heading}
            </Text>
          ))}
        </Cells>
        {lines.map((line) => (
          <Row key={line.id} {...{ docket, line, problems }} onOpen={() => setOpenId(line.id)} />
        ))}
        <Text variant="detail">Press Enter in the last price for another line.</Text>
      </View>
      <LineButtons docket={docket} onAdd={() => last && docket.split(last)} />
      {open && (
        <Sheet
          padded
          title={`Line ${lines.indexOf(open) + 1}`}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <LineFields {...{ docket, problems }} line={open} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(() => ({
  grid: { gap: 8 },
  cells: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  last: { width: TARGET },
}));
