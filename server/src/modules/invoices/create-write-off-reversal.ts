import type { StoreContext } from '../../context.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import { listOpenWriteOffs, reverseWriteOff } from '../ledger/corrections.ts';
import { lockInvoice } from '../ledger/locks.ts';
import { getReversibleEntry } from '../ledger/open-entries.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { getInvoice } from './get-invoice.ts';
import type { InvoiceDetail } from './schemas.ts';

/** Reversing a reversed write-off changes nothing, so a retry after a lost response succeeds. */
export async function createWriteOffReversal(
  context: StoreContext,
  writeOffId: string,
): Promise<InvoiceDetail> {
  const { invoiceId } = await getReversibleEntry(context, 'write_off', writeOffId);
  await changeStoreRecords(context, (transaction) =>
    changeLedger(transaction, async (draft) => {
      const invoice = await lockInvoice(draft, invoiceId);
      const writeOffs = await listOpenWriteOffs(draft, invoice);
      const writeOff = writeOffs.find(({ id }) => id === writeOffId);
      if (writeOff) reverseWriteOff(draft, invoice, writeOff);
    }),
  );
  return getInvoice(context, invoiceId);
}
