import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { describeQuantity } from '@stockbook/domain/records/describe';
import type { Format } from '@stockbook/domain/values/format';
import sharp from 'sharp';

const LINE_HEIGHT = 54;

function line(row: number, left: string, right: string, weight = 'normal'): string {
  const y = 300 + row * LINE_HEIGHT;
  return `<g font-weight="${weight}"><text x="130" y="${y}">${left}</text>
    <text x="770" y="${y}" text-anchor="end">${right}</text></g>`;
}

function rule(row: number): string {
  return `<path d="M130 ${290 + row * LINE_HEIGHT}h640" stroke="#555" stroke-dasharray="8 6"/>`;
}

/** A trade's docket, drawn as if photographed on the seat of the ute. */
export function drawDocket(
  record: StockRecord,
  setup: Setup,
  format: Format,
): Promise<Uint8Array<ArrayBuffer>> {
  const { grossCents, fees, netCents } = tradeAmounts(record);
  const money = (cents: number): string => format.money(cents, setup.farm.currency);
  const quantity = describeQuantity(
    record.quantityMilli,
    setup.stockType(record.stockTypeId),
    format,
  );
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1080">
    <rect width="900" height="1080" fill="#5b4c3b"/>
    <g transform="rotate(-2 450 540)" font-family="monospace" font-size="30" fill="#26262b">
      <rect x="92" y="74" width="740" height="950" fill="#3d3327"/>
      <rect x="80" y="60" width="740" height="950" fill="#f6f2e4"/>
      <path d="M80 540h740" stroke="#e2dcc8" stroke-width="4"/>
      <text x="450" y="170" text-anchor="middle" font-family="serif" font-size="54"
        font-weight="bold">${setup.contact(record.contactId)?.name ?? ''}</text>
      <text x="450" y="220" text-anchor="middle">ACCOUNT SALE</text>
      ${line(0, record.reference ?? '', format.day(record.date))}
      ${line(1, 'Vendor', setup.farm.name)}
      ${rule(2)}
      ${line(3, `${setup.stockTypeName(record.stockTypeId)}, ${quantity}`, money(grossCents))}
      ${fees.map(({ label, cents }, at) => line(4 + at, label, money(-cents))).join('')}
      ${rule(9)}
      ${line(10, 'NET PROCEEDS', money(netCents), 'bold')}
    </g>
  </svg>`;
  return sharp(Buffer.from(picture))
    .jpeg()
    .toBuffer()
    .then((jpeg) => new Uint8Array(jpeg));
}
