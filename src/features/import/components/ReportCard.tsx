import type { ComponentProps, ReactElement } from 'react';

import type { ImportRun } from '@/api/generated';
import { AmountRow, Card, CardSection, StatGroup, ValueRow } from '@/components/ui';
import { formatNumber, useFormatters } from '@/utils';

import { ENTITY_TYPES } from '../entityTypes';

function listStats(run: ImportRun): ComponentProps<typeof StatGroup>['stats'] {
  const stats = [
    { label: 'New', value: formatNumber(run.createdCount) },
    { label: 'Updated', value: formatNumber(run.updatedCount) },
    { label: 'Unchanged', value: formatNumber(run.unchangedCount) },
  ];
  if (run.rejectedCount === 0) return stats;
  return [...stats, { label: 'Rejected', value: formatNumber(run.rejectedCount), tone: 'danger' }];
}

export function ReportCard({ run }: { run: ImportRun }): ReactElement {
  const { formatDateRange } = useFormatters();
  const { totalLabel } = ENTITY_TYPES[run.entityType];
  const { firstDate, lastDate, rejectedCount } = run;

  return (
    <Card>
      <CardSection>
        <StatGroup stats={listStats(run)} />
      </CardSection>
      {totalLabel && firstDate && lastDate && rejectedCount === 0 ? (
        <CardSection className="gap-1">
          <ValueRow label="Dates" value={formatDateRange(firstDate, lastDate)} />
          <AmountRow label={totalLabel} amount={run.totalAmount} />
        </CardSection>
      ) : null}
      {run.skippedRowCount > 0 && (
        <CardSection>
          <ValueRow
            label="Rows without a price, left out"
            value={formatNumber(run.skippedRowCount)}
          />
        </CardSection>
      )}
    </Card>
  );
}
