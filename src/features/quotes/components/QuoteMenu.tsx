import type { ReactElement } from 'react';

import type { Quote } from '@/api/generated';
import { MoreActionsButton } from '@/components/layout';
import { ActionSheet, useConfirm } from '@/components/ui';
import { useShareQuote } from '@/features/documents';
import { useDisclosure } from '@/hooks';

import { useQuoteActions } from '../hooks/useQuoteActions';

export function QuoteMenu({ quote }: { quote: Quote }): ReactElement {
  const { isReadOnly, isPermitted, applyTransition, offlineReason, openEditor, openDuplicate } =
    useQuoteActions(quote);
  const shareQuote = useShareQuote();
  const confirm = useConfirm();
  const menu = useDisclosure();
  const isOffered = quote.sentAt !== null && !isReadOnly;
  const offlineState = offlineReason !== undefined && {
    disabled: true,
    description: offlineReason,
  };

  async function cancelAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this quote?',
      message: "It can no longer be accepted or become an order. This can't be undone.",
      confirmLabel: 'Cancel quote',
      cancelLabel: 'Keep quote',
      isDestructive: true,
    });
    if (isConfirmed) applyTransition({ action: 'cancel' });
  }

  return (
    <>
      <MoreActionsButton onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={`Quote ${quote.number}`}
        actions={[
          isPermitted('edit') && {
            label: 'Edit quote',
            icon: 'create-outline',
            description: isOffered ? "You'll need to send it again" : undefined,
            onPress: openEditor,
            ...offlineState,
          },
          isOffered && {
            label: 'Share again',
            icon: 'share-outline',
            onPress: () => shareQuote(quote),
            ...offlineState,
          },
          { label: 'Duplicate quote', icon: 'copy-outline', onPress: openDuplicate },
          isPermitted('cancel') && {
            label: 'Cancel quote',
            icon: 'close-circle-outline',
            tone: 'danger',
            onPress: cancelAfterConfirmation,
            ...offlineState,
          },
        ]}
      />
    </>
  );
}
