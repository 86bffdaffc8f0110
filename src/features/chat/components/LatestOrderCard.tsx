import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { OrderSummary } from '@/api/generated';
import { Card, Row } from '@/components/ui';
import { getRowBadge, ORDER_STATUSES } from '@/features/orders';
import { joinMetadata, useFormatters } from '@/utils';

export function LatestOrderCard({ order }: { order: OrderSummary }): ReactElement | null {
  const { formatMoney } = useFormatters();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // A small phone has no room for the card, the keyboard and the messages together.
  if (isKeyboardVisible) return null;

  const badge = getRowBadge(order);
  return (
    <View className="px-4 pb-2 pt-3">
      <Card>
        <Row
          icon={ORDER_STATUSES[order.status].icon}
          tone={badge.tone}
          title={`Latest order ${order.number}`}
          subtitle={joinMetadata(formatMoney(order.total), badge.label)}
          onPress={() => router.push(`/orders/${order.id}`)}
        />
      </Card>
    </View>
  );
}
