import { ANIMAL_SORTS } from '@stockbook/domain/animals/list';
import { animalChoices } from '@stockbook/domain/animals/list-choices';
import { mobsOf } from '@stockbook/domain/ledger/mobs';
import { ANIMALS_PER_PAGE, viewAnimals } from '@stockbook/protocol/animals';
import { viewStock } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useRead } from '../api/client';
import { format, today } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { type Params, searchOf } from '../shell/paths';
import { useAddress } from '../shell/use-address';
import { SearchField, Select } from '../ui/controls';
import { Page, PrintButton } from '../ui/page';
import { Empty, Loaded } from '../ui/states';
import { AnimalsTable } from './animals-table';

const WITHHELD = {
  name: 'withheld',
  label: 'Withholding',
  options: [{ value: 'true', label: 'Withheld' }],
};

/** In the address, where leaving the status out means those on hand. */
const ANY_STATUS = 'any';
const anyOf = (filter: string): string => (filter === 'status' ? ANY_STATUS : '');

function Pages({ offset, total }: { offset: number; total: number }): ReactElement {
  const [address] = useAddress();
  const end = Math.min(total, offset + ANIMALS_PER_PAGE);
  const from = (at: number): string =>
    `.${searchOf({ ...address, offset: at > 0 ? String(at) : undefined })}`;
  return (
    <nav className="pager" aria-label="Pages">
      <p role="status">
        {total > ANIMALS_PER_PAGE && `${format.count(offset + 1)} to ${format.count(end)} of `}
        {format.counted(total, 'animal')}
      </p>
      {offset > 0 && (
        <Link className="button" to={from(offset - ANIMALS_PER_PAGE)}>
          Previous
        </Link>
      )}
      {end < total && (
        <Link className="button" to={from(end)}>
          Next
        </Link>
      )}
    </nav>
  );
}

export function AnimalsPage(): ReactElement {
  const setup = useSetup();
  const params = { farmId: setup.farm.id };
  const [address, changeAddress] = useAddress();
  const change = (changed: Params): void => changeAddress({ ...changed, offset: undefined });
  const stock = useRead(viewStock, { params, query: { day: today() } });
  const mobs = mobsOf(stock.data?.stockTypes.flatMap(({ locations }) => locations) ?? []);
  const { search } = address;
  // A tag is looked for among those that have gone too.
  const asked: Params = { status: search ? ANY_STATUS : 'onHand', ...address };
  const choices = [...animalChoices(setup, mobs), WITHHELD].map((choice) => ({
    ...choice,
    chosen: choice.options.find(({ value }) => value === asked[choice.name]),
  }));
  const sort = ANIMAL_SORTS.find((name) => name === address.sort) ?? 'tag';
  const order = address.order === 'desc' ? 'desc' : 'asc';
  const offset = Math.max(0, parseInt(address.offset ?? '', 10) || 0);
  const page = useRead(viewAnimals, {
    params,
    query: {
      ...Object.fromEntries(choices.map(({ name, chosen }) => [name, chosen?.value])),
      ...{
        day: today(),
        search,
        sort,
        descending: order === 'desc' ? ('true' as const) : undefined,
        offset: String(offset),
      },
    },
  });
  const words = [
    setup.farm.name,
    ...choices.map(({ chosen }) => chosen?.label),
    search && `“${search}”`,
  ];

  return (
    <Page title="Animals" subtitle={words.filter(Boolean).join(' · ')} actions={<PrintButton />}>
      <search className="filters">
        <div className="tools">
          <SearchField
            label="Any part of a tag"
            value={search}
            onChange={(text) => change({ search: text })}
          />
        </div>
        <div className="tools">
          {choices.map(({ name, label, options, chosen }) => (
            <Select
              key={name}
              label={label}
              options={[{ value: anyOf(name), label: 'Any' }, ...options]}
              value={chosen?.value ?? anyOf(name)}
              onChange={(value) => change({ [name]: value })}
            />
          ))}
        </div>
      </search>
      <Loaded query={page}>
        {({ animals, total }) =>
          animals.length === 0 ? (
            <Empty
              title="No animals match"
              advice="Tags that are read in the app show here after its next backup."
            >
              <Link className="button" to={`.${searchOf({ status: ANY_STATUS })}`}>
                Show all animals
              </Link>
            </Empty>
          ) : (
            <>
              <AnimalsTable {...{ animals, sort, order }} onSort={change} />
              <Pages offset={offset} total={total} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
