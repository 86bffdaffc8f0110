import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Attention } from '@/api/generated';
import { Card, Row, SectionHeader } from '@/components/ui';

import { useAttentionItems } from '../hooks/useAttentionItems';

interface AttentionSectionProps {
  attention: Attention;
  isHiddenWhenEmpty: boolean;
}

export function AttentionSection({
  attention,
  isHiddenWhenEmpty,
}: AttentionSectionProps): ReactElement | null {
  const items = useAttentionItems(attention);
  if (items.length === 0 && isHiddenWhenEmpty) return null;

  return (
    <>
      <SectionHeader title="Needs attention" />
      <Card>
        {items.map(({ icon, tone, title, subtitle, href }) => (
          <Row
            key={icon}
            icon={icon}
            tone={tone}
            title={title}
            subtitle={subtitle}
            onPress={() => router.navigate(href)}
          />
        ))}
        {items.length === 0 && (
          <Row
            icon="checkmark-done-outline"
            tone="success"
            title="You're all caught up"
            subtitle="Nothing is overdue, expiring or low on stock"
          />
        )}
      </Card>
    </>
  );
}
