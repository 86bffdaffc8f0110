import type { ReactElement } from 'react';

import type { TeamMember } from '@/api/generated';
import { ActionRow } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useTextSharing } from '@/features/contact';

import { useStoreAddress } from '../hooks/useStoreAddress';

export function ShareSignInRow({ member }: { member: TeamMember }): ReactElement {
  const { store } = useSession();
  const storeAddress = useStoreAddress();
  const { shareText } = useTextSharing();
  const message = [
    `Sign in to ${store.name} with the Tillside app.`,
    `Store address: ${storeAddress}`,
    `E-mail: ${member.email}`,
    "I'll give you the password separately.",
  ].join('\n');

  return (
    <ActionRow
      icon="share-outline"
      label="Share sign-in details"
      onPress={() => shareText(message)}
    />
  );
}
