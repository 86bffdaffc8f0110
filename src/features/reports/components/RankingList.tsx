import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PagedList } from '@/api';
import { EmptyState, RecordRow, Text, type IconName, type RecordRowProps } from '@/components/ui';
import { PagedListBody } from '@/features/navigation';
import { formatNumber } from '@/utils';

import { NO_DATA_MESSAGE } from '../periods';
import { RankBar } from './RankBar';

function RankTile({ rank }: { rank: number }): ReactElement {
  return (
    <View className="min-h-10 min-w-10 items-center justify-center rounded-control bg-info-tint px-1">
      <Text weight="semibold" tone="info" accessibilityLabel={`Rank ${rank}`}>
        {formatNumber(rank)}
      </Text>
    </View>
  );
}

interface RankingListProps<Item> {
  list: PagedList<Item>;
  /** Returns the value by which the list is sorted. */
  getValue: (item: Item) => number;
  getRowProps: (item: Item) => RecordRowProps;
  header?: ReactElement;
  emptyIcon: IconName;
  emptyMessage: string;
}

export function RankingList<Item>(props: RankingListProps<Item>): ReactElement {
  const { list, getValue, getRowProps, header, emptyIcon, emptyMessage } = props;
  const items = useMemo(
    () => list.items.map((item, index) => ({ item, rank: index + 1 })),
    [list.items],
  );
  const topValue = items[0] ? getValue(items[0].item) : 0;

  return (
    <PagedListBody
      list={{ ...list, items }}
      header={header}
      getKey={({ rank }) => String(rank)}
      renderItem={({ item, rank }) => (
        <RecordRow
          {...getRowProps(item)}
          leading={<RankTile rank={rank} />}
          footer={<RankBar value={getValue(item)} topValue={topValue} />}
        />
      )}
      emptyState={<EmptyState icon={emptyIcon} title={NO_DATA_MESSAGE} message={emptyMessage} />}
    />
  );
}
