import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CustomerContact } from '@/api/generated';
import { IconButton } from '@/components/ui';
import { useContactLinks } from '@/features/contact';

/** Call and chat buttons, for the `controls` of a customer's row. */
export function ContactButtons({ customer }: { customer: CustomerContact }): ReactElement {
  const { id, name, phone, isGuest } = customer;
  const { callPhone } = useContactLinks();
  return (
    <>
      {phone ? (
        <IconButton
          variant="tinted"
          icon="call-outline"
          accessibilityLabel={`Call ${name}`}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      {!isGuest && (
        <IconButton
          variant="tinted"
          icon="chatbubble-outline"
          accessibilityLabel={`Chat with ${name}`}
          onPress={() => router.push(`/chats/${id}`)}
        />
      )}
    </>
  );
}
