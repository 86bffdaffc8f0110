import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { CatalogCustomer } from '@/api/generated';
import { Icon, Text, type IconName } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { useContactLinks } from '@/features/contact';
import { useIsLargeText } from '@/hooks';

interface QuickActionProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

function QuickAction({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: QuickActionProps): ReactElement {
  const basisClassName = useIsLargeText() ? 'basis-2/5' : 'basis-0';
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className={`grow items-center gap-0.5 rounded-control bg-info-tint py-2 active:opacity-60 ${basisClassName}`}
    >
      <Icon name={icon} size={22} tone="info" />
      <Text variant="caption" weight="medium" tone="info">
        {label}
      </Text>
    </Pressable>
  );
}

export function QuickActions({
  customer,
  isGuest,
}: {
  customer: CatalogCustomer;
  isGuest: boolean;
}): ReactElement {
  const { id, phone, email } = customer;
  const { callPhone, composeEmail } = useContactLinks();
  const { canManagePayments } = usePermissions();

  return (
    <View className="mt-1.5 flex-row flex-wrap gap-2">
      {phone !== null && (
        <QuickAction icon="call-outline" label="Call" onPress={() => callPhone(phone)} />
      )}
      {email !== null && (
        <QuickAction
          icon="mail-outline"
          label="E-mail"
          accessibilityLabel="Send e-mail"
          onPress={() => composeEmail(email)}
        />
      )}
      {!isGuest && (
        <QuickAction
          icon="chatbubbles-outline"
          label="Chat"
          onPress={() => router.push(`/chats/${id}`)}
        />
      )}
      {canManagePayments && (
        <QuickAction
          icon="wallet-outline"
          label="Payment"
          accessibilityLabel="Record payment"
          onPress={() => router.push(`/payments/new?customerId=${id}`)}
        />
      )}
    </View>
  );
}
