import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { QuoteGroup } from '@/api/generated';
import { Icon, SectionHeader } from '@/components/ui';
import { formatCount, formatNumber, joinMetadata, useFormatters } from '@/utils';

import { QUOTE_STATUSES } from '../quoteStatuses';

interface GroupHeaderProps {
  group: QuoteGroup;
  isExpanded: boolean;
  onToggle: () => void;
}

export function GroupHeader({ group, isExpanded, onToggle }: GroupHeaderProps): ReactElement {
  const { label } = QUOTE_STATUSES[group.status];
  const total = useFormatters().formatMoney(group.total);
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      accessibilityLabel={`${label}, ${formatCount(group.count, 'quote')}, ${total}`}
      onPress={onToggle}
      className="-mb-2 -mt-1 min-h-11 flex-row items-center gap-1.5 active:opacity-50"
    >
      <SectionHeader
        title={label}
        trailingText={joinMetadata(formatNumber(group.count), total)}
        className="flex-1 pb-1"
      />
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
    </Pressable>
  );
}
