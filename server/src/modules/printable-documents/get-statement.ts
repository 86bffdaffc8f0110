import { and, gte, isNull, or, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { addCalendarDays, getStartOfDay } from '../../calendar/dates.ts';
import { getToday, type StoreContext } from '../../context.ts';
import { matchRecord, selectChildRows } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { companies } from '../companies/tables.ts';
import { customerCompanyCondition } from '../customers/customer-summaries.ts';
import { customers } from '../customers/tables.ts';
import { hasAmountDue } from '../invoices/invoice-summaries.ts';
import { type Invoice, invoices } from '../invoices/tables.ts';
import { type LedgerEntry, ledgerEntries } from '../ledger/tables.ts';
import { hasUnapplied } from '../payments/payment-summaries.ts';
import { type Payment, payments } from '../payments/tables.ts';
import { type AmountRow, omitZeroRows } from './amount-rows.ts';
import { balanceFields, type CustomerBalance, isCustomerPayment } from './customer-balance.ts';
import { type Recipient, recipientFields } from './document-fields.ts';

const PAYMENT_HISTORY_DAYS = 90;
const INVOICE_COLUMN_NAMES = ['number', 'issueDate', 'dueDate', 'total', 'amountDue'] as const;
// Without `reference`: it is free text, which can hold a remark or a colleague's invoice number.
const PAYMENT_COLUMN_NAMES = [
  'id',
  'receivedDate',
  'method',
  'amount',
  'appliedTotal',
  'refundedTotal',
  'unapplied',
] as const;

type StatementPayment = Pick<Payment, (typeof PAYMENT_COLUMN_NAMES)[number]>;
type OwnAllocation = Pick<LedgerEntry, 'type' | 'amount'> & { invoiceNumber: string };

interface Statement extends CustomerBalance {
  title: string;
  date: string;
  recipient: Recipient;
  billingAddress: string | null;
  openInvoices: Pick<Invoice, (typeof INVOICE_COLUMN_NAMES)[number]>[];
  firstPaymentDate: string;
  /** Those received since `firstPaymentDate`, and earlier ones with an unapplied part. */
  payments: (StatementPayment & { parts: AmountRow[] })[];
}

const allocationColumns = pick(ledgerEntries, ['paymentId', 'type', 'amount']);
const isCustomerInvoice = matchRecord(customers, invoices.storeId, invoices.customerId);

const isListedPayment = and(
  isCustomerPayment,
  isNull(payments.voidedAt),
  or(gte(payments.receivedAt, sql.placeholder('firstPaymentInstant')), hasUnapplied),
);

// One query, so that every figure comes from the same snapshot.
const selectStatement = definePreparedQuery('select_statement', (database) =>
  database
    .select({
      ...balanceFields,
      recipient: recipientFields,
      billingAddress: customers.billingAddress,
      openInvoices: selectChildRows(pick(invoices, INVOICE_COLUMN_NAMES), {
        from: invoices,
        where: and(isCustomerInvoice, hasAmountDue),
        orderBy: sql`${invoices.dueDate}, ${invoices.createdAt}, ${invoices.number}`,
      }),
      payments: selectChildRows(pick(payments, PAYMENT_COLUMN_NAMES), {
        from: payments,
        where: isListedPayment,
        orderBy: payments.receivedAt,
      }),
      ownAllocations: selectChildRows(
        { ...allocationColumns, invoiceNumber: invoices.number },
        {
          from: sql`${payments}
            join ${ledgerEntries} on ${matchRecord(payments, ledgerEntries.storeId, ledgerEntries.paymentId)}
            join ${invoices} on ${matchRecord(invoices, ledgerEntries.storeId, ledgerEntries.invoiceId)}`,
          where: and(isListedPayment, isCustomerInvoice),
          orderBy: ledgerEntries.sequence,
        },
      ),
    })
    .from(customers)
    .leftJoin(companies, customerCompanyCondition)
    .where(matchRecord(customers, sql.placeholder('storeId'), sql.placeholder('customerId'))),
);

/** Returns an open-item statement as of today. */
export async function getStatement(context: StoreContext, customerId: string): Promise<Statement> {
  const { database, store } = context;
  const today = getToday(context);
  const firstPaymentDate = addCalendarDays(today, -PAYMENT_HISTORY_DAYS);
  const [row] = await selectStatement(database, {
    storeId: store.id,
    customerId,
    today,
    firstPaymentInstant: getStartOfDay(firstPaymentDate, store.timezone),
  });
  if (!row) throw createNotFoundError('customer', customerId);

  const { ownAllocations, ...statement } = row;
  const allocationsByPayment = Map.groupBy(ownAllocations, ({ paymentId }) => paymentId);
  return {
    ...statement,
    title: `Statement ${today} ${row.recipient.name}`,
    date: today,
    firstPaymentDate,
    payments: row.payments.map((payment) => ({
      ...payment,
      parts: splitPayment(payment, allocationsByPayment.get(payment.id) ?? []),
    })),
  };
}

/** Returns rows that add up to the payment. What it paid for colleagues is one unnamed sum. */
function splitPayment(payment: StatementPayment, ownAllocations: OwnAllocation[]): AmountRow[] {
  const entriesByInvoice = Map.groupBy(ownAllocations, ({ invoiceNumber }) => invoiceNumber);
  const invoiceRows = Array.from(entriesByInvoice, ([label, entries]) => ({
    label,
    amount: sumBy(entries, ({ type, amount }) => (type === 'allocation' ? amount : -amount)),
  }));
  const ownTotal = sumBy(invoiceRows, ({ amount }) => amount);
  return omitZeroRows([
    ...invoiceRows,
    { label: "Your company's other invoices", amount: payment.appliedTotal - ownTotal },
    { label: 'Refunded', amount: payment.refundedTotal },
    { label: 'Unused credit', amount: payment.unapplied },
  ]);
}
