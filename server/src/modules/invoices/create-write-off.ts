import type { StoreContext } from '../../context.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import { writeOffInvoice } from '../ledger/corrections.ts';
import { lockInvoice } from '../ledger/locks.ts';
import type { NewCorrection } from '../ledger/schemas.ts';
import { getInvoice } from './get-invoice.ts';
import type { InvoiceDetail } from './schemas.ts';

export async function createWriteOff(
  context: StoreContext,
  invoiceId: string,
  input: NewCorrection,
): Promise<InvoiceDetail> {
  await createOnce(context, 'write_off', { ...input, invoiceId }, (transaction) =>
    changeLedger(transaction, async (draft) => {
      writeOffInvoice(draft, await lockInvoice(draft, invoiceId), input);
    }),
  );
  return getInvoice(context, invoiceId);
}
