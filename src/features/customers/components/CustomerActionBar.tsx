import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionBar } from '@/components/layout';
import { Button } from '@/components/ui';

export function CustomerActionBar({ customerId }: { customerId: string }): ReactElement {
  return (
    <ActionBar>
      <Button
        variant="secondary"
        label="New quote"
        onPress={() => router.push(`/quotes/new?customerId=${customerId}`)}
      />
      <Button
        label="New order"
        onPress={() => router.push(`/orders/new?customerId=${customerId}`)}
      />
    </ActionBar>
  );
}
