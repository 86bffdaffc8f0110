import { and, asc, eq, type SQL } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { hasAmountDue, selectInvoiceSummaries } from '../invoices/invoice-summaries.ts';
import type { InvoiceSummary } from '../invoices/schemas.ts';
import { invoices } from '../invoices/tables.ts';
import { buildAccountCondition } from '../ledger/customer-account.ts';
import { getPayment } from '../payments/get-payment.ts';
import type { AllocationProposal } from './schemas.ts';

const MAX_INVOICE_COUNT = 100;

/** Proposes the invoice whose amount due equals the unapplied money, else the oldest invoices. */
export async function proposeAllocation(
  context: StoreContext,
  paymentId: string,
): Promise<AllocationProposal> {
  const payment = await getPayment(context, paymentId);
  const isInAccount = await buildAccountCondition(context, invoices.customerId, payment.customerId);
  const oldestInvoices = await listOpenInvoices(context, [isInAccount], MAX_INVOICE_COUNT + 1);
  const hasMoreInvoices = oldestInvoices.length > MAX_INVOICE_COUNT;
  const [exactMatch] = hasMoreInvoices
    ? await listOpenInvoices(context, [isInAccount, eq(invoices.amountDue, payment.unapplied)], 1)
    : oldestInvoices.filter((invoice) => invoice.amountDue === payment.unapplied);

  const orderedInvoices = exactMatch
    ? [exactMatch, ...oldestInvoices.filter((invoice) => invoice.id !== exactMatch.id)]
    : oldestInvoices;
  return {
    payment,
    strategy: exactMatch ? 'exact_match' : 'oldest_first',
    invoices: distributeAmount(payment.unapplied, orderedInvoices.slice(0, MAX_INVOICE_COUNT)),
    hasMoreInvoices,
  };
}

function listOpenInvoices(
  context: StoreContext,
  conditions: SQL[],
  limit: number,
): Promise<InvoiceSummary[]> {
  return selectInvoiceSummaries(context, {
    condition: and(hasAmountDue, ...conditions),
    orderBy: [asc(invoices.dueDate), asc(invoices.createdAt), asc(invoices.number)],
    limit,
  });
}

function distributeAmount(
  amount: number,
  openInvoices: InvoiceSummary[],
): AllocationProposal['invoices'] {
  let remainder = amount;
  return openInvoices.map((invoice) => {
    const proposedAmount = Math.min(remainder, invoice.amountDue);
    remainder -= proposedAmount;
    return { ...invoice, proposedAmount };
  });
}
