import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import type { StoreContext } from '../../context.ts';
import { upsertRows } from '../../db/bulk-writes.ts';
import { equalsAny } from '../../db/expressions.ts';
import { getOnlyRow } from '../../db/rows.ts';
import type { Invoice } from '../invoices/tables.ts';
import { saveLedgerRows } from '../ledger/change-ledger.ts';
import type { LedgerDraft } from '../ledger/ledger-draft.ts';
import { getLockedPayment, lockOrderInvoices, lockPayments } from '../ledger/locks.ts';
import { ledgerEntries, type LedgerEntry } from '../ledger/tables.ts';
import { type Order, orders } from '../orders/tables.ts';
import type { Payment } from '../payments/tables.ts';
import { computeRollupIncrements } from '../rollups/rollup-increments.ts';
import type { ExternalSync } from './external-sync.ts';
import { type ExternalOrderState, externalOrderStates } from './tables.ts';

/** PostgreSQL generates `numberDigits`. */
export type WritableOrder = Omit<Order, 'numberDigits'>;

/** A locked order with everything that decides whether delivered money is new. */
export interface OrderAccount {
  order: WritableOrder;
  invoice: Invoice;
  state: ExternalOrderState;
  /** The invoice's ledger entries from before this batch. */
  savedEntries: LedgerEntry[];
}

export function createOrderState({ storeId, id }: WritableOrder): ExternalOrderState {
  return {
    storeId,
    orderId: id,
    reportedStatus: null,
    reportedPaidAmount: 0,
    itemizedPaidAmount: 0,
    reportedRefundedAmount: 0,
    itemizedRefundedAmount: 0,
    paymentIds: [],
  };
}

/** Locks the orders that meet `condition`, and their invoices and payments into `draft`. */
export async function lockOrderAccounts(
  draft: LedgerDraft,
  condition: SQL,
): Promise<OrderAccount[]> {
  const { transaction } = draft;
  const lockedOrders = await transaction.database
    .select(omit(getTableColumns(orders), ['numberDigits']))
    .from(orders)
    .where(and(eq(orders.storeId, transaction.store.id), condition))
    .orderBy(orders.id)
    .for('no key update');
  if (lockedOrders.length === 0) return [];

  const orderIds = lockedOrders.map((order) => order.id);
  const invoices = await lockOrderInvoices(draft, orderIds);
  const invoicesByOrderId = Map.groupBy(invoices, (invoice) => invoice.orderId);
  const statesByOrderId = await findStates(transaction, orderIds);
  const entriesByInvoiceId = await findEntries(
    transaction,
    invoices.map((invoice) => invoice.id),
  );

  const accounts = lockedOrders.map((order) => {
    const invoice = getOnlyRow(invoicesByOrderId.get(order.id) ?? []);
    const state = statesByOrderId.get(order.id) ?? createOrderState(order);
    return { order, invoice, state, savedEntries: entriesByInvoiceId.get(invoice.id) ?? [] };
  });
  await lockPayments(draft, accounts.flatMap(listPaymentIds));
  return accounts;
}

/** Returns the payments that external records created for the order. */
export function listExternalPayments(draft: LedgerDraft, { state }: OrderAccount): Payment[] {
  return state.paymentIds.map((paymentId) => getLockedPayment(draft, paymentId));
}

/** Returns the order's external payments, then all others that were ever applied to it. */
export function listRelatedPayments(draft: LedgerDraft, account: OrderAccount): Payment[] {
  return listPaymentIds(account).map((paymentId) => getLockedPayment(draft, paymentId));
}

/** Returns a view of `draft` whose new rows are dated `instant`, since deliveries report the past. */
export function backdateDraft(draft: LedgerDraft, instant: Date): LedgerDraft {
  return { ...draft, transaction: { ...draft.transaction, now: instant } };
}

export async function saveOrderAccounts(
  sync: ExternalSync,
  draft: LedgerDraft,
  accounts: OrderAccount[],
): Promise<void> {
  await saveLedgerRows(draft);
  await upsertRows(
    sync.transaction.database,
    externalOrderStates,
    accounts.map((account) => account.state),
    {
      keyNames: ['storeId', 'orderId'],
      onConflict: 'replace',
    },
  );
  await sync.addRollupIncrements(computeRollupIncrements(draft));
}

function listPaymentIds({ state, savedEntries }: OrderAccount): string[] {
  return [
    ...new Set([...state.paymentIds, ...compact(savedEntries.map((entry) => entry.paymentId))]),
  ];
}

async function findStates(
  { database, store }: StoreContext,
  orderIds: string[],
): Promise<Map<string, ExternalOrderState>> {
  const states = await database
    .select()
    .from(externalOrderStates)
    .where(
      and(
        eq(externalOrderStates.storeId, store.id),
        equalsAny(externalOrderStates.orderId, orderIds),
      ),
    );
  return new Map(states.map((state) => [state.orderId, state]));
}

async function findEntries(
  { database, store }: StoreContext,
  invoiceIds: string[],
): Promise<Map<string | null, LedgerEntry[]>> {
  const entries = await database
    .select()
    .from(ledgerEntries)
    .where(
      and(eq(ledgerEntries.storeId, store.id), equalsAny(ledgerEntries.invoiceId, invoiceIds)),
    );
  return Map.groupBy(entries, (entry) => entry.invoiceId);
}
