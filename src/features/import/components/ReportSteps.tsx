import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ImportRun } from '@/api/generated';
import { Card, Notice, Row, SectionHeader } from '@/components/ui';
import { useSession } from '@/features/auth';
import { formatNumber, joinMetadata } from '@/utils';

import { describeRejection } from '../describeRejection';
import { countChanges, ENTITY_TYPES, formatRecordCount } from '../entityTypes';
import { ReportCard } from './ReportCard';
import { StepLayout, type StepProps } from './StepLayout';

type ReportStepProps = StepProps & { run: ImportRun };

export function PreviewStep({ run, request, onStart, onReset }: ReportStepProps): ReactElement {
  const hasChanges = countChanges(run) > 0;
  const importAction = {
    label: `Import ${formatRecordCount(countChanges(run), run.entityType)}`,
    onPress: () => onStart({ ...request, dryRun: false }),
  };
  return (
    <StepLayout
      request={request}
      layout={run.layout}
      secondaryAction={{ label: hasChanges ? 'Cancel' : 'Done', onPress: onReset }}
      primaryAction={hasChanges ? importAction : undefined}
    >
      {hasChanges ? (
        <Notice
          title="Ready to import"
          message={`${ENTITY_TYPES[run.entityType].rules} An import can't be undone.`}
        />
      ) : (
        <Notice
          tone="success"
          title="Nothing to import"
          message="Your store already has everything in this file."
        />
      )}
      <ReportCard run={run} />
      {run.ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          title="Columns that are left out"
          message={run.ignoredColumns.join(', ')}
        />
      )}
    </StepLayout>
  );
}

export function RejectedRowsStep({
  run,
  request,
  onReset,
  onChooseFile,
}: ReportStepProps): ReactElement {
  const { store } = useSession();
  const { rejections, rejectedCount } = run;
  const isTruncated = rejections.length < rejectedCount;
  return (
    <StepLayout
      request={request}
      layout={run.layout}
      outcome="stopped"
      secondaryAction={{ label: 'Cancel', onPress: onReset }}
      primaryAction={{ label: 'Choose file', onPress: onChooseFile }}
    >
      <Notice
        tone="danger"
        title={`${formatRecordCount(rejectedCount, run.entityType)} can't be imported`}
        message="A file is imported whole or not at all. Fix the rows below, then choose it again."
      />
      <ReportCard run={run} />
      <SectionHeader
        title="Rows to fix"
        trailingText={
          isTruncated ? `First ${rejections.length} of ${formatNumber(rejectedCount)}` : undefined
        }
      />
      <Card>
        {rejections.map((rejection) => (
          <Row
            key={rejection.row}
            title={joinMetadata(`Row ${String(rejection.row)}`, rejection.column)}
            subtitle={describeRejection(rejection, store.currency)}
          />
        ))}
      </Card>
    </StepLayout>
  );
}

export function ImportedStep({ run, request, onReset }: ReportStepProps): ReactElement {
  return (
    <StepLayout
      request={request}
      layout={run.layout}
      outcome="done"
      secondaryAction={{ label: 'Import more', onPress: onReset }}
      primaryAction={{
        label: `View ${run.entityType}`,
        onPress: () => router.dismissTo(ENTITY_TYPES[run.entityType].listRoute),
      }}
    >
      <Notice
        tone="success"
        title={`${formatRecordCount(countChanges(run), run.entityType)} imported`}
        message="Your whole team sees the changes now."
      />
      <ReportCard run={run} />
    </StepLayout>
  );
}
