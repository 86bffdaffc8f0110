import { getInvoiceDocument, getQuoteDocument, getStatementDocument } from '@/api/generated';
import { useSession } from '@/features/auth';
import { useServices } from '@/services';

import { getPaperSize } from '../paperSize';

const DOCUMENT_REQUESTS = {
  quote: getQuoteDocument,
  invoice: getInvoiceDocument,
  statement: getStatementDocument,
};

export interface DocumentKey {
  type: keyof typeof DOCUMENT_REQUESTS;
  /** For a statement, the customer's id. */
  id: string;
}

/** Returns a function that fetches a document and opens the share sheet with its PDF. */
export function useSharePdf(): (key: DocumentKey) => Promise<void> {
  const { sharing } = useServices();
  const { store } = useSession();

  return async ({ type, id }) => {
    const { data } = await DOCUMENT_REQUESTS[type]({ path: { id }, throwOnError: true });
    await sharing.sharePdf({ ...data, paperSize: getPaperSize(store.country) });
  };
}
