import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CardSection, Money, Row, Text, TextLink } from '@/components/ui';
import {
  getEntryHref,
  KIND_LABELS,
  summarizeEntry,
  useEntryActions,
  type QueueEntry,
} from '@/features/offline';
import { joinMetadata, useFormatters } from '@/utils';

import { useEntryStatus } from '../hooks/useEntryStatus';

export function UnsentCard({ entry }: { entry: QueueEntry }): ReactElement {
  const { icon, tone, title, metadata, amount } = summarizeEntry(entry, useFormatters());
  const statusMessage = useEntryStatus(entry);
  const { resolve, edit, discard } = useEntryActions(entry);

  return (
    <Card>
      <Row
        icon={icon}
        tone={tone}
        title={title}
        subtitle={joinMetadata(KIND_LABELS[entry.kind], metadata)}
        trailing={amount !== undefined && <Money amount={amount} />}
        hasChevron={false}
        onPress={() => router.push(getEntryHref(entry.id))}
      />
      <CardSection className="gap-3">
        <Text variant="metadata" tone={entry.status === 'rejected' ? 'danger' : 'muted'}>
          {statusMessage}
        </Text>
        <View className="flex-row flex-wrap gap-6">
          {resolve && <TextLink {...resolve} weight="semibold" />}
          {edit && <TextLink {...edit} weight="semibold" />}
          {discard && <TextLink {...discard} weight="semibold" tone="danger" />}
        </View>
      </CardSection>
    </Card>
  );
}
