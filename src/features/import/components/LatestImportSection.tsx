import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { ImportRun } from '@/api/generated';
import { getLatestImportOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Card, CardSection, ProgressBar, Row, SectionHeader, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import { joinMetadata, useFormatters } from '@/utils';

import { countChanges, formatRecordCount } from '../entityTypes';
import { POLL_INTERVAL_MS } from '../waitForImportRun';

function describeOutcome(run: ImportRun): { title: string; icon: IconName; tone: Tone } {
  if (run.status === 'running') {
    return { title: `Importing ${run.entityType}`, icon: 'cloud-upload-outline', tone: 'info' };
  }
  if (run.status === 'imported') {
    const title = `${formatRecordCount(countChanges(run), run.entityType)} imported`;
    return { title, icon: 'checkmark-circle-outline', tone: 'success' };
  }
  return { title: 'Nothing was imported', icon: 'alert-circle-outline', tone: 'danger' };
}

/** Shows the progress or the outcome to a user who left the screen or the app during an import. */
export function LatestImportSection(): ReactElement | null {
  const { formatDateTime } = useFormatters();
  const latest = useQuery({
    ...getLatestImportOptions(),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.run?.status === 'running' && POLL_INTERVAL_MS,
  });
  const run = latest.data?.run;
  if (!run) return null;

  return (
    <>
      <SectionHeader title="Last import" />
      <Card>
        <Row
          {...describeOutcome(run)}
          subtitle={joinMetadata(run.fileName, formatDateTime(run.startedAt))}
        />
        {run.status === 'running' && (
          <CardSection>
            <ProgressBar progress={run.progress} accessibilityLabel="Import progress" />
          </CardSection>
        )}
      </Card>
    </>
  );
}
