import { isDeepStrictEqual } from 'node:util';
import { sumBy } from 'es-toolkit/math';
import { addCalendarDays, countDaysBetween, toLocalDate } from '../../calendar/dates.ts';
import type { CustomerWithTerms } from '../customers/resolve-customer.ts';
import { allocatePayment, reverseAllocation } from '../ledger/allocations.ts';
import { changeInvoice, changePayment, type LedgerDraft } from '../ledger/ledger-draft.ts';
import { pickBilledFields } from '../ledger/new-records.ts';
import { lockInvoiceAllocations, reverseNewestAllocations } from '../ledger/open-allocations.ts';
import { isIdentifiedBuyer, resolveBuyer } from './buyers.ts';
import { hasChanges } from './has-changes.ts';
import { listExternalPayments, listRelatedPayments, type OrderAccount } from './order-accounts.ts';
import { addOrderEvent, type BatchOrder, type OrderBatch } from './order-batch.ts';
import { buildOrderContent } from './order-content.ts';
import { getKnownPaidAmount, reverseWriteOffsUpTo } from './order-payments.ts';
import { createFieldError } from './record-assertions.ts';
import type { ExternalOrder } from './schemas.ts';

/** Replaces the content and the buyer of a stored order. Returns false if they are the same. */
export async function reviseOrder(
  batch: OrderBatch,
  batchOrder: BatchOrder,
  record: ExternalOrder,
): Promise<boolean> {
  const { draft } = batch;
  const { order, invoice } = batchOrder;
  const { fields, lines } = buildOrderContent(record, batch.productsBySku);
  if (fields.total < invoice.refundedTotal) {
    throw createFieldError(
      'invalid_input',
      'total',
      `total=${fields.total} is less than refundedTotal=${invoice.refundedTotal}`,
    );
  }
  // Without an identity the order keeps its customer, so it never gets a second guest.
  const buyer = record.customer ?? {};
  const customer = isIdentifiedBuyer(buyer)
    ? resolveBuyer(batch.buyers, buyer, record.createdAt)
    : undefined;
  const newCustomer = customer?.id === order.customerId ? undefined : customer;
  if (!newCustomer && !hasChanges(order, fields) && isDeepStrictEqual(lines, batchOrder.lines))
    return false;

  const previousSale = { saleDate: invoice.issueDate, lines: batchOrder.lines };
  Object.assign(order, fields, {
    customerId: newCustomer?.id ?? order.customerId,
    version: order.version + 1,
  });
  batchOrder.lines = lines;
  await reviseInvoice(draft, batchOrder, newCustomer);
  if (!invoice.voidedAt) {
    draft.soldLinesChanges.push(
      { sign: -1, ...previousSale },
      { sign: 1, saleDate: invoice.issueDate, lines },
    );
  }
  batch.changedOrders.add(batchOrder);
  addOrderEvent(batch, batchOrder, { type: 'edited', createdAt: draft.transaction.now });
  return true;
}

/** Makes the invoice match its revised order. */
async function reviseInvoice(
  draft: LedgerDraft,
  account: OrderAccount,
  newCustomer: CustomerWithTerms | undefined,
): Promise<void> {
  const { order, invoice } = account;
  const totalChange = invoice.voidedAt ? 0 : order.total - invoice.total;
  if (newCustomer) await transferPayments(draft, account, newCustomer.id);
  if (totalChange < 0) await releaseAmount(draft, account, -totalChange);

  const termsDays =
    newCustomer?.paymentTermsDays ?? countDaysBetween(invoice.issueDate, invoice.dueDate);
  const issueDate = toLocalDate(order.createdAt, draft.transaction.store.timezone);
  changeInvoice(invoice, {
    ...pickBilledFields(order),
    createdAt: order.createdAt,
    issueDate,
    dueDate: addCalendarDays(issueDate, termsDays),
  });
  if (totalChange > 0) applySurplus(draft, account, totalChange);
}

/** Makes at least `amount` due, by reversing write-offs and then allocations. */
async function releaseAmount(
  draft: LedgerDraft,
  account: OrderAccount,
  amount: number,
): Promise<void> {
  const { invoice, state } = account;
  await reverseWriteOffsUpTo(draft, invoice, amount);
  if (invoice.amountDue >= amount) return;

  // Released money was still paid for this order, even if only the app has recorded it.
  state.reportedPaidAmount = getKnownPaidAmount(account);
  await reverseNewestAllocations(draft, invoice, amount - invoice.amountDue);
}

/** Applies up to `maxAmount` of the money that the buyer paid beyond the previous total. */
function applySurplus(draft: LedgerDraft, account: OrderAccount, maxAmount: number): void {
  let remainder = maxAmount;
  for (const payment of listExternalPayments(draft, account)) {
    const amount = Math.min(remainder, payment.unapplied);
    if (amount === 0 || payment.customerId !== account.invoice.customerId) continue;
    allocatePayment(draft, payment, account.invoice, amount);
    remainder -= amount;
  }
}

/**
 * A payment that belongs only to this order moves to the new buyer. Any other stays with its payer
 * and is unassigned, because an allocation must not join different accounts.
 */
async function transferPayments(
  draft: LedgerDraft,
  account: OrderAccount,
  customerId: string,
): Promise<void> {
  const invoiceAllocations = await lockInvoiceAllocations(draft, account.invoice);
  for (const payment of listRelatedPayments(draft, account)) {
    const allocations = invoiceAllocations.filter(({ paymentId }) => paymentId === payment.id);
    const appliedAmount = sumBy(allocations, (allocation) => allocation.remainingAmount);
    const isForOrder =
      account.state.paymentIds.includes(payment.id) ||
      (appliedAmount > 0 && payment.unapplied === 0);
    if (isForOrder && appliedAmount === payment.appliedTotal) {
      changePayment(payment, { customerId });
    } else {
      for (const allocation of allocations) reverseAllocation(draft, allocation);
    }
  }
}
