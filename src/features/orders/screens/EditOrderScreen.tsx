import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { updateOrder } from '@/api/generated';
import { getOrderOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EditDocumentScreen, toOrderInput } from '@/features/sales-documents';

export function EditOrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useQuery(getOrderOptions({ path: { id } }));
  return (
    <EditDocumentScreen
      kind="order"
      query={order}
      isEditable={order.data?.isEditable ?? false}
      sendUpdate={({ values, ...preconditions }) =>
        updateOrder({
          path: { id },
          body: { ...toOrderInput(values), ...preconditions },
          throwOnError: true,
        })
      }
    />
  );
}
