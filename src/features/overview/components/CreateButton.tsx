import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionSheet, FloatingButton, type SheetAction } from '@/components/ui';
import { useDisclosure } from '@/hooks';

const CREATE_ACTIONS: SheetAction[] = [
  {
    label: 'New order',
    description: 'Sell now and invoice it',
    icon: 'cart-outline',
    tone: 'info',
    onPress: () => router.push('/orders/new'),
  },
  {
    label: 'New quote',
    description: 'Offer a price first',
    icon: 'document-text-outline',
    tone: 'warning',
    onPress: () => router.push('/quotes/new'),
  },
  {
    label: 'New customer',
    description: 'Save their contact details',
    icon: 'person-add-outline',
    tone: 'accent',
    onPress: () => router.push('/customers/new'),
  },
];

export function CreateButton(): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <FloatingButton accessibilityLabel="Create" onPress={sheet.open} />
      <ActionSheet
        title="Create"
        actions={CREATE_ACTIONS}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
