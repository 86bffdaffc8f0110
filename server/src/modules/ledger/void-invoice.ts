import type { Invoice } from '../invoices/tables.ts';
import { changeInvoice, type LedgerDraft } from './ledger-draft.ts';
import { reverseNewestAllocations } from './open-allocations.ts';

/** Voids a locked invoice. The money that was applied to it becomes unapplied. */
export async function voidInvoice(draft: LedgerDraft, invoice: Invoice): Promise<void> {
  await reverseNewestAllocations(draft, invoice, invoice.appliedTotal);
  changeInvoice(invoice, { voidedAt: draft.transaction.now });
}
