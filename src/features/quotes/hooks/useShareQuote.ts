import type { Quote } from '@/api/generated';
import { useFeedback } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useServices } from '@/services';
import { useFormatters } from '@/utils';

import { formatQuoteText } from '../formatQuoteText';

/** Returns a function that opens the share sheet for a sent quote. */
export function useShareQuote(): (quote: Quote) => Promise<void> {
  const { sharing } = useServices();
  const { store } = useSession();
  const { showError } = useFeedback();
  const formatters = useFormatters();

  return (quote) =>
    sharing
      .shareText(formatQuoteText(quote, store.name, formatters))
      .catch(() => showError("Couldn't share this quote. Try again."));
}
