import { randomUUID } from 'node:crypto';
import { getToday, type StoreContext, type UserContext } from '../../context.ts';
import { assertCurrentVersion } from '../../http/record-version.ts';
import { postQuoteMessage } from '../chat/send-message.ts';
import { resolveCustomer } from '../customers/resolve-customer.ts';
import { insertOrder } from '../orders/create-order.ts';
import type { DocumentFields } from '../sales-documents/compose-document.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { getQuote } from './get-quote.ts';
import { lockQuote } from './lock-quote.ts';
import { selectQuoteLines } from './quote-lines.ts';
import { assertActionPermitted, isQuoteExpired } from './quote-rules.ts';
import type { ConversionInput, QuoteDetail, TransitionInput } from './schemas.ts';
import { setQuoteStatus } from './set-quote-status.ts';
import type { Quote } from './tables.ts';

const STATUS_AFTER_ACTION = {
  send: 'sent',
  accept: 'accepted',
  convert: 'converted',
  cancel: 'cancelled',
} as const;

interface Transition extends TransitionInput {
  action: keyof typeof STATUS_AFTER_ACTION;
  /** Further writes of the same transaction. They run once, however often the action is repeated. */
  applyEffects?: (transaction: StoreContext, quote: Quote) => Promise<void>;
}

/** Also posts the quote in the customer's chat. */
export function sendQuote(
  context: UserContext,
  quoteId: string,
  { version }: TransitionInput = {},
): Promise<QuoteDetail> {
  return applyTransition(context, quoteId, {
    action: 'send',
    version,
    applyEffects: (transaction, quote) =>
      postQuoteMessage({ ...transaction, user: context.user }, quote),
  });
}

/** A context without a user records the acceptance as the customer's own. */
export function acceptQuote(
  context: StoreContext,
  quoteId: string,
  { version, applyEffects }: Omit<Transition, 'action'> = {},
): Promise<QuoteDetail> {
  return applyTransition(context, quoteId, { action: 'accept', version, applyEffects });
}

export function cancelQuote(
  context: StoreContext,
  quoteId: string,
  { version }: TransitionInput = {},
): Promise<QuoteDetail> {
  return applyTransition(context, quoteId, { action: 'cancel', version });
}

/** Creates an order at the quoted prices and tax. */
export function convertQuote(
  context: StoreContext,
  quoteId: string,
  { version, locationId }: ConversionInput = {},
): Promise<QuoteDetail> {
  return applyTransition(context, quoteId, {
    action: 'convert',
    version,
    applyEffects: async (transaction, quote) => {
      const document = {
        customer: await resolveCustomer(transaction, quote.customerId),
        lines: await selectQuoteLines(transaction, quoteId),
        fields: pickDocumentFields(quote),
      };
      await insertOrder(transaction, document, { orderId: randomUUID(), locationId, quoteId });
    },
  });
}

/** Repeating the last action changes nothing, so a retry after a lost response succeeds. */
async function applyTransition(
  context: StoreContext,
  quoteId: string,
  { action, version, applyEffects }: Transition,
): Promise<QuoteDetail> {
  const status = STATUS_AFTER_ACTION[action];
  const today = getToday(context);
  await changeStoreRecords(context, async (transaction) => {
    const quote = await lockQuote(transaction, quoteId);
    if (version !== undefined) assertCurrentVersion(version, quote.version);
    if (quote.status === status && !isQuoteExpired(quote, today)) return;

    assertActionPermitted(quote, action, today);
    await applyEffects?.(transaction, quote);
    await setQuoteStatus(transaction, [quote], status);
  });
  return getQuote(context, quoteId);
}

function pickDocumentFields(quote: Quote): DocumentFields {
  const { customerId, billingAddress, shippingAddress, notes } = quote;
  const { itemCount, subtotal, discountAmount, shippingAmount, taxRatePpm, tax, total } = quote;
  const totals = { itemCount, subtotal, discountAmount, shippingAmount, taxRatePpm, tax, total };
  return { ...totals, customerId, billingAddress, shippingAddress, notes };
}
