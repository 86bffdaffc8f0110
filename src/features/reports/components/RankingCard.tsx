import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card, Money, SectionHeader, SplitLine, Text } from '@/components/ui';
import { useFormatters } from '@/utils';

import { NO_DATA_MESSAGE } from '../periods';
import { RankBar } from './RankBar';

interface RankingCardProps {
  recordsName: 'products' | 'customers';
  /** Largest amount first. */
  entries: { id: string; name: string; amount: number }[];
  onPressEntry: (id: string) => void;
  onSeeAll: () => void;
}

export function RankingCard(props: RankingCardProps): ReactElement {
  const { recordsName, entries, onPressEntry, onSeeAll } = props;
  const { formatMoney } = useFormatters();
  const topAmount = entries[0]?.amount ?? 0;

  return (
    <Card padded>
      <SectionHeader
        title={`Top ${recordsName}`}
        action={{
          label: 'See all',
          accessibilityLabel: `See all ${recordsName}`,
          onPress: onSeeAll,
        }}
      />
      {entries.length === 0 ? (
        <Text tone="muted">{NO_DATA_MESSAGE}</Text>
      ) : (
        <View className="-mb-1">
          {entries.map(({ id, name, amount }) => (
            <Pressable
              key={id}
              role="button"
              accessibilityLabel={`${name}, ${formatMoney(amount)}`}
              onPress={() => onPressEntry(id)}
              className="min-h-11 justify-center gap-1 py-1 active:opacity-50"
            >
              <SplitLine trailing={<Money amount={amount} />}>
                <Text numberOfLines={2}>{name}</Text>
              </SplitLine>
              <RankBar value={amount} topValue={topAmount} />
            </Pressable>
          ))}
        </View>
      )}
    </Card>
  );
}
