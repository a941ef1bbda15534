import { describeLine } from '@stockbook/domain/dockets/describe-line';
import { paymentStanding } from '@stockbook/domain/dockets/payment';
import type { StockRecord } from '@stockbook/domain/model/record';
import { footOf, ratesOf } from '@stockbook/domain/pricing/foot';
import { tradeStanding } from '@stockbook/domain/records/facts';
import { xeroMismatch } from '@stockbook/domain/xero/mismatch';
import type { Checked } from '@stockbook/protocol/route';
import { NOT_WHOLE } from '@stockbook/protocol/sync/docket';
import type { viewRecord } from '@stockbook/protocol/view';
import type { ReactElement } from 'react';
import { NavLink, useLocation } from 'react-router';
import { format, today } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { Facts } from '../ui/facts';
import { Badge, Banner } from '../ui/states';

function DocketLines({ lines }: { lines: StockRecord[] }): ReactElement {
  const setup = useSetup();
  const here = useLocation();
  return (
    <ol className="docket-lines" aria-label="The docket’s lines">
      {lines.map((line) => {
        const { title, detail, amount = 'No price yet' } = describeLine(line, setup, format);
        return (
          <li key={line.id}>
            <NavLink
              preventScrollReset
              to={`../${line.id}${here.search}`}
              state={here.state as unknown}
            >
              {title}
            </NavLink>
            <span className="figure">{amount}</span>
            <span className="muted">{detail}</span>
          </li>
        );
      })}
    </ol>
  );
}

export function TradeDetails({
  record,
  docket,
}: Pick<Checked<typeof viewRecord, 'reply'>, 'record' | 'docket'>): ReactElement {
  const setup = useSetup();
  const { lines, state } = docket ?? { lines: [record], state: 'whole' };
  const payment = paymentStanding(lines, today(), format);
  const { steps, total } = footOf(lines, setup, format);
  const { status, label } = tradeStanding(record);
  const [first = record] = lines;
  const mismatch =
    state === 'whole' && xeroMismatch(first, first.deletedAt ? [] : lines, { setup, format });
  return (
    <>
      <div className="badges">
        {!record.deletedAt && <Badge status={status}>{label}</Badge>}
        {payment && <Badge status={payment.status}>{payment.label}</Badge>}
        {first.xeroStatus === 'sent' && !mismatch && <Badge status="good">In Xero</Badge>}
        {first.xeroStatus === 'pending' && <Badge status="neutral">Waiting for Xero</Badge>}
      </div>
      {first.xeroStatus === 'failed' && (
        <Banner status="error">
          <strong>Not sent to Xero.</strong> {first.xeroError}
        </Banner>
      )}
      {mismatch && (
        <Banner status="attention">
          <strong>{mismatch.title}.</strong> {mismatch.message}
        </Banner>
      )}
      {state !== 'whole' && <Banner status="attention">{NOT_WHOLE[state]}</Banner>}
      {docket && <DocketLines lines={lines} />}
      {state === 'whole' && lines.some((line) => line.priceMode ?? line.fees) && (
        <div className="docket">
          <Facts className="amounts" facts={[...steps, total]} />
          {!docket && <Facts className="rates" facts={ratesOf(record, setup, format)} />}
        </div>
      )}
    </>
  );
}
