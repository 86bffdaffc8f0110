import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CardSection, Row, Text, TextLink } from '@/components/ui';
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
  const formatters = useFormatters();
  const { icon, tone, title, metadata, amount } = summarizeEntry(entry, formatters);
  const statusMessage = useEntryStatus(entry);
  const { resolve, edit, discard } = useEntryActions(entry);

  return (
    <Card>
      <Row
        icon={icon}
        tone={tone}
        title={title}
        titleLineCount={2}
        subtitle={joinMetadata(
          KIND_LABELS[entry.kind],
          amount !== undefined && formatters.formatMoney(amount),
          metadata,
        )}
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
