import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import type { TrafficFigures } from '@/api/generated';
import { Badge, Card, Icon, MetadataText, SplitLine, StatGroup, Text } from '@/components/ui';
import { formatNumber } from '@/utils';

import { formatConversionRate } from '../conversionRate';

interface TrafficCardProps {
  traffic: TrafficFigures;
  onPress: () => void;
}

function TrafficBadge({ isTrafficSetUp, liveVisitors }: TrafficFigures): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isTrafficSetUp) return <Badge label="Not set up" tone="neutral" />;
  if (!isOnline) return null;
  const tone = liveVisitors > 0 ? 'success' : 'neutral';
  return <Badge label={`${formatNumber(liveVisitors)} online now`} tone={tone} />;
}

export function TrafficCard({ traffic, onPress }: TrafficCardProps): ReactElement {
  return (
    <Card padded onPress={onPress}>
      <SplitLine
        trailing={
          <View className="flex-row items-center gap-1.5">
            <TrafficBadge {...traffic} />
            <Icon name="chevron-forward" size={16} tone="muted" />
          </View>
        }
      >
        <Text variant="heading">Traffic</Text>
      </SplitLine>
      {traffic.isTrafficSetUp ? (
        <StatGroup
          stats={[
            { label: 'Site visits', value: formatNumber(traffic.visits) },
            { label: 'Conversion', value: formatConversionRate(traffic) },
            { label: 'Registered users', value: formatNumber(traffic.registeredUsers) },
          ]}
        />
      ) : (
        <MetadataText>See how many people visit your online store, and how many buy.</MetadataText>
      )}
    </Card>
  );
}
