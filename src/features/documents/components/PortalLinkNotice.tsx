import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Notice } from '@/components/ui';

import { usePortalLink, type PortalCustomer } from '../hooks/usePortalLink';

/** Warns above a chat thread when the customer has no way to read it. */
export function PortalLinkNotice({ customer }: { customer: PortalCustomer }): ReactElement | null {
  const { status, shareAction } = usePortalLink(customer);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (!status || isKeyboardVisible || (status.enabled && status.lastOpenedAt)) return null;

  const linkMessage =
    status.linkCount === 0
      ? 'They need a link to read this chat.'
      : "They haven't opened their portal link yet.";
  return (
    <View className="px-4 pb-0.5 pt-3">
      {status.enabled ? (
        <Notice icon="link-outline" message={linkMessage} action={shareAction} />
      ) : (
        <Notice
          tone="warning"
          message="They can't read this chat while the portal is turned off."
        />
      )}
    </View>
  );
}
