import { ledgerSource } from '@stockbook/device/ledger/source';
import { type AccountOfSpecies, tradingAccount } from '@stockbook/domain/reports/trading-account';
import { showRange } from '@stockbook/domain/reports/view/show-value';
import { NO_VALUE } from '@stockbook/domain/reports/view/stock-value-view';
import { averageCost, headOn } from '@stockbook/domain/value/average-cost';
import type { Day } from '@stockbook/domain/values/day';
import { E4 } from '@stockbook/domain/values/decimal';
import { readTyped } from '@stockbook/domain/values/typed-number';
import { financialYearOf } from '@stockbook/domain/year-end/financial-year';
import { type ReactElement, useState } from 'react';
import { useFarm } from '@/services/farm';
import { useFarmQuery } from '@/services/farm-query';
import { Button } from '@/ui/button';
import { ListItem } from '@/ui/list-item';
import { NumberField } from '@/ui/number-field';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { SheetLine } from './sheet-line';

const NONE_HELD: AccountOfSpecies = {
  species: '',
  name: '',
  types: [],
  cents: { opening: 0, purchases: 0 },
  fees: [],
  unpriced: { sale: 0, purchase: 0 },
};

interface AverageCostProps {
  species: { key: string; name: string };
  date: Day;
  onUse: (valueE4: number) => void;
  onClose: () => void;
}

/** Over the financial year so far, as at that date. */
export function AverageCostSheet({
  species,
  date,
  onUse,
  onClose,
}: AverageCostProps): ReactElement {
  const { setup, format } = useFarm();
  const { currency } = setup.farm;
  const [rate, setRate] = useState('');
  const range = { from: financialYearOf(date, setup.farm).from, to: date };
  const query = useFarmQuery(['average-cost', species.key, range], async (device, farmId) => {
    const account = await tradingAccount(ledgerSource(device, farmId), range, setup);
    return account.species.find((each) => each.species === species.key) ?? NONE_HELD;
  });
  const { valueE4, lacking } = query.data
    ? averageCost(query.data, readTyped(rate, E4, format))
    : {};
  const money = (cents: number | undefined): string =>
    cents === undefined ? NO_VALUE : format.money(cents, currency);
  const footer = (
    <>
      {lacking ? <Text colour="muted">{lacking}</Text> : null}
      {valueE4 !== undefined && (
        <Button
          label={`Use ${format.rate(valueE4, currency)} a head`}
          onPress={() => onUse(valueE4)}
        />
      )}
    </>
  );
  return (
    <Sheet title={`${species.name} at average cost`} onClose={onClose} footer={footer}>
      <Loaded query={query}>
        {(account) => {
          const head = (line: Parameters<typeof headOn>[0]): string =>
            `${format.count(headOn(line, account))} head`;
          return (
            <Section note={`Their cost shared over their head, ${showRange(format, range)}.`}>
              <ListItem
                title="Opening stock"
                detail={head('opening')}
                figure={money(account.cents.opening)}
              />
              <ListItem
                title="Bought"
                detail={head('purchased')}
                figure={money(account.cents.purchases)}
              />
              {headOn('born', account) > 0 && (
                <SheetLine title="Born" detail={head('born')}>
                  <NumberField
                    label="Cost of each one born"
                    hideLabel
                    prefix={format.currencySign(currency)}
                    unit="each"
                    value={rate}
                    onChange={setRate}
                  />
                </SheetLine>
              )}
            </Section>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
