import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import { getQuoteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { SharePdfButton } from '@/features/documents';
import { DetailScreen, QueryContent } from '@/features/navigation';
import { CustomerCard, InternalNote, LinesCard } from '@/features/sales-documents';

import { QuoteActionBar } from '../components/QuoteActionBar';
import { QuoteHistory } from '../components/QuoteHistory';
import { QuoteMenu } from '../components/QuoteMenu';
import { QuoteStatusCard } from '../components/QuoteStatusCard';

export function QuoteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getQuoteOptions({ path: { id } }));

  return (
    <DetailScreen
      title={query.data?.number ?? 'Quote'}
      query={query}
      headerActions={
        query.data && (
          <>
            <SharePdfButton type="quote" id={id} />
            <QuoteMenu quote={query.data} />
          </>
        )
      }
    >
      <QueryContent query={query} recordName="quote">
        {(quote) => (
          <>
            <ScrollBody onRefresh={() => refreshQueries(query)}>
              <QuoteStatusCard quote={quote} />
              <InternalNote text={quote.notes} />
              <CustomerCard document={quote} />
              <LinesCard document={quote} />
              <QuoteHistory history={quote.history} />
            </ScrollBody>
            <QuoteActionBar quote={quote} />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
