import { randomUUID } from 'node:crypto';
import { compact } from 'es-toolkit/array';
import { toLocalDate } from '../../calendar/dates.ts';
import { createInputError } from '../../http/api-error.ts';
import { changePayment, createLedgerDraft, type LedgerDraft } from '../ledger/ledger-draft.ts';
import { getLockedPayment, lockPayments } from '../ledger/locks.ts';
import { receivePayment } from '../ledger/new-records.ts';
import type { Payment } from '../payments/tables.ts';
import {
  type BuyerIndex,
  isIdentifiedBuyer,
  loadBuyers,
  resolveBuyer,
  saveBuyers,
} from './buyers.ts';
import {
  type AcceptedResult,
  applyDeliveries,
  type Delivery,
  claimFirstDelivery,
  lockDeliveries,
  type UpsertResult,
} from './deliveries.ts';
import type { ExternalSync } from './external-sync.ts';
import { hasChanges } from './has-changes.ts';
import { type OrderAccount, saveOrderAccounts } from './order-accounts.ts';
import {
  applyItemizedPayment,
  DEFAULT_PAYMENT_METHOD,
  type PaymentDetails,
} from './order-payments.ts';
import {
  getReferencedAccount,
  hasOrderReference,
  lockReferencedOrders,
} from './order-references.ts';
import type { ExternalPayment } from './schemas.ts';
import {
  findAccountByPayment,
  findAppPayment,
  findUnclaimedPayment,
  listCandidateOrderIds,
} from './unclaimed-payments.ts';

interface PaymentBatch {
  draft: LedgerDraft;
  payers: BuyerIndex;
  accounts: OrderAccount[];
}

/** The outcome is `created` only for money that was not yet recorded. */
export async function upsertPayments(
  sync: ExternalSync,
  records: ExternalPayment[],
): Promise<UpsertResult[]> {
  const { transaction } = sync;
  const draft = createLedgerDraft(transaction);
  const deliveries = await lockDeliveries(sync, 'payment', records, (record) => record.externalId);
  const recordsWithoutOrder = records.filter((record) => !hasOrderReference(record));
  const payers = await loadBuyers(
    transaction,
    compact(recordsWithoutOrder.map((record) => record.customer)),
  );
  const candidateOrderIds = await listCandidateOrderIds(transaction, payers, recordsWithoutOrder);
  const accounts = await lockReferencedOrders(draft, records, candidateOrderIds);
  await lockPayments(draft, compact(deliveries.map(({ version }) => version.recordId)));

  const results = await applyDeliveries(sync, deliveries, (delivery) =>
    applyPayment({ draft, payers, accounts }, delivery),
  );
  await saveBuyers(payers);
  await saveOrderAccounts(sync, draft, accounts);
  return results;
}

async function applyPayment(
  batch: PaymentBatch,
  delivery: Delivery<ExternalPayment>,
): Promise<AcceptedResult> {
  const { draft, accounts } = batch;
  const { record, version } = delivery;
  const account = hasOrderReference(record) ? getReferencedAccount(accounts, record) : undefined;
  if (claimFirstDelivery(delivery, { orderId: account?.order.id ?? null, amount: record.amount })) {
    return account
      ? addOrderPaymentRecord(draft, account, record)
      : addCustomerPayment(batch, record);
  }
  return updateDetails(
    draft,
    version.recordId ? getLockedPayment(draft, version.recordId) : undefined,
    record,
  );
}

async function addOrderPaymentRecord(
  draft: LedgerDraft,
  account: OrderAccount,
  record: ExternalPayment,
): Promise<AcceptedResult> {
  const appPayment = findAppPayment(draft, account, record);
  if (appPayment) {
    account.state.itemizedPaidAmount += record.amount;
    return updateDetails(draft, appPayment, record);
  }

  const payment = await applyItemizedPayment(draft, account, record.amount, mergeDetails(record));
  if (payment) return { outcome: 'created', id: payment.id };
  return updateDetails(draft, findUnclaimedPayment(draft, account, record.amount), record);
}

/** A payment that names no order stays unapplied, for finance to assign. */
async function addCustomerPayment(
  { draft, payers, accounts }: PaymentBatch,
  record: ExternalPayment,
): Promise<AcceptedResult> {
  const { customer, amount, receivedAt } = record;
  if (!customer || !isIdentifiedBuyer(customer)) {
    throw createInputError({ customer: 'externalId or email is required when no order is named' });
  }
  const customerId = resolveBuyer(payers, customer, receivedAt).id;
  const account = findAccountByPayment(draft, accounts, customerId, record);
  if (account) return addOrderPaymentRecord(draft, account, record);

  const { id } = receivePayment(draft, {
    ...mergeDetails(record),
    id: randomUUID(),
    customerId,
    amount,
  });
  return { outcome: 'created', id };
}

/** `payment` is absent when the record's money is part of a payment with another amount or origin. */
function updateDetails(
  draft: LedgerDraft,
  payment: Payment | undefined,
  record: ExternalPayment,
): AcceptedResult {
  if (!payment) return { outcome: 'unchanged', id: null };
  const { externalId, ...details } = mergeDetails(record, payment);
  const outcome = hasChanges(payment, details) ? 'updated' : 'unchanged';
  const receivedDate = toLocalDate(record.receivedAt, draft.transaction.store.timezone);
  changePayment(payment, { ...details, externalId, receivedDate });
  return { outcome, id: payment.id };
}

function mergeDetails(record: ExternalPayment, storedPayment?: Payment): PaymentDetails {
  return {
    externalId: record.externalId,
    method: record.method || (storedPayment?.method ?? DEFAULT_PAYMENT_METHOD),
    reference: record.reference || (storedPayment?.reference ?? null),
    receivedAt: record.receivedAt,
  };
}
