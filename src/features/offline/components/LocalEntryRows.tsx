import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, RecordRow, Text } from '@/components/ui';
import { useFormatters } from '@/utils';

import { describeRejection, summarizeEntry } from '../describeEntry';
import { getEntryHref, getRecordHref } from '../entryRoutes';
import type { LocalEntry } from '../queue/sentEntries';

// A list header is not virtualised; the unsent list is.
const MAX_ROW_COUNT = 30;

function LocalEntryRow({ entry }: { entry: LocalEntry }): ReactElement {
  const formatters = useFormatters();
  const reason = describeRejection(entry, formatters);
  const href =
    entry.sentAt === undefined ? getEntryHref(entry.id) : getRecordHref(entry.kind, entry.id);

  return (
    <RecordRow
      {...summarizeEntry(entry, formatters)}
      footer={
        reason !== null && (
          <Text variant="metadata" tone="danger">
            {reason} <Text weight="semibold">Review {entry.kind}</Text>
          </Text>
        )
      }
      onPress={() => router.push(href)}
    />
  );
}

/** Draws the result of `useLocalEntries` at the top of a list. */
export function LocalEntryRows({ entries }: { entries: LocalEntry[] }): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <View className="-mb-1 gap-2">
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <LocalEntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length > MAX_ROW_COUNT && (
        <Button variant="text" label="See all unsent" onPress={() => router.push('/unsent')} />
      )}
    </View>
  );
}
