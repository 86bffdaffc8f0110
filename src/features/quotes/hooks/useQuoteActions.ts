import { router } from 'expo-router';

import { useApiMutation, useOfflineReason, type ErrorMessages } from '@/api';
import {
  acceptQuote,
  cancelQuote,
  convertQuote,
  sendQuote,
  type Quote,
  type QuoteAction,
} from '@/api/generated';
import { useShareQuote } from '@/features/documents';
import { useFormatters } from '@/utils';

const TRANSITIONS = {
  send: { sendRequest: sendQuote, successMessage: 'Quote sent' },
  accept: { sendRequest: acceptQuote, successMessage: 'Quote accepted' },
  convert: { sendRequest: convertQuote, successMessage: 'Order created' },
  cancel: { sendRequest: cancelQuote, successMessage: 'Quote cancelled' },
};

const ERROR_MESSAGES: ErrorMessages = {
  quote_expired: 'This quote has expired. Duplicate it to offer it again.',
  stale_version: 'Someone else just edited this quote. Check it and try again.',
  invalid_transition: "Someone else just changed this quote's status.",
  location_inactive: 'That location is no longer active. Choose another.',
};

interface Transition {
  action: keyof typeof TRANSITIONS;
  /** For `convert`: where the order reserves stock. */
  locationId?: string;
}

interface QuoteActions {
  isReadOnly: boolean;
  isPermitted: (action: QuoteAction) => boolean;
  applyTransition: (transition: Transition) => void;
  pendingAction: Transition['action'] | undefined;
  offlineReason: string | undefined;
  openEditor: () => void;
  openDuplicate: () => void;
}

/** With `version`, the server refuses to act on content that the user has not seen. */
async function requestTransition({
  quote,
  action,
  locationId,
}: Transition & { quote: Quote }): Promise<Quote> {
  const { id, version } = quote;
  const options = { path: { id }, body: { version, locationId }, throwOnError: true as const };
  return (await TRANSITIONS[action].sendRequest(options)).data;
}

export function useQuoteActions(quote: Quote): QuoteActions {
  const { id } = quote;
  // A cached quote can outlive its expiry date.
  const isPastExpiry = useFormatters().countDaysFromToday(quote.expiresAt) < 0;
  const permittedActions = isPastExpiry ? [] : quote.permittedActions;
  const shareQuote = useShareQuote();
  const offlineReason = useOfflineReason('change this quote');

  const { mutate, isPending, variables } = useApiMutation(
    { mutationFn: requestTransition },
    {
      errorMessages: ERROR_MESSAGES,
      successMessage: (_quote, { action }) => TRANSITIONS[action].successMessage,
      onSuccess: (updatedQuote, { action }) => {
        if (action === 'send') shareQuote(updatedQuote);
      },
    },
  );

  return {
    isReadOnly: permittedActions.length === 0,
    isPermitted: (action) => permittedActions.includes(action),
    // Binds this render's quote, because a refetch can replace it while a confirmation is open.
    applyTransition: (transition) => mutate({ ...transition, quote }),
    pendingAction: isPending ? variables.action : undefined,
    offlineReason,
    openEditor: () => router.push(`/quotes/${id}/edit`),
    openDuplicate: () => router.push({ pathname: '/quotes/new', params: { duplicateId: id } }),
  };
}
