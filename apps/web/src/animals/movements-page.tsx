import { countListed } from '@stockbook/domain/animals/readings';
import { movementFacts } from '@stockbook/domain/animals/words';
import type { StockRecord } from '@stockbook/domain/model/record';
import { recordTitle } from '@stockbook/domain/records/describe';
import { viewToReport } from '@stockbook/protocol/animals';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useRead } from '../api/client';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { farmPath } from '../shell/paths';
import { Page, PrintButton } from '../ui/page';
import { Badge, Empty, Loaded } from '../ui/states';
import { Header, Table } from '../ui/table';
import { MovementFiles } from './movement-files';

function MovementRow({ record }: { record: StockRecord }): ReactElement {
  const setup = useSetup();
  return (
    <tr>
      <td className="whole">{format.day(record.date)}</td>
      <th scope="row">
        <Link to={farmPath(setup.farm.id, `records/${record.id}`)}>
          {recordTitle(record, setup, format)}
        </Link>
      </th>
      <td className="figure">{format.count(countListed(record))}</td>
      {movementFacts(record, setup).map(({ label, value }) => (
        <td key={label} className="whole">
          {value ?? <Badge status="attention">Missing</Badge>}
        </td>
      ))}
      <td>
        <MovementFiles record={record} />
      </td>
    </tr>
  );
}

export function MovementsPage(): ReactElement {
  const setup = useSetup();
  const query = useRead(viewToReport, { params: { farmId: setup.farm.id } });
  return (
    <Page
      title="Movements"
      subtitle={`${setup.farm.name} · Still to report`}
      actions={<PrintButton />}
    >
      <Loaded query={query}>
        {(records) =>
          records[0] ? (
            <>
              <Table label="Movements">
                <thead>
                  <tr>
                    <Header>Date</Header>
                    <Header>Movement</Header>
                    <Header className="figure">Tags</Header>
                    {movementFacts(records[0], setup).map(({ label }) => (
                      <th key={label} scope="col">
                        {label}
                      </th>
                    ))}
                    <Header>Files</Header>
                  </tr>
                </thead>
                <tbody>
                  {records.map((record) => (
                    <MovementRow key={record.id} record={record} />
                  ))}
                </tbody>
              </Table>
              <p className="notes">
                Upload a file to your register, then tick the movement off in the app. An animal
                with no electronic tag is in neither file.
              </p>
            </>
          ) : (
            <Empty
              title="Nothing to report"
              advice="When tagged animals come or go, the movement waits here until it is ticked off in the app."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
