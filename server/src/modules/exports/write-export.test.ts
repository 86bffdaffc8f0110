import { randomUUID } from 'node:crypto';
import { PassThrough, Writable } from 'node:stream';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createCompany } from '../../../tests/support/directory-factories.ts';
import {
  changeOrderStatus,
  createCustomer,
  createOrder,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { requestVoid, requestWriteOff } from '../../../tests/support/ledger-factories.ts';
import { createOrderAt } from '../../../tests/support/report-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { ALL_TIME } from '../../calendar/periods.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import { receivePayment } from '../ledger/new-records.ts';
import { EXPORT_BATCH_SIZE } from './define-export.ts';
import { writeExport } from './write-export.ts';

function parseCsv(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

async function exportRows({ finance }: TestStore, recordType: string, query: object = {}) {
  const request = finance.get(`/api/exports/${recordType}`).query({ period: 'all', ...query });
  return parseCsv((await request.expect(200)).text);
}

test('an order row has its customer, statuses and amounts', async () => {
  const store = await createTestStore();
  const company = await createCompany(store, { name: 'Ada Group' });
  const customer = { name: 'Łucja "Lu", Nowak', email: 'lu@example.com', companyId: company.id };
  const { id: customerId } = await createCustomer(store, customer);
  const amounts = { subtotal: 10_005, discountAmount: 5, shippingAmount: 250 };
  await payOrder(store, await createOrder(store, { customerId, ...amounts }), 1000);

  expect(await exportRows(store, 'orders')).toEqual([
    {
      Order: 'SO-1001',
      Date: '2026-10-21 10:00:00',
      Customer: 'Łucja "Lu", Nowak',
      'E-mail': 'lu@example.com',
      Company: 'Ada Group',
      Status: 'pending',
      'Payment status': 'partially_paid',
      Source: 'app',
      Items: '1',
      Currency: 'USD',
      Subtotal: '100.05',
      Discount: '0.05',
      Shipping: '2.50',
      Tax: '10.00',
      Total: '112.50',
      Refunded: '0.00',
      'Written off': '0.00',
      Paid: '10.00',
      Outstanding: '102.50',
      'Total sales': '112.50',
    },
  ]);
});

test('a cancelled order is listed, and adds nothing to total sales', async () => {
  const store = await createTestStore();
  await changeOrderStatus(store, await createOrder(store), 'cancelled');

  expect(await exportRows(store, 'orders')).toMatchObject([
    { Status: 'cancelled', Total: '11.00', 'Total sales': '0.00' },
  ]);
});

test('an invoice row has its dates and what is outstanding', async () => {
  const store = await createTestStore();
  await createOrder(store);

  expect(await exportRows(store, 'invoices')).toMatchObject([
    {
      Invoice: 'INV-1001',
      Order: 'SO-1001',
      'Due date': '2026-11-20',
      Status: 'open',
      Outstanding: '11.00',
    },
  ]);
});

test('an invoice that is written off in full has the status written_off', async () => {
  const store = await createTestStore();
  const order = await createOrder(store);
  await readBody(requestWriteOff(store, order, order.total));

  expect(await exportRows(store, 'invoices')).toMatchObject([
    { Status: 'written_off', Paid: '0.00', Outstanding: '0.00' },
  ]);
});

test('a voided payment is listed, with nothing received', async () => {
  const store = await createTestStore();
  const payment = await payOrder(store, await createOrder(store));
  await readBody(requestVoid(store, payment, 'bounced'));

  expect(await exportRows(store, 'payments')).toMatchObject([
    { Method: 'Card', Status: 'voided', Amount: '11.00', Received: '0.00' },
  ]);
});

test('the period and the times are those of the store timezone', async () => {
  const store = await createTestStore({ timezone: 'America/Chicago' });
  await createOrderAt(store, '2024-01-01T01:50Z');
  await createOrderAt(store, '2024-01-01T06:00Z');

  const rows = await exportRows(store, 'orders', { period: 'year', referenceDate: '2023-06-01' });

  expect(rows).toMatchObject([{ Date: '2023-12-31 19:50:00' }]);
});

test.for([
  ['JPY', 1667, '1667'],
  ['KWD', 18_600, '18.600'],
  ['USD', 999_999_999_999, '9999999999.99'],
] as const)('%s %i minor units is written as %s', async ([currency, subtotal, expected]) => {
  const store = await createTestStore({ currency, taxPercent: 0 });
  await createOrder(store, { subtotal });

  expect(await exportRows(store, 'orders')).toMatchObject([{ Total: expected }]);
});

test.for(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nSecond line', '＝1+1'])(
  'the name %j stays text in a spreadsheet',
  async (name) => {
    const store = await createTestStore();
    await createOrder(store, { customerId: (await createCustomer(store, { name })).id });

    expect(await exportRows(store, 'orders')).toMatchObject([{ Customer: `'${name}` }]);
  },
);

test('an empty period is a named UTF-8 file with a byte order mark and a header row', async () => {
  const { owner } = await createTestStore();

  const response = await owner.get('/api/exports/payments?period=month');

  expect(response.text).toMatch(/^\uFEFFDate,Customer,.*,Payment ID\r\n$/);
  expect(response.headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename=payments_2026-10-01_2026-10-31.csv',
  });
});

test('records at one instant span batches without a loss or a repeat', async () => {
  const store = await createTestStore();
  const { id: customerId } = await createCustomer(store);
  const ids = Array.from({ length: EXPORT_BATCH_SIZE + 1 }, () => randomUUID());
  await runInTransaction(store.getContext(), (transaction) =>
    changeLedger(transaction, (draft) => {
      const payment = { customerId, amount: 100, method: 'Cash', receivedAt: transaction.now };
      for (const id of ids) receivePayment(draft, { ...payment, id });
    }),
  );

  const rows = await exportRows(store, 'payments');

  expect(rows.map((row) => row['Payment ID'])).toEqual(ids.sort());
});

test('an order created during the download is not in the file', async () => {
  const store = await createTestStore();
  await createOrderAt(store, '2026-10-01T15:00Z');
  let text = '';
  const output = new Writable({
    highWaterMark: 0,
    write: (chunk, _encoding, callback) => {
      text += chunk;
      if (String(chunk).includes('SO-1001')) createOrder(store).then(() => callback(), callback);
      else callback();
    },
  });

  await writeExport(store.getContext(), { recordType: 'orders', ...ALL_TIME }, output);

  expect(parseCsv(text)).toHaveLength(1);
  expect(await exportRows(store, 'orders')).toHaveLength(2);
});

test('an aborted download releases its database connection', async () => {
  const context = (await createTestStore()).getContext();
  const poolSize = context.database.$client.options.max;

  for (let index = 0; index <= poolSize; index++) {
    const output = new Writable({
      write: (_chunk, _encoding, callback) => callback(new Error('Aborted')),
    });
    await expect(
      writeExport(context, { recordType: 'orders', ...ALL_TIME }, output),
    ).rejects.toThrow('Aborted');
  }
});

test('stalled downloads leave database connections for other requests', async () => {
  const store = await createTestStore();
  const context = store.getContext();
  const poolSize = context.database.$client.options.max;
  const outputs = Array.from({ length: poolSize }, () => new PassThrough({ highWaterMark: 0 }));
  const downloads = outputs.map((output) =>
    writeExport(context, { recordType: 'orders', ...ALL_TIME }, output),
  );

  const { status } = await store.anonymous.get('/health');
  for (const output of outputs) output.resume();
  await Promise.all(downloads);

  expect(status).toBe(200);
});

test('staff may not export', async () => {
  const { staff } = await createTestStore();

  expect((await staff.get('/api/exports/orders?period=all')).status).toBe(403);
});
