import { useQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getUnreadCountsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Card, Icon, IconTile, MetadataText, Text, type IconName } from '@/components/ui';
import { useIsLargeText } from '@/hooks';
import type { Tone } from '@/theme';
import { formatNumber } from '@/utils';

interface SectionTileProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  href: Href;
}

function SectionTile({ title, subtitle, icon, tone, href }: SectionTileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card
      padded
      className={isLargeText ? undefined : 'flex-1'}
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={() => router.push(href)}
    >
      <View className="flex-row items-center justify-between">
        <IconTile icon={icon} tone={tone} />
        <Icon name="chevron-forward" size={16} tone="muted" />
      </View>
      <View>
        <Text weight="medium">{title}</Text>
        <MetadataText>{subtitle}</MetadataText>
      </View>
    </Card>
  );
}

export function SectionTiles({ lowStockCount }: { lowStockCount?: number }): ReactElement {
  const unreadCount = useQuery(getUnreadCountsOptions()).data?.messages;
  const rowClassName = useIsLargeText() ? 'gap-2.5' : 'flex-row gap-2.5';

  return (
    <View className="gap-2.5">
      <View className={rowClassName}>
        <SectionTile
          title="Customers"
          subtitle="and companies"
          icon="people-outline"
          tone="accent"
          href="/customers"
        />
        <SectionTile
          title="Products"
          subtitle={
            lowStockCount ? `${formatNumber(lowStockCount)} low on stock` : 'Prices and stock'
          }
          icon="cube-outline"
          tone="info"
          href="/products"
        />
      </View>
      <View className={rowClassName}>
        <SectionTile
          title="Reports"
          subtitle="Sales and traffic"
          icon="bar-chart-outline"
          tone="warning"
          href="/reports"
        />
        <SectionTile
          title="Chats"
          subtitle={unreadCount ? `${formatNumber(unreadCount)} unread` : 'with customers'}
          icon="chatbubbles-outline"
          tone="success"
          href="/chats"
        />
      </View>
    </View>
  );
}
