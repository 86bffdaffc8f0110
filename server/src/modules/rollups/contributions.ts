import { toLocalDate } from '../../calendar/dates.ts';
import { getPeriodRange, type Period, PERIODS } from '../../calendar/periods.ts';
import { getCreditedTotal } from '../invoices/invoice-balance.ts';
import type { Invoice } from '../invoices/tables.ts';
import type { SoldLinesChange } from '../ledger/ledger-draft.ts';
import type { LedgerEntry } from '../ledger/tables.ts';
import type { Payment } from '../payments/tables.ts';
import type { CustomerSales, DailyTotals, ProductSales } from './tables.ts';

// Each function returns what one record adds to the rows of one rollup.

const ZERO_TOTALS: Omit<DailyTotals, 'storeId' | 'localDate'> = {
  orderCount: 0,
  storefrontOrderCount: 0,
  unpaidCount: 0,
  failedPaymentCount: 0,
  grossSales: 0,
  discounts: 0,
  refunds: 0,
  tax: 0,
  shipping: 0,
  paid: 0,
  outstanding: 0,
  dueCount: 0,
  dueAmount: 0,
  moneyReceived: 0,
  unapplied: 0,
  unappliedCount: 0,
  moneyRefunded: 0,
};

export function listInvoiceTotals(invoice: Invoice): DailyTotals[] {
  if (invoice.voidedAt) return [];
  const { storeId, amountDue } = invoice;
  const unpaidCount = amountDue > 0 ? 1 : 0;
  return [
    {
      ...ZERO_TOTALS,
      storeId,
      localDate: invoice.issueDate,
      orderCount: 1,
      storefrontOrderCount: invoice.isStorefrontOrder ? 1 : 0,
      unpaidCount,
      failedPaymentCount: invoice.paymentFailed ? unpaidCount : 0,
      grossSales: invoice.total + invoice.discountAmount,
      discounts: invoice.discountAmount,
      refunds: getCreditedTotal(invoice),
      tax: invoice.tax,
      shipping: invoice.shippingAmount,
      paid: invoice.appliedTotal,
      outstanding: amountDue,
    },
    {
      ...ZERO_TOTALS,
      storeId,
      localDate: invoice.dueDate,
      dueCount: unpaidCount,
      dueAmount: amountDue,
    },
  ];
}

export function listPaymentTotals(payment: Payment): DailyTotals[] {
  if (payment.voidedAt) return [];
  const { storeId, receivedDate, amount, unapplied } = payment;
  const unappliedCount = unapplied > 0 ? 1 : 0;
  return [
    {
      ...ZERO_TOTALS,
      storeId,
      localDate: receivedDate,
      moneyReceived: amount,
      unapplied,
      unappliedCount,
    },
  ];
}

export function listEntryTotals(entry: LedgerEntry, timezone: string): DailyTotals[] {
  if (entry.type !== 'payment_refund') return [];
  const localDate = toLocalDate(entry.createdAt, timezone);
  return [{ ...ZERO_TOTALS, storeId: entry.storeId, localDate, moneyRefunded: entry.amount }];
}

export function listCustomerSales(invoice: Invoice): CustomerSales[] {
  if (invoice.voidedAt) return [];
  return listContainingPeriods(invoice.issueDate).map((period) => ({
    storeId: invoice.storeId,
    customerId: invoice.customerId,
    ...period,
    orderCount: 1,
    totalSales: invoice.total - getCreditedTotal(invoice),
    outstanding: invoice.amountDue,
  }));
}

export function listProductSales(
  { sign, saleDate, lines }: SoldLinesChange,
  storeId: string,
): ProductSales[] {
  const periods = listContainingPeriods(saleDate);
  return lines.flatMap(({ productId, quantity, lineTotal }) => {
    if (!productId) return [];
    return periods.map((period) => ({
      storeId,
      productId,
      ...period,
      units: sign * quantity,
      revenue: sign * lineTotal,
    }));
  });
}

function listContainingPeriods(date: string): { period: Period; periodStart: string }[] {
  return PERIODS.map((period) => ({ period, periodStart: getPeriodRange(period, date).from }));
}
