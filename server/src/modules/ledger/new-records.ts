import { randomUUID } from 'node:crypto';
import { addCalendarDays, toLocalDate } from '../../calendar/dates.ts';
import type { Invoice } from '../invoices/tables.ts';
import type { Order } from '../orders/tables.ts';
import type { Payment } from '../payments/tables.ts';
import type { LedgerDraft } from './ledger-draft.ts';

type BilledFields = Pick<
  Order,
  'customerId' | 'discountAmount' | 'shippingAmount' | 'tax' | 'total'
>;

type ReceivedPayment = Pick<Payment, 'id' | 'customerId' | 'amount' | 'method' | 'receivedAt'> &
  Partial<Pick<Payment, 'reference' | 'externalId'>>;

/** Returns the fields that an invoice copies from its order. */
export function pickBilledFields(order: BilledFields): BilledFields {
  const { customerId, discountAmount, shippingAmount, tax, total } = order;
  return { customerId, discountAmount, shippingAmount, tax, total };
}

/** Adds the invoice of a new order to a draft. */
export function issueInvoice(
  draft: LedgerDraft,
  order: BilledFields & Pick<Order, 'id' | 'createdAt'> & Partial<Pick<Order, 'source'>>,
  { number, paymentTermsDays }: { number: string; paymentTermsDays: number },
): Invoice {
  const { store } = draft.transaction;
  const issueDate = toLocalDate(order.createdAt, store.timezone);
  const invoice: Invoice = {
    ...pickBilledFields(order),
    storeId: store.id,
    id: randomUUID(),
    number,
    orderId: order.id,
    createdAt: order.createdAt,
    issueDate,
    dueDate: addCalendarDays(issueDate, paymentTermsDays),
    appliedTotal: 0,
    refundedTotal: 0,
    writtenOffTotal: 0,
    amountDue: order.total,
    paymentFailed: false,
    isStorefrontOrder: order.source === 'storefront',
    voidedAt: null,
  };
  draft.invoices.set(invoice.id, { current: invoice });
  return invoice;
}

/** Adds a new, unapplied payment to a draft. */
export function receivePayment(draft: LedgerDraft, received: ReceivedPayment): Payment {
  const { store, user, now } = draft.transaction;
  const payment: Payment = {
    ...received,
    storeId: store.id,
    reference: received.reference ?? null,
    externalId: received.externalId ?? null,
    receivedDate: toLocalDate(received.receivedAt, store.timezone),
    appliedTotal: 0,
    refundedTotal: 0,
    unapplied: received.amount,
    voidedAt: null,
    authorId: user?.id ?? null,
    createdAt: now,
  };
  draft.payments.set(payment.id, { current: payment });
  return payment;
}
