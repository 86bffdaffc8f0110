import type { NotificationType } from '@/api/generated';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

interface TypeAppearance {
  icon: IconName;
  tone: Tone;
  /** For a summary: "3 new orders". */
  noun: string;
  settingTitle: string;
  settingSubtitle: string;
}

export const NOTIFICATION_TYPES: Record<NotificationType, TypeAppearance> = {
  new_order: {
    icon: 'receipt-outline',
    tone: 'info',
    noun: 'new order',
    settingTitle: 'New orders',
    settingSubtitle: 'From your online store or team',
  },
  failed_payment: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    noun: 'failed payment',
    settingTitle: 'Failed payments',
    settingSubtitle: "A payment doesn't go through",
  },
  quote_expiring: {
    icon: 'hourglass-outline',
    tone: 'warning',
    noun: 'quote reminder',
    settingTitle: 'Expiring quotes',
    settingSubtitle: '7 days and 1 day before expiry',
  },
  new_chat_message: {
    icon: 'chatbubbles-outline',
    tone: 'success',
    noun: 'chat message',
    settingTitle: 'Chat messages',
    settingSubtitle: 'A customer writes to your store',
  },
  low_stock: {
    icon: 'cube-outline',
    tone: 'accent',
    noun: 'low-stock warning',
    settingTitle: 'Low stock',
    settingSubtitle: 'A product is about to run out',
  },
};
