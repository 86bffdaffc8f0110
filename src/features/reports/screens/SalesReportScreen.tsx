import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getSalesReportOptions } from '@/api/generated/@tanstack/react-query.gen';
import { DetailScreen } from '@/features/navigation';

import { ExportButton } from '../components/ExportButton';
import { PeriodToolbar } from '../components/PeriodToolbar';
import { ReportBody } from '../components/ReportBody';
import { SalesBreakdown } from '../components/SalesBreakdown';
import { SalesChartCard } from '../components/SalesChartCard';
import { usePeriodSelection } from '../hooks/usePeriodSelection';

export function SalesReportScreen(): ReactElement {
  const selection = usePeriodSelection();
  const sales = useQuery({
    ...getSalesReportOptions({ query: selection.query }),
    placeholderData: keepPreviousData,
  });

  return (
    <DetailScreen
      title="Sales report"
      query={sales}
      headerActions={<ExportButton selection={selection} />}
    >
      <PeriodToolbar selection={selection} />
      <ReportBody query={sales}>
        {(report) => (
          <>
            <SalesChartCard report={report} />
            <SalesBreakdown report={report} />
          </>
        )}
      </ReportBody>
    </DetailScreen>
  );
}
