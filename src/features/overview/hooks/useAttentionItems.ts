import type { Href } from 'expo-router';

import type { Attention } from '@/api/generated';
import type { IconName } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import type { Tone } from '@/theme';
import { formatCount, joinMetadata, useFormatters } from '@/utils';

interface AttentionItem {
  count: number;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  href: Href;
}

/** Returns what needs attention, most urgent first. */
export function useAttentionItems(attention: Attention): AttentionItem[] {
  const { formatMoney, countDaysFromToday } = useFormatters();
  const { canManagePayments } = usePermissions();
  const { overdueInvoiceCount, oldestDueDate, failedPaymentCount } = attention;
  const { expiringQuoteCount, unassignedPaymentCount, lowStockCount } = attention;

  const items: AttentionItem[] = [
    {
      count: overdueInvoiceCount,
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: `${formatCount(overdueInvoiceCount, 'invoice')} overdue`,
      subtitle: joinMetadata(
        formatMoney(attention.overdueAmount),
        oldestDueDate && `oldest ${formatCount(-countDaysFromToday(oldestDueDate), 'day')}`,
      ),
      href: '/payments?view=invoices&filter=overdue',
    },
    {
      count: failedPaymentCount,
      icon: 'card-outline',
      tone: 'danger',
      title: formatCount(failedPaymentCount, 'failed payment'),
      subtitle: 'Ask for another way to pay',
      href: '/orders?status=failed_payment',
    },
    {
      count: expiringQuoteCount,
      icon: 'hourglass-outline',
      tone: 'warning',
      title: `${formatCount(expiringQuoteCount, 'quote expires', 'quotes expire')} within 7 days`,
      subtitle: `${formatMoney(attention.expiringQuoteTotal)} in total`,
      href: '/quotes/expiring',
    },
    {
      count: canManagePayments ? unassignedPaymentCount : 0,
      icon: 'wallet-outline',
      tone: 'info',
      title: `${formatCount(unassignedPaymentCount, 'payment')} to assign`,
      subtitle: `${formatMoney(attention.unappliedAmount)} unapplied`,
      href: '/payments?view=payments&filter=unassigned',
    },
    {
      count: lowStockCount,
      icon: 'cube-outline',
      tone: 'accent',
      title: `${formatCount(lowStockCount, 'product')} low on stock`,
      subtitle: 'Time to restock',
      href: '/products?filter=low_stock',
    },
  ];
  return items.filter((item) => item.count > 0);
}
