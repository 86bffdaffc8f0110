import type { LedgerEntryType } from '@/api/generated';
import type { TimelineEntry } from '@/components/ui';

interface EntryAppearance extends Pick<TimelineEntry, 'icon' | 'tone'> {
  /** Follows the amount: "$40.00 refunded". */
  outcome: string;
}

export const LEDGER_ENTRY_APPEARANCES: Record<LedgerEntryType, EntryAppearance> = {
  allocation: { icon: 'checkmark-circle-outline', tone: 'success', outcome: 'assigned' },
  allocation_reversal: { icon: 'arrow-undo-outline', tone: 'neutral', outcome: 'unassigned' },
  payment_refund: { icon: 'return-down-back-outline', tone: 'warning', outcome: 'refunded' },
  payment_void: { icon: 'close-circle-outline', tone: 'danger', outcome: 'voided' },
  order_refund: { icon: 'return-down-back-outline', tone: 'warning', outcome: 'refunded' },
  write_off: { icon: 'remove-circle-outline', tone: 'warning', outcome: 'written off' },
  write_off_reversal: {
    icon: 'arrow-undo-outline',
    tone: 'neutral',
    outcome: 'write-off reversed',
  },
};
