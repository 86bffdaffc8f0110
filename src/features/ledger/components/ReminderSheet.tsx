import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CustomerContact } from '@/api/generated';
import { ActionSheet } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useTextSharing } from '@/features/contact';

interface ReminderSheetProps {
  customer: CustomerContact;
  overdueSentence: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ReminderSheet({
  customer,
  overdueSentence,
  ...sheetProps
}: ReminderSheetProps): ReactElement {
  const { store } = useSession();
  const { shareText } = useTextSharing();
  const draft = `Hello ${customer.name}, this is a reminder from ${store.name.replace(/\.$/, '')}. ${overdueSentence} Could you tell us when to expect it? Thank you.`;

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
          onPress: () => shareText(draft),
        },
      ]}
    />
  );
}
