import type { StockRecord } from '@stockbook/domain/model/record';
import { footOf, ratesOf } from '@stockbook/domain/pricing/foot';
import { tradeStanding } from '@stockbook/domain/records/facts';
import { xeroDifference } from '@stockbook/domain/records/xero-copy';
import type { ReactElement } from 'react';
import { format } from '../api/locale';
import { useSetup } from '../farms/farm-context';
import { Facts } from '../ui/facts';
import { Badge, Banner } from '../ui/states';

export function TradeDetails({ record }: { record: StockRecord }): ReactElement {
  const setup = useSetup();
  const { steps, total } = footOf([record], setup, format);
  const { status, label } = tradeStanding(record);
  const differs = xeroDifference(record);
  return (
    <>
      <div className="badges">
        {!record.deletedAt && <Badge status={status}>{label}</Badge>}
        {record.xeroStatus === 'sent' && <Badge status="good">In Xero</Badge>}
        {record.xeroStatus === 'pending' && <Badge status="neutral">Waiting for Xero</Badge>}
        {differs && (
          <Badge status="attention">
            Xero has {format.money(differs.xeroNetCents, setup.farm.currency)}
          </Badge>
        )}
      </div>
      {record.xeroStatus === 'failed' && (
        <Banner status="error">
          <strong>Not sent to Xero.</strong> {record.xeroError}
        </Banner>
      )}
      {(record.priceMode ?? record.fees) && (
        <div className="docket">
          <Facts className="amounts" facts={[...steps, total]} />
          <Facts className="rates" facts={ratesOf(record, setup, format)} />
        </div>
      )}
    </>
  );
}
