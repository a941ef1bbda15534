import type { Balance } from '@stockbook/domain/ledger/balance';
import { IMPLICIT_PLACE } from '@stockbook/domain/model/location';
import type { Row } from '@stockbook/domain/model/row';
import type { Setup } from '@stockbook/domain/model/setup';
import { isLivestock, type StockType } from '@stockbook/domain/model/stock-type';
import { describeQuantity } from '@stockbook/domain/records/describe';
import { NONE } from '@stockbook/domain/records/filter';
import { groupStock } from '@stockbook/domain/species/stock-groups';
import { sumOfQuantities } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { groupBy } from '@stockbook/domain/values/group-by';
import type { Option } from '@/ui/option';

export interface Stocked {
  setup: Setup;
  format: Format;
  balances: readonly Balance[] | undefined;
}

const MOST_NAMED = 3;

/** One phone can delete a row while another puts stock in it, and that stock must stay in reach. */
const deletedAmong = <Named extends Row>(rows: (Named | undefined)[]): Named[] =>
  rows.filter((row): row is Named => row?.deletedAt !== undefined);

/** By species, each with what is on hand. An archived type is offered while it has stock. */
export function stockTypeOptions(
  { setup, format, balances = [] }: Stocked,
  chosenId: string,
  suits: (stockType: StockType) => boolean,
): Option[] {
  const byType = groupBy(balances, (held) => held.stockTypeId);
  const chosen = setup.stockType(chosenId);
  const stranded = deletedAmong([...byType.keys()].map((id) => setup.stockType(id)));
  const offered = [...setup.stockTypes, ...stranded].filter(
    (each) => suits(each) && (!each.archived || byType.has(each.id)),
  );
  const all = [...new Set(chosen ? [...offered, chosen] : offered)];
  const groups = groupStock(
    all.map((stockType) => ({ stockType, stockTypeId: stockType.id })),
    setup,
  );
  return groups.flatMap(({ name, own, items }) =>
    items.map(({ stockType }) => {
      const held = byType.get(stockType.id);
      const figure = held && describeQuantity(sumOfQuantities(held), stockType, format);
      return { value: stockType.id, label: stockType.name, figure, detail: own ? undefined : name };
    }),
  );
}

interface LocationChoice {
  chosenId: string;
  /** Whose quantity each location shows. Without one, it shows all its livestock. */
  stockType?: StockType;
  /** Lists the places that hold that stock before the rest. */
  heldFirst?: boolean;
}

/** Each location with the stock concerned as its figure, and whatever else is there beneath. */
export function locationOptions(
  { setup, format, balances = [] }: Stocked,
  { chosenId, stockType, heldFirst }: LocationChoice,
): Option[] {
  const byLocation = groupBy(balances, (held) => held.locationId ?? NONE);
  const concerns = ({ stockTypeId }: Balance): boolean =>
    stockType ? stockTypeId === stockType.id : isLivestock(setup.stockType(stockTypeId));
  // The implicit place drops out of use once the farm has places of its own.
  const implicit = {
    id: NONE,
    name: IMPLICIT_PLACE,
    archived: setup.locations.some((each) => !each.archived),
  };

  const stranded = deletedAmong([...byLocation.keys()].map((id) => setup.location(id)));
  const options = [...setup.locations, ...stranded, implicit]
    .filter(({ id, archived }) => !archived || byLocation.has(id) || id === chosenId)
    .map(({ id, name }) => {
      const here = byLocation.get(id) ?? [];
      const milli = sumOfQuantities(here.filter(concerns));
      const others = here.filter((held) => held.stockTypeId !== stockType?.id);
      const named = others
        .slice(0, MOST_NAMED)
        .map((held) => setup.stockTypeName(held.stockTypeId));
      const detail = named.join(', ') + (others.length > MOST_NAMED ? ' and more' : '');
      return {
        value: id,
        label: name,
        figure: milli ? describeQuantity(milli, stockType, format) : undefined,
        detail: detail && `${stockType && milli ? 'With' : 'Has'} ${detail}`,
      };
    });
  return heldFirst ? options.sort((a, b) => Number(!a.figure) - Number(!b.figure)) : options;
}
