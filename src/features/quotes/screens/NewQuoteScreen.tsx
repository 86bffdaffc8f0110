import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getQuoteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { NewDocumentScreen } from '@/features/sales-documents';

export function NewQuoteScreen(): ReactElement {
  const { duplicateId = '' } = useLocalSearchParams<{ duplicateId?: string }>();
  const source = useQuery({
    ...getQuoteOptions({ path: { id: duplicateId } }),
    enabled: duplicateId !== '',
  });
  return <NewDocumentScreen kind="quote" source={duplicateId ? source : undefined} />;
}
