import type { ReactElement } from 'react';

import type { Quote, QuoteStatus } from '@/api/generated';
import { AmountHeader, Card, Notice, StatusStepper } from '@/components/ui';
import { joinMetadata, useFormatters } from '@/utils';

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

export function QuoteStatusCard({ quote }: { quote: Quote }): ReactElement {
  const { countDaysFromToday, formatDateTime, formatInlineDate, formatRelativeDays } =
    useFormatters();
  const daysLeft = countDaysFromToday(quote.expiresAt);
  const status = getDisplayedStatus(quote.status, daysLeft);
  const expiryBadge = getExpiryBadge(status, daysLeft);
  const expiryText = `${isOpenStatus(status) ? 'expires' : 'was valid until'} ${formatInlineDate(quote.expiresAt)}`;

  return (
    <>
      <Card padded>
        <AmountHeader
          amount={quote.total}
          badge={QUOTE_STATUSES[status]}
          metadata={joinMetadata(formatDateTime(quote.createdAt), expiryText)}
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
