import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, type Action } from '@/components/ui';
import { usePermissions } from '@/features/auth';

export const ADD_PRODUCT_ACTION: Action = {
  label: 'Add product',
  icon: 'add',
  onPress: () => router.push('/products/new'),
};

export function NoProductsState({
  onAdd = ADD_PRODUCT_ACTION.onPress,
}: {
  onAdd?: Action['onPress'];
}): ReactElement {
  const { canManageStore } = usePermissions();
  return (
    <EmptyState
      icon="cube-outline"
      title="No products yet"
      message={
        canManageStore
          ? 'Add one here, import a CSV file or connect your online store.'
          : 'The store owner can add products or connect the online store.'
      }
      action={canManageStore ? { ...ADD_PRODUCT_ACTION, onPress: onAdd } : undefined}
    />
  );
}
