import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/utils';

import type { ThreadRow } from '../../threadRows';
import { OutgoingMessageView } from './OutgoingMessageView';
import { StoredMessageView } from './StoredMessageView';

export function MessageRow({ row }: { row: ThreadRow }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View className="py-0.5">
      {row.separatorDate !== null && (
        <Text role="heading" variant="metadata" tone="muted" className="pb-2 pt-3 text-center">
          {formatDate(row.separatorDate)}
        </Text>
      )}
      {row.kind === 'stored' ? (
        <StoredMessageView message={row.message} endsGroup={row.endsGroup} />
      ) : (
        <OutgoingMessageView message={row.message} />
      )}
    </View>
  );
}
