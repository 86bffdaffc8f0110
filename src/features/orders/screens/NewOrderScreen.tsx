import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getOrderOptions } from '@/api/generated/@tanstack/react-query.gen';
import { NewDocumentScreen } from '@/features/sales-documents';

export function NewOrderScreen(): ReactElement {
  const { reorderId = '' } = useLocalSearchParams<{ reorderId?: string }>();
  const source = useQuery({
    ...getOrderOptions({ path: { id: reorderId } }),
    enabled: reorderId !== '',
  });
  return <NewDocumentScreen kind="order" source={reorderId ? source : undefined} />;
}
