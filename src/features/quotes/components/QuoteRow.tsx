import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { QuoteStatus, QuoteSummary } from '@/api/generated';
import { RecordRow, type BadgeProps } from '@/components/ui';
import { formatCount, joinMetadata, useFormatters, type Formatters } from '@/utils';

import { getDisplayedStatus, getExpiryBadge, isOpenStatus, QUOTE_STATUSES } from '../quoteStatuses';

interface QuoteRowProps {
  quote: QuoteSummary;
  /** The row is under a heading that names its status. */
  isGrouped?: boolean;
  /** Makes the number the title, in a list of one customer's quotes. */
  hidesCustomer?: boolean;
}

function getStatusBadge(status: QuoteStatus, isGrouped: boolean): BadgeProps | undefined {
  if (!isGrouped || !isOpenStatus(status)) return QUOTE_STATUSES[status];
  return status === 'accepted' ? { label: 'Ready to convert', tone: 'success' } : undefined;
}

function describeDate(
  quote: QuoteSummary,
  status: QuoteStatus,
  { formatInlineDate }: Formatters,
): string {
  if (isOpenStatus(status)) return `expires ${formatInlineDate(quote.expiresAt)}`;
  if (status === 'expired') return `expired ${formatInlineDate(quote.expiresAt)}`;
  return `created ${formatInlineDate(quote.createdAt)}`;
}

export function QuoteRow({ quote, isGrouped = false, hidesCustomer }: QuoteRowProps): ReactElement {
  const formatters = useFormatters();
  const daysLeft = formatters.countDaysFromToday(quote.expiresAt);
  const status = getDisplayedStatus(quote.status, daysLeft);
  const { label, icon, tone } = QUOTE_STATUSES[status];
  const expiryBadge = getExpiryBadge(status, daysLeft);
  const badge = expiryBadge ?? getStatusBadge(status, isGrouped);

  return (
    <RecordRow
      icon={expiryBadge ? 'hourglass-outline' : icon}
      iconLabel={badge?.label === label ? undefined : label}
      tone={expiryBadge ? 'warning' : tone}
      title={hidesCustomer ? quote.number : quote.customerName}
      metadata={joinMetadata(
        hidesCustomer ? formatCount(quote.itemCount, 'item') : quote.number,
        describeDate(quote, status, formatters),
      )}
      badge={badge}
      amount={quote.total}
      onPress={() => router.push(`/quotes/${quote.id}`)}
    />
  );
}
