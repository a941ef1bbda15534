import { describeLine } from '@stockbook/domain/dockets/describe-line';
import type { Lines } from '@stockbook/domain/dockets/docket';
import type { Setup } from '@stockbook/domain/model/setup';
import { footOf } from '@stockbook/domain/pricing/foot';
import type { Format } from '@stockbook/domain/values/format';
import sharp from 'sharp';

const LINE_HEIGHT = 50;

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
  lines: Lines,
  setup: Setup,
  format: Format,
): Promise<Uint8Array<ArrayBuffer>> {
  const [record] = lines;
  const { steps, total } = footOf(lines, setup, format);
  const rows = [
    ...lines
      .map((each) => describeLine(each, setup, format))
      .map(({ title, amount }) => [title, amount]),
    ...steps.map(({ label, value }) => [label, value]),
  ];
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
      ${rows.map(([left = '', right = ''], at) => line(3 + at, left, right)).join('')}
      ${rule(11)}
      ${line(12, 'NET PROCEEDS', total.value ?? '', 'bold')}
    </g>
  </svg>`;
  return sharp(Buffer.from(picture))
    .jpeg()
    .toBuffer()
    .then((jpeg) => new Uint8Array(jpeg));
}
