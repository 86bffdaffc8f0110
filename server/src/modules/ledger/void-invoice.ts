import type { Invoice } from '../invoices/tables.ts';
import { reverseAllocation } from './allocations.ts';
import { changeInvoice, type LedgerDraft } from './ledger-draft.ts';
import { lockInvoiceAllocations } from './open-allocations.ts';

/** Voids a locked invoice. The money that was applied to it becomes unapplied. */
export async function voidInvoice(draft: LedgerDraft, invoice: Invoice): Promise<void> {
  for (const allocation of await lockInvoiceAllocations(draft, invoice)) {
    reverseAllocation(draft, allocation);
  }
  changeInvoice(invoice, { voidedAt: draft.transaction.now });
}
