import { readFarm } from '@stockbook/device/device';
import { unreconcileRecord } from '@stockbook/device/records/save-record';
import { expect, test } from 'vitest';
import { takeStep } from '../../dev/xero/bookkeeper';
import { useXeroRig } from './rig';

const rig = useXeroRig();

const each = (price) => ({ priceMode: 'perHead', pricePerHeadE4: price * 10_000 });
const fee = (label, basis, value, more) => ({ label, basis, valueE4: value * 10_000, ...more });
const linesOf = ({ LineItems }) =>
  LineItems.map((line) =>
    [line.Description, line.LineAmount, line.TaxAmount, line.TaxType, line.AccountCode].join(' | '),
  );

const ACCOUNT_SALE = [
  [
    [250, { ...each(118.5), grade: 'Tops' }],
    [200, each(104)],
  ],
  {
    taxRateE4: 150_000,
    docketFees: [
      fee('Commission', 'percent', 5.5),
      fee('Freight', 'amount', 960),
      fee('Levy', 'perHead', 0.75),
    ],
  },
];

test('a docket is one invoice at its payable, and a fee’s name can have its own account', async () => {
  const farm = await rig.connectedFarm({ feeAccounts: [{ name: 'freight', account: '425' }] });
  await farm.docket('sale', ...ACCOUNT_SALE);
  await rig.sync(farm);
  expect(rig.books.invoices).toMatchObject([
    { Type: 'ACCREC', TotalTax: 6953.11, Total: 53_307.23 },
  ]);
  expect(linesOf(rig.books.invoices[0])).toEqual([
    '250 Ewes, Tops | 29625 | 4443.75 | OUTPUT2 | 200',
    '200 Ewes | 20800 | 3120 | OUTPUT2 | 200',
    'Commission | -2773.38 | -416.01 | INPUT2 | 430',
    'Freight | -960 | -144 | INPUT2 | 425',
    'Levy | -337.5 | -50.63 | INPUT2 | 430',
  ]);
  expect((await farm.xero.chart()).feeNames).toEqual(['Commission', 'Freight', 'Levy']);
  expect((await farm.xero.status()).progress).toMatchObject({ mismatched: 0, outstanding: [] });
});

test('an untaxed levy and the paper’s rounding arrive with the organisation’s own tax codes', async () => {
  const farm = await rig.connectedFarm();
  const terms = {
    taxRateE4: 100_000,
    docketFees: [fee('Levy', 'perHead', 5, { untaxed: true })],
    amountPaidCents: 1_117_502,
  };
  await farm.docket(
    'sale',
    [
      [8, each(1150)],
      [1, each(1000)],
    ],
    terms,
  );
  await rig.sync(farm);
  expect(rig.books.invoices[0].Total).toBe(11_175.02);
  expect(linesOf(rig.books.invoices[0]).slice(1)).toEqual([
    '1 Ewes | 1000 | 100 | TAX001 | 200',
    'Levy | -45 | 0 | NONE | 430',
    'Rounding | 0.02 | 0 | NONE | 430',
  ]);
});

test('a rate that the organisation lacks fails plainly', async () => {
  const farm = await rig.connectedFarm();
  const sale = await farm.trade('sale', 1, 100, { taxRateE4: 125_000 });
  await rig.sync(farm);
  expect((await farm.onPhone(sale)).xeroError).toMatch(/^Xero has no tax rate of 12.5%/);
  expect(rig.books.invoices).toEqual([]);
});

test('a docket waits until all of its lines have reached the server', async () => {
  const farm = await rig.connectedFarm();
  const [first, second] = await farm.docket('sale', ...ACCOUNT_SALE);
  const holdBack = (reason) =>
    readFarm(farm.device, farm.farmId, ({ sql }) =>
      sql.run('UPDATE outbox SET refusal = ? WHERE row_id = ?', [reason, second.id]),
    );
  await holdBack('Not yet');
  await rig.sync(farm);
  expect(await farm.onPhone(first)).toMatchObject({
    xeroStatus: 'pending',
    xeroError: expect.stringMatching(/not arrived yet/),
  });
  expect(rig.books.invoices).toEqual([]);

  await holdBack(null);
  await rig.sync(farm);
  expect(rig.books.invoices).toMatchObject([{ Total: 53_307.23 }]);
});

test('two trades that had each been sent are not sent again when a phone joins them unawares', async () => {
  const farm = await rig.connectedFarm();
  const trades = [await farm.trade('sale', 1, 10_000), await farm.trade('sale', 2, 20_000)];
  await farm.backUp();
  await rig.rest(farm);
  await readFarm(farm.device, farm.farmId, ({ sql }) =>
    sql.run(`UPDATE records SET body = json_remove(body, '$.xeroStatus', '$.xeroId')`),
  );
  const unlocked = [];
  for (const { id } of trades) unlocked.push(await unreconcileRecord(farm.device, farm.farmId, id));
  const [first] = await farm.join(unlocked);
  const update = async () => {
    await rig.sync(farm);
    await farm.xero.sendNow({ recordId: first.id, mend: 'update' });
    await rig.sync(farm);
    return rig.books.invoices
      .filter(({ Status }) => Status === 'DRAFT')
      .map(({ SubTotal }) => SubTotal);
  };
  expect(await update()).toEqual([100, 200]);
  expect((await farm.onPhone(first)).xeroError).toMatch(/already in Xero by itself/);
  const { outstanding } = (await farm.xero.status()).progress;
  expect(outstanding.map(({ why }) => why)).toEqual(['Differs from Xero', 'Still in Xero']);

  takeStep(rig.books.invoices[1], 'Delete', rig.world.now());
  expect(await update()).toEqual([300]);
  expect((await farm.xero.status()).progress.mismatched).toBe(0);
});
