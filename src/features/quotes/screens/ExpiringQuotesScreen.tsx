import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import {
  countQuotesOptions,
  listExpiringQuotesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState, SectionHeader } from '@/components/ui';
import { DetailScreen, PagedListBody } from '@/features/navigation';
import { formatCount, joinMetadata, useFormatters } from '@/utils';

import { QuoteRow } from '../components/QuoteRow';
import { EXPIRY_WARNING_DAYS } from '../quoteStatuses';

export function ExpiringQuotesScreen(): ReactElement {
  const { formatMoney } = useFormatters();
  const quotes = usePagedList(listExpiringQuotesInfiniteOptions());
  const counts = useQuery(countQuotesOptions());
  const expiring = counts.data?.expiring;

  return (
    <DetailScreen title="Expiring quotes" query={quotes}>
      <PagedListBody
        list={quotes}
        relatedQueries={[counts]}
        getKey={(quote) => quote.id}
        renderItem={(quote) => <QuoteRow quote={quote} />}
        header={
          quotes.items.length > 0 && (
            <SectionHeader
              title={`Next ${EXPIRY_WARNING_DAYS} days`}
              trailingText={
                expiring &&
                joinMetadata(formatCount(expiring.count, 'quote'), formatMoney(expiring.total))
              }
            />
          )
        }
        emptyState={
          <EmptyState
            icon="hourglass-outline"
            title="No quotes about to expire"
            message={`Open quotes appear here during their last ${EXPIRY_WARNING_DAYS} days.`}
          />
        }
      />
    </DetailScreen>
  );
}
