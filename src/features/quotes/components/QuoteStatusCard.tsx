import type { ReactElement } from 'react';

import type { Quote, QuoteStatus } from '@/api/generated';
import { AmountHeader, Card, Notice, StatusStepper } from '@/components/ui';
import { joinMetadata, useFormatters, type Formatters } from '@/utils';

import { getDisplayedStatus, getExpiryBadge, isOpenStatus, QUOTE_STATUSES } from '../quoteStatuses';

const STEP_STATUSES: QuoteStatus[] = ['in_progress', 'sent', 'accepted', 'converted'];
const STEP_LABELS = STEP_STATUSES.map((status) => QUOTE_STATUSES[status].label);

interface StatusProps {
  quote: Quote;
  status: QuoteStatus;
}

function getLastOpenStatus({ history, sentAt }: Quote): QuoteStatus {
  if (history.some((entry) => entry.type === 'accepted')) return 'accepted';
  return sentAt === null ? 'in_progress' : 'sent';
}

function QuoteStepper({ quote, status }: StatusProps): ReactElement {
  return STEP_STATUSES.includes(status) ? (
    <StatusStepper steps={STEP_LABELS} currentIndex={STEP_STATUSES.indexOf(status)} />
  ) : (
    <StatusStepper
      steps={STEP_LABELS}
      currentIndex={STEP_STATUSES.indexOf(getLastOpenStatus(quote)) + 1}
      interruption={QUOTE_STATUSES[status]}
    />
  );
}

function ReadOnlyNotice({ quote, status }: StatusProps): ReactElement {
  const message =
    status === 'converted'
      ? `This quote became order ${quote.orderNumber} and is now read-only.`
      : `This quote is ${status} and read-only. Duplicate it to offer it again.`;
  return <Notice tone="neutral" icon="lock-closed-outline" message={message} />;
}

function describeDates({ quote, status }: StatusProps, { formatInlineDate }: Formatters): string {
  const expiryDate = formatInlineDate(quote.expiresAt);
  if (status === 'expired') return `Was valid through ${expiryDate}`;
  return joinMetadata(
    `Created ${formatInlineDate(quote.createdAt)}`,
    isOpenStatus(status) && `expires ${expiryDate}`,
  );
}

export function QuoteStatusCard({ quote }: { quote: Quote }): ReactElement {
  const formatters = useFormatters();
  const { countDaysFromToday, formatRelativeDays } = formatters;
  const daysLeft = countDaysFromToday(quote.expiresAt);
  const status = getDisplayedStatus(quote.status, daysLeft);
  const expiryBadge = getExpiryBadge(status, daysLeft);

  return (
    <>
      <Card padded>
        <AmountHeader
          amount={quote.total}
          badge={QUOTE_STATUSES[status]}
          metadata={describeDates({ quote, status }, formatters)}
        />
        <QuoteStepper quote={quote} status={status} />
      </Card>
      {expiryBadge && (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          message={`Expires ${formatRelativeDays(quote.expiresAt).toLowerCase()}. After that day it can't become an order.`}
        />
      )}
      {!isOpenStatus(status) && <ReadOnlyNotice quote={quote} status={status} />}
    </>
  );
}
