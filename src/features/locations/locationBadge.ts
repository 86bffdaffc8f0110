import type { LocationSummary } from '@/api/generated';
import type { BadgeProps } from '@/components/ui';

export function getLocationBadge({ active, isDefault }: LocationSummary): BadgeProps | undefined {
  if (!active) return { label: 'Inactive', tone: 'neutral' };
  return isDefault ? { label: 'Default', tone: 'info' } : undefined;
}
