import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { MetadataText } from './MetadataText';
import { Text } from './Text';

export interface TimelineEntry {
  key: string;
  icon: IconName;
  tone?: Tone;
  title: string;
  /** When, and by whom: "Today, 10:02 AM · Sam". */
  metadata: string;
  /** Free text, such as a note or a reason. */
  body?: string | null;
}

/** A record's history as one card, in the order given. */
export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  return (
    <Card className="px-3.5 pt-3">
      {entries.map(({ key, icon, tone, title, metadata, body }, index) => (
        <View key={key} accessible className="flex-row gap-3">
          <View className="items-center">
            <IconTile icon={icon} tone={tone} />
            <View
              className={`min-h-3 w-0.5 grow ${index < entries.length - 1 ? 'bg-border' : 'bg-transparent'}`}
            />
          </View>
          <View className="flex-1 pb-3 pt-px">
            <Text weight="medium">{title}</Text>
            <MetadataText>{metadata}</MetadataText>
            {body ? (
              <View className="mt-1.5 rounded-control bg-surface-muted px-3 py-2">
                <Text selectable variant="label" weight="regular">
                  {body}
                </Text>
              </View>
            ) : null}
          </View>
        </View>
      ))}
    </Card>
  );
}
