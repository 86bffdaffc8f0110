import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LocationStock } from '@/api/generated';
import { Card, CardSection, Row, SectionHeader, StatGroup, Text } from '@/components/ui';
import { describeAvailability, type ListedProduct } from '@/features/pickers';
import { formatNumber } from '@/utils';

function LocationStockCard({ level }: { level: LocationStock }): ReactElement {
  const { locationId, locationName, onHand, reserved, available } = level;
  return (
    <Card>
      <Row
        icon="location-outline"
        title={locationName}
        onPress={() => router.push(`/locations/${locationId}`)}
      />
      <CardSection>
        <StatGroup
          stats={[
            { label: 'On hand', value: formatNumber(onHand) },
            { label: 'Reserved', value: formatNumber(reserved) },
            {
              label: 'Available',
              value: formatNumber(available),
              tone: available > 0 ? 'default' : 'danger',
            },
          ]}
        />
      </CardSection>
    </Card>
  );
}

export function StockSection({ product }: { product: ListedProduct }): ReactElement {
  const { available, stock = [] } = product;
  return (
    <>
      <SectionHeader title="Stock" trailingText={describeAvailability(available)} />
      {stock.length > 0 ? (
        <View className="gap-2">
          {stock.map((level) => (
            <LocationStockCard key={level.locationId} level={level} />
          ))}
        </View>
      ) : (
        <Card padded>
          <Text tone="muted">
            {available === null
              ? "Orders don't reserve or deduct this product's stock."
              : 'Stock per location will appear when you reconnect.'}
          </Text>
        </Card>
      )}
    </>
  );
}
