import { randomUUID } from 'node:crypto';
import { and, between, desc, eq, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/rows.ts';
import { createWriteOff } from '../../src/modules/invoices/create-write-off.ts';
import { getInvoice } from '../../src/modules/invoices/get-invoice.ts';
import { refundOrder } from '../../src/modules/invoices/refund-order.ts';
import { type Invoice, invoices } from '../../src/modules/invoices/tables.ts';
import { createPayment } from '../../src/modules/payments/create-payment.ts';
import { voidPayment } from '../../src/modules/payments/void-payment.ts';
import { getDemoCustomerId } from './demo-customers.ts';
import { createPastContext, type DemoStore, getPastDate } from './demo-store.ts';

/** The first day of each overdue aging bucket. */
const BUCKET_START_DAYS = [1, 31, 61, 91];

/** Adds money that is left to assign, overdue invoices of every age, and corrections. */
export async function seedPayments(demo: DemoStore): Promise<void> {
  await seedUnappliedPayments(demo);
  await seedBouncedCheck(demo);
  await seedOrderRefund(demo);
  for (const startDay of BUCKET_START_DAYS) await ensureOverdueInvoice(demo, startDay);
  await seedWriteOff(demo);
}

async function seedUnappliedPayments(demo: DemoStore): Promise<void> {
  const overpaidInvoice = await findLatestInvoice(demo, 'Orchard Repairs');
  await createPayment(createPastContext(demo, 'finance', 1, 15), {
    id: randomUUID(),
    customerId: overpaidInvoice.customerId,
    invoiceId: overpaidInvoice.id,
    amount: overpaidInvoice.amountDue + 34_000,
    method: 'Check',
    reference: '2291',
  });

  await createPayment(createPastContext(demo, 'finance', 0, 10.5), {
    id: randomUUID(),
    customerId: getDemoCustomerId('Ada Tools'),
    amount: 300_000,
    method: 'Bank transfer',
  });
}

async function seedBouncedCheck(demo: DemoStore): Promise<void> {
  const invoice = await findLatestInvoice(demo, 'Northgate Joinery');
  const payment = await createPayment(createPastContext(demo, 'finance', 1, 12), {
    id: randomUUID(),
    customerId: invoice.customerId,
    invoiceId: invoice.id,
    amount: invoice.total,
    method: 'Check',
    reference: '1048',
  });
  await voidPayment(createPastContext(demo, 'finance', 0, 9), payment.id, 'Bounced');
}

async function seedOrderRefund(demo: DemoStore): Promise<void> {
  const { orderId, appliedTotal } = await findLatestInvoice(demo, 'Lakeside Rentals');
  await refundOrder(createPastContext(demo, 'finance', 1, 16), orderId, {
    id: randomUUID(),
    amount: Math.round(appliedTotal / 10),
    reason: 'Two tarps arrived torn.',
  });
}

async function seedWriteOff(demo: DemoStore): Promise<void> {
  const invoice = await findBucketInvoice(demo, 61);
  await createWriteOff(createPastContext(demo, 'owner', 0, 8), invoice.id, {
    id: randomUUID(),
    amount: 4500,
    reason: 'Disputed delivery charge.',
  });
}

/** The history's late payers fill most buckets. Voiding a payment fills any other. */
async function ensureOverdueInvoice(demo: DemoStore, startDay: number): Promise<void> {
  const context = createPastContext(demo, 'finance', 1, 18);
  const { id } = await findBucketInvoice(demo, startDay);
  const { allocations } = await getInvoice(context, id);
  for (const { paymentId } of allocations) {
    await voidPayment(context, paymentId, 'Entered by mistake');
  }
}

function findBucketInvoice(demo: DemoStore, startDay: number): Promise<Invoice> {
  const isInBucket = between(
    invoices.dueDate,
    getPastDate(demo, startDay + 29),
    getPastDate(demo, startDay),
  );
  return findFirstInvoice(demo, isInBucket, desc(invoices.amountDue));
}

function findLatestInvoice(demo: DemoStore, customerName: string): Promise<Invoice> {
  const isOfCustomer = eq(invoices.customerId, getDemoCustomerId(customerName));
  return findFirstInvoice(demo, isOfCustomer, desc(invoices.createdAt));
}

async function findFirstInvoice(demo: DemoStore, condition: SQL, orderBy: SQL): Promise<Invoice> {
  return demo.dependencies.database
    .select()
    .from(invoices)
    .where(and(eq(invoices.storeId, demo.store.id), condition))
    .orderBy(orderBy)
    .limit(1)
    .then(getOnlyRow);
}
