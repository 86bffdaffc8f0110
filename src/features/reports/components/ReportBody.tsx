import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { refreshQueries, type QueryState } from '@/api';
import { ScrollBody } from '@/components/layout';
import { Card, Skeleton, SkeletonBlock } from '@/components/ui';
import { QueryContent } from '@/features/navigation';

import { PeriodContent } from './PeriodContent';

function ReportSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3">
        <Card padded>
          <SkeletonBlock className="h-4 w-1/4" />
          <SkeletonBlock className="h-8 w-3/5" />
          <SkeletonBlock className="h-56 w-full" />
        </Card>
        {['h-10', 'h-28'].map((heightClassName) => (
          <Card key={heightClassName} padded>
            <SkeletonBlock className="h-4 w-1/3" />
            <SkeletonBlock className={`w-full ${heightClassName}`} />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

interface ReportBodyProps<Report> {
  query: QueryState<Report>;
  children: (report: Report) => ReactNode;
}

/** A report's cards, with pull to refresh and the loading, error and offline states. */
export function ReportBody<Report>({ query, children }: ReportBodyProps<Report>): ReactElement {
  return (
    <QueryContent query={query} skeleton={<ReportSkeleton />}>
      {(report) => (
        <ScrollBody onRefresh={() => refreshQueries(query)}>
          <PeriodContent isPlaceholder={query.isPlaceholderData}>{children(report)}</PeriodContent>
        </ScrollBody>
      )}
    </QueryContent>
  );
}
