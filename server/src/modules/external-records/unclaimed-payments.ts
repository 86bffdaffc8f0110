import { and, eq, isNull, sql } from 'drizzle-orm';
import { toLocalDate } from '../../calendar/dates.ts';
import type { StoreContext } from '../../context.ts';
import { equalsAny, matchRecord } from '../../db/expressions.ts';
import { invoices } from '../invoices/tables.ts';
import type { LedgerDraft } from '../ledger/ledger-draft.ts';
import { ledgerEntries } from '../ledger/tables.ts';
import { type Payment, payments } from '../payments/tables.ts';
import type { BuyerIndex } from './buyers.ts';
import { findCustomer, listIdentityKeys } from './customer-index.ts';
import { listExternalPayments, listRelatedPayments, type OrderAccount } from './order-accounts.ts';
import type { ExternalPayment } from './schemas.ts';

// A payment from the app or from an order's `paidAmount` is unclaimed until the payment record
// arrives that describes the same money.

export function findUnclaimedPayment(
  draft: LedgerDraft,
  account: OrderAccount,
  amount: number,
): Payment | undefined {
  return listExternalPayments(draft, account).find(
    (payment) => payment.externalId === null && payment.amount === amount,
  );
}

/**
 * Finds an unclaimed payment that the app recorded for the order, with the record's amount and
 * reference. Unless both have a reference, their dates are compared instead.
 */
export function findAppPayment(
  draft: LedgerDraft,
  account: OrderAccount,
  { amount, reference, receivedAt }: ExternalPayment,
): Payment | undefined {
  const receivedDate = toLocalDate(receivedAt, draft.transaction.store.timezone);
  return listRelatedPayments(draft, account)
    .filter(({ authorId, externalId, voidedAt }) => authorId && !externalId && !voidedAt)
    .filter((payment) => payment.amount === amount)
    .find((payment) =>
      reference && payment.reference
        ? payment.reference === reference
        : payment.receivedDate === receivedDate,
    );
}

/** Returns the orders among which `findAccountByPayment` searches for records without an order. */
export async function listCandidateOrderIds(
  { database, store }: StoreContext,
  payers: BuyerIndex,
  records: ExternalPayment[],
): Promise<string[]> {
  const candidates = records.flatMap(({ customer, amount, reference, receivedAt }) => {
    const payer = findCustomer(payers, listIdentityKeys(customer ?? {}));
    return payer
      ? [{ payer: payer.id, amount, reference, day: toLocalDate(receivedAt, store.timezone) }]
      : [];
  });
  if (candidates.length === 0) return [];

  const rows = await database
    .selectDistinct({ orderId: invoices.orderId })
    .from(payments)
    .innerJoin(ledgerEntries, matchRecord(payments, ledgerEntries.storeId, ledgerEntries.paymentId))
    .innerJoin(invoices, matchRecord(invoices, ledgerEntries.storeId, ledgerEntries.invoiceId))
    .where(
      and(
        eq(payments.storeId, store.id),
        equalsAny(
          payments.customerId,
          candidates.map(({ payer }) => payer),
        ),
        isNull(payments.externalId),
        sql`exists (
          select from json_to_recordset(${JSON.stringify(candidates)})
            as record (payer uuid, amount bigint, reference text, day date)
          where record.payer = ${payments.customerId} and record.amount = ${payments.amount}
            and (record.reference = ${payments.reference} or record.day = ${payments.receivedDate}))`,
      ),
    );
  return rows.map((row) => row.orderId);
}

/** Finds the payer's order with an unclaimed payment of the same amount, and reference or date. */
export function findAccountByPayment(
  draft: LedgerDraft,
  accounts: OrderAccount[],
  customerId: string,
  { amount, reference, receivedAt }: ExternalPayment,
): OrderAccount | undefined {
  const receivedDate = toLocalDate(receivedAt, draft.transaction.store.timezone);
  const candidates = accounts
    .filter(
      ({ order, state }) =>
        order.customerId === customerId &&
        state.reportedPaidAmount - state.itemizedPaidAmount >= amount,
    )
    .map((account) => ({ account, payment: findUnclaimedPayment(draft, account, amount) }));
  const match =
    candidates.find(({ payment }) => reference && payment?.reference === reference) ??
    candidates.find(({ payment }) => payment?.receivedDate === receivedDate);
  return match?.account;
}
