import type { IntegrationKind } from '@/api/generated';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

interface KindDefinition {
  name: string;
  icon: IconName;
  tone: Tone;
  summary: string;
  syncLabel: string;
  neverSyncedLabel: string;
  disabledConsequence: string;
  /** Absent for a kind without a key. */
  keyReplacementConsequence?: string;
  features: { icon: IconName; title: string; subtitle: string }[];
}

export const INTEGRATION_KINDS: Record<IntegrationKind, KindDefinition> = {
  storefront_api: {
    name: 'Online store',
    icon: 'storefront-outline',
    tone: 'info',
    summary: 'Orders, payments and stock',
    syncLabel: 'Last sync',
    neverSyncedLabel: 'Nothing received yet',
    disabledConsequence:
      'Orders and payments from your online store are refused. It has to send them again later.',
    keyReplacementConsequence:
      "The current key stops working at once. Your online store can't send orders until it has the new one.",
    features: [
      {
        icon: 'receipt-outline',
        title: 'Orders as they come in',
        subtitle: 'With an invoice and a notification',
      },
      {
        icon: 'wallet-outline',
        title: 'Payments and refunds',
        subtitle: 'Assigned to their orders and counted once',
      },
      {
        icon: 'cube-outline',
        title: 'Products, stock and customers',
        subtitle: 'Kept up to date by your online store',
      },
      {
        icon: 'key-outline',
        title: 'One secret key',
        subtitle: 'Your developer connects with it',
      },
    ],
  },
  site_analytics: {
    name: 'Site analytics',
    icon: 'pulse-outline',
    tone: 'success',
    summary: 'Visits, live visitors and conversion',
    syncLabel: 'Last visit',
    neverSyncedLabel: 'No visits yet',
    disabledConsequence: "Visits to your website aren't counted, and can't be added later.",
    keyReplacementConsequence:
      "The current script tag stops working at once. Visits aren't counted until your website has the new one.",
    features: [
      {
        icon: 'people-outline',
        title: 'Visits and live visitors',
        subtitle: 'On Overview and in the traffic report',
      },
      {
        icon: 'trending-up-outline',
        title: 'Conversion rate',
        subtitle: 'Orders from your online store per visit',
      },
      {
        icon: 'shield-checkmark-outline',
        title: 'No cookies',
        subtitle: 'And no IP address is stored',
      },
      {
        icon: 'code-slash-outline',
        title: 'One script tag',
        subtitle: 'You paste it into the pages of your website',
      },
    ],
  },
  customer_portal: {
    name: 'Customer portal',
    icon: 'link-outline',
    tone: 'accent',
    summary: 'Links to quotes, invoices and chat',
    syncLabel: 'Last used',
    neverSyncedLabel: 'Not used yet',
    disabledConsequence:
      "Customers can't open their links to see quotes and invoices or to chat with you.",
    features: [
      {
        icon: 'share-outline',
        title: 'Nothing to set up',
        subtitle: "Sending a quote shares that customer's private link",
      },
      {
        icon: 'document-text-outline',
        title: 'Quotes and invoices',
        subtitle: 'Customers see only their own, without a password',
      },
      {
        icon: 'chatbubbles-outline',
        title: 'Chat',
        subtitle: 'Their messages, photos and files arrive in Chats',
      },
    ],
  },
};

export function isIntegrationKind(text: string): text is IntegrationKind {
  return Object.keys(INTEGRATION_KINDS).includes(text);
}
