import { toApiError, useApiMutation } from '@/api';
import { createPortalLink, type Quote } from '@/api/generated';
import { useSession } from '@/features/auth';
import { useServices } from '@/services';
import { useFormatters } from '@/utils';

import { useSharePdf } from './useSharePdf';

/** Returns a function that shares a sent quote's portal link, or its PDF when the portal is disabled. */
export function useShareQuote(): (quote: Quote) => void {
  const { sharing } = useServices();
  const { store } = useSession();
  const { formatFullDate, formatMoney } = useFormatters();
  const sharePdf = useSharePdf();

  async function shareQuote({ id, customerId, number, total, expiresAt }: Quote): Promise<void> {
    try {
      const { data } = await createPortalLink({ path: { id: customerId }, body: { quoteId: id } });
      await sharing.shareText(
        `Quote ${number} from ${store.name}: ${formatMoney(total)}, valid through ` +
          `${formatFullDate(expiresAt)}. Open it with your private link:\n${data.url}`,
      );
    } catch (error) {
      if (toApiError(error).code !== 'portal_disabled') throw error;
      await sharePdf({ type: 'quote', id });
    }
  }

  return useApiMutation({ mutationFn: shareQuote }).mutate;
}
