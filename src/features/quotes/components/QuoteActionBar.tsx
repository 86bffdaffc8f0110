import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Quote, QuoteAction } from '@/api/generated';
import { ActionBar } from '@/components/layout';
import { Button } from '@/components/ui';

import { useQuoteActions } from '../hooks/useQuoteActions';
import { ConvertButton } from './ConvertButton';

export function QuoteActionBar({ quote }: { quote: Quote }): ReactElement {
  const { orderId, total } = quote;
  const {
    isReadOnly,
    isPermitted,
    applyTransition,
    pendingAction,
    offlineReason,
    openEditor,
    openDuplicate,
  } = useQuoteActions(quote);

  if (isReadOnly) {
    return (
      <ActionBar>
        <Button
          variant={orderId ? 'secondary' : 'primary'}
          label="Duplicate"
          onPress={openDuplicate}
        />
        {orderId !== null && (
          <Button label="View order" onPress={() => router.push(`/orders/${orderId}`)} />
        )}
      </ActionBar>
    );
  }

  function getButtonState(action: QuoteAction): { loading: boolean; disabled: boolean } {
    const isOtherPending = pendingAction !== undefined && pendingAction !== action;
    return {
      loading: pendingAction === action,
      disabled: offlineReason !== undefined || isOtherPending,
    };
  }

  return (
    <ActionBar disabledReason={offlineReason}>
      {isPermitted('send') && (
        <>
          <Button
            {...getButtonState('edit')}
            variant="secondary"
            label="Edit"
            onPress={openEditor}
          />
          <Button
            {...getButtonState('send')}
            label="Send quote"
            onPress={() => applyTransition({ action: 'send' })}
          />
        </>
      )}
      {isPermitted('accept') && (
        <Button
          {...getButtonState('accept')}
          variant="secondary"
          label="Mark accepted"
          onPress={() => applyTransition({ action: 'accept' })}
        />
      )}
      {isPermitted('convert') && (
        <ConvertButton
          {...getButtonState('convert')}
          total={total}
          onConvert={(locationId) => applyTransition({ action: 'convert', locationId })}
        />
      )}
    </ActionBar>
  );
}
