import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Invoice } from '@/api/generated';
import { ActionSheet, useFeedback } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useServices } from '@/services';
import { useFormatters } from '@/utils';

interface ReminderSheetProps {
  invoice: Invoice;
  isOpen: boolean;
  onClose: () => void;
}

export function ReminderSheet({ invoice, ...sheetProps }: ReminderSheetProps): ReactElement {
  const { customer, number, orderNumber, amountDue, dueDate } = invoice;
  const { store } = useSession();
  const { sharing } = useServices();
  const { showError } = useFeedback();
  const { formatFullDate, formatMoney } = useFormatters();

  const draft =
    `Hello ${customer.name}, this is a reminder from ${store.name}. ` +
    `Invoice ${number} for order ${orderNumber} was due on ${formatFullDate(dueDate)}, ` +
    `and ${formatMoney(amountDue)} is still unpaid. Could you tell us when to expect it? Thank you.`;

  return (
    <ActionSheet
      {...sheetProps}
      title="Send reminder"
      actions={[
        !customer.isGuest && {
          label: 'Write in chat',
          description: 'Edit the message before you send it',
          icon: 'chatbubbles-outline',
          tone: 'info',
          onPress: () =>
            router.push({
              pathname: '/chats/[customerId]',
              params: { customerId: customer.id, draft },
            }),
        },
        {
          label: 'Share message',
          description: 'By e-mail, text or another app',
          icon: 'share-outline',
          tone: 'info',
          onPress: () =>
            sharing.shareText(draft).catch(() => showError("Couldn't share the reminder.")),
        },
      ]}
    />
  );
}
