import { MAX_ATTACHMENT_COUNT } from '../chat/schemas.ts';
import { MAX_UPLOAD_BYTES } from '../media/schemas.ts';
import { getFormatters } from '../printable-documents/formatters.ts';
import type { PortalContext } from './portal-access.ts';
import { getCustomerPath } from './portal-paths.ts';

/** What the chat page passes to its script. */
export interface ChatSettings {
  basePath: string;
  conversationId: string;
  /** For the socket's handshake. */
  token: string;
  locale: string;
  currency: string;
  currencyExponent: number;
  maxAttachmentCount: number;
  maxUploadBytes: number;
}

export function getChatSettings({ store, customer, token }: PortalContext): ChatSettings {
  return {
    basePath: getCustomerPath(customer.id),
    conversationId: customer.id,
    token,
    locale: getFormatters(store).locale,
    currency: store.currency,
    currencyExponent: store.currencyExponent,
    maxAttachmentCount: MAX_ATTACHMENT_COUNT,
    maxUploadBytes: MAX_UPLOAD_BYTES,
  };
}
