import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, SectionHeader, Text, type Action } from '@/components/ui';

interface RecordSectionProps {
  title: string;
  action?: Action;
  emptyText: string;
  children: ReactElement[];
}

export function RecordSection({
  title,
  action,
  emptyText,
  children,
}: RecordSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} action={action} />
      {children.length > 0 ? (
        <View className="gap-2">{children}</View>
      ) : (
        <Card padded>
          <Text tone="muted">{emptyText}</Text>
        </Card>
      )}
    </>
  );
}
