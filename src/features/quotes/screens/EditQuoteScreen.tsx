import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { updateQuote } from '@/api/generated';
import { getQuoteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EditDocumentScreen, toQuoteInput } from '@/features/sales-documents';

export function EditQuoteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const quote = useQuery(getQuoteOptions({ path: { id } }));
  return (
    <EditDocumentScreen
      kind="quote"
      query={quote}
      isEditable={quote.data?.permittedActions.includes('edit') ?? false}
      sendUpdate={({ values, ...preconditions }) =>
        updateQuote({
          path: { id },
          body: { ...toQuoteInput(values), ...preconditions },
          throwOnError: true,
        })
      }
    />
  );
}
