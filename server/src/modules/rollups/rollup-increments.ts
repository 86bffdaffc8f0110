import type { LedgerDraft, TrackedRow } from '../ledger/ledger-draft.ts';
import {
  listCustomerSales,
  listEntryTotals,
  listInvoiceTotals,
  listPaymentTotals,
  listProductSales,
} from './contributions.ts';
import type { CustomerSales, DailyTotals, ProductSales } from './tables.ts';

export interface RollupIncrements {
  dailyTotals: DailyTotals[];
  customerSales: CustomerSales[];
  productSales: ProductSales[];
}

export function computeRollupIncrements(draft: LedgerDraft): RollupIncrements {
  const { store } = draft.transaction;
  return {
    dailyTotals: [
      ...listDifferences(draft.invoices, listInvoiceTotals),
      ...listDifferences(draft.payments, listPaymentTotals),
      ...draft.entries.flatMap((entry) => listEntryTotals(entry, store.timezone)),
    ],
    customerSales: listDifferences(draft.invoices, listCustomerSales),
    productSales: draft.soldLinesChanges.flatMap((change) => listProductSales(change, store.id)),
  };
}

/** Subtracts what each row contributed when it was locked, and adds what it contributes now. */
function listDifferences<Row, Contribution extends object>(
  trackedRows: Map<string, TrackedRow<Row>>,
  listContributions: (row: Row) => Contribution[],
): Contribution[] {
  return [...trackedRows.values()].flatMap(({ stored, current }) => [
    ...(stored ? listContributions(stored).map(negateNumbers) : []),
    ...listContributions(current),
  ]);
}

function negateNumbers<Contribution extends object>(contribution: Contribution): Contribution {
  const negatedEntries = Object.entries(contribution).flatMap(([name, value]) =>
    typeof value === 'number' ? [[name, -value] as const] : [],
  );
  return { ...contribution, ...Object.fromEntries(negatedEntries) };
}
