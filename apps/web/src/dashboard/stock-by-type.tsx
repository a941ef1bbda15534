import type { StockOnHand } from '@stockbook/domain/ledger/stock-on-hand';
import { unitOf } from '@stockbook/domain/model/stock-type';
import { groupStock, needsHeadings } from '@stockbook/domain/species/stock-groups';
import { Fragment, type ReactElement } from 'react';
import { Link } from 'react-router';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { farmPath, recordsPath } from '../shell/paths';
import { AgeBar, AgeKey } from '../stock/age-bar';
import { SpeciesRow } from '../stock/species-row';
import { Section } from '../ui/page';
import { Header, Table } from '../ui/table';

export function StockByType({ stock }: { stock: StockOnHand }): ReactElement {
  const setup = useSetup();
  const { id: farmId, weightUnit } = setup.farm;
  const livestock = stock.stockTypes
    .filter(({ ageBands }) => ageBands)
    .sort((a, b) => b.quantityMilli - a.quantityMilli);
  const others = stock.stockTypes.filter(({ ageBands }) => !ageBands);
  const groups = groupStock([...livestock, ...others], setup);
  const mostMilli = livestock[0]?.quantityMilli ?? 1;
  return (
    <Section
      title="Stock by type"
      actions={<Link to={farmPath(farmId, 'stock', { by: 'location' })}>By location</Link>}
    >
      {stock.stockTypes.length === 0 ? (
        <p className="nothing">No stock on hand today.</p>
      ) : (
        <Table label="Stock by type">
          <thead>
            <tr>
              <Header>Stock type</Header>
              <Header className="from-small">Head by age</Header>
              <Header className="figure">Average</Header>
              <Header className="figure">On hand</Header>
              <Header className="unit">
                <span className="unseen">Unit</span>
              </Header>
            </tr>
          </thead>
          <tbody>
            {groups.map((group) => (
              <Fragment key={group.key}>
                {needsHeadings(groups) && <SpeciesRow group={group} columns={5} />}
                {group.items.map(({ stockTypeId, quantityMilli, ageBands, averageWeight }) => (
                  <tr key={stockTypeId}>
                    <th scope="row">
                      <Link className="row-link" to={recordsPath(farmId, { stockTypeId })}>
                        {setup.stockTypeName(stockTypeId)}
                      </Link>
                    </th>
                    <td className="bar long from-small">
                      {ageBands && <AgeBar bands={ageBands} share={quantityMilli / mostMilli} />}
                    </td>
                    <td className="figure muted">
                      {averageWeight && format.weight(averageWeight.weight, weightUnit)}
                    </td>
                    <td className="figure lead">{format.quantity(quantityMilli)}</td>
                    <td className="unit">{unitOf(setup.stockType(stockTypeId))}</td>
                  </tr>
                ))}
              </Fragment>
            ))}
          </tbody>
        </Table>
      )}
      {livestock.length > 0 && (
        <div className="from-small">
          <AgeKey />
        </div>
      )}
    </Section>
  );
}
