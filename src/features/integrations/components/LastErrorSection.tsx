import type { ReactElement } from 'react';

import type { IntegrationError } from '@/api/generated';
import { Card, MetadataText, Notice, SectionHeader } from '@/components/ui';
import { useFormatters } from '@/utils';

import { explainError } from '../describeIntegration';
import { CodeBlock } from './CodeBlock';

interface LastErrorSectionProps {
  error: IntegrationError;
  /** False once a later request has succeeded. */
  isLatestRequest: boolean;
}

export function LastErrorSection({ error, isLatestRequest }: LastErrorSectionProps): ReactElement {
  const { formatDateTime } = useFormatters();
  return (
    <>
      <SectionHeader title="Last error" trailingText={formatDateTime(error.occurredAt)} />
      <Card padded>
        <Notice
          tone={isLatestRequest ? 'danger' : 'neutral'}
          title={
            isLatestRequest ? 'The latest request was refused' : 'An earlier request was refused'
          }
          message={explainError(error)}
        />
        <MetadataText className="pt-1">Details for your developer</MetadataText>
        <CodeBlock text={`${error.request}\n${error.message}`} copyLabel="Details" />
      </Card>
    </>
  );
}
