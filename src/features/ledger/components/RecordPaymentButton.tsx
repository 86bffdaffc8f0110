import type { ReactElement } from 'react';

import { useIsOnline } from '@/api';
import { Button } from '@/components/ui';

import { openPaymentEditor, type PaymentEditorParams } from '../ledgerRoutes';

export function RecordPaymentButton(params: PaymentEditorParams): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Button label="Record payment" disabled={!isOnline} onPress={() => openPaymentEditor(params)} />
  );
}
