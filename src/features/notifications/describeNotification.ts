import type { UserNotification } from '@/api/generated';
import {
  addCalendarDays,
  formatNumber,
  joinMetadata,
  type CalendarDate,
  type Formatters,
} from '@/utils';

interface NotificationDescription {
  title: string;
  body: string;
  /** The route of the notification's record. */
  pathname: string;
}

// A past date does not mean "expired": the quote may have been converted or extended since.
function describeExpiry(expiryDate: CalendarDate, formatters: Formatters): string {
  const verb = formatters.countDaysFromToday(expiryDate) < 0 ? 'Was due to expire' : 'Expires';
  return `${verb} ${formatters.formatInlineDate(expiryDate)}`;
}

/** Words a notification for the list and the alert. Names come last, so truncation cuts no figure. */
export function describeNotification(
  { content, createdAt }: UserNotification,
  formatters: Formatters,
): NotificationDescription {
  const { formatMoney, toCalendarDate } = formatters;
  switch (content.type) {
    case 'new_order':
      return {
        title: `New order ${content.orderNumber}`,
        body: joinMetadata(formatMoney(content.total), content.customerName),
        pathname: `/orders/${content.orderId}`,
      };
    case 'failed_payment':
      return {
        title: 'Payment failed',
        body: joinMetadata(
          content.orderNumber,
          formatMoney(content.amountDue),
          content.customerName,
        ),
        pathname: `/orders/${content.orderId}`,
      };
    case 'quote_expiring': {
      const expiryDate = addCalendarDays(toCalendarDate(createdAt), content.daysLeft);
      return {
        title: `Quote ${content.quoteNumber} expiring`,
        body: joinMetadata(describeExpiry(expiryDate, formatters), content.customerName),
        pathname: `/quotes/${content.quoteId}`,
      };
    }
    case 'new_chat_message':
      return {
        title: content.customerName,
        body: content.preview,
        pathname: `/chats/${content.customerId}`,
      };
    case 'low_stock': {
      const hasStock = content.available > 0;
      return {
        title: hasStock ? 'Low stock' : 'Out of stock',
        body: joinMetadata(
          hasStock && `${formatNumber(content.available)} left`,
          content.productName,
        ),
        pathname: `/products/${content.productId}`,
      };
    }
  }
}
