import type { ReactElement } from 'react';

import type { ImportRun } from '@/api/generated';

import { ConventionStep } from './ConventionStep';
import { RejectedFileStep, StoppedStep } from './FailureStep';
import { ImportedStep, PreviewStep, RejectedRowsStep } from './ReportSteps';
import type { StepProps } from './StepLayout';

export function FinishedStep(props: StepProps & { run: ImportRun }): ReactElement {
  const { id, status, fileRejection } = props.run;
  if (fileRejection?.reason === 'ambiguous_date' || fileRejection?.reason === 'ambiguous_number') {
    return (
      <ConventionStep key={id} {...props} reason={fileRejection.reason} rejection={fileRejection} />
    );
  }
  if (fileRejection) return <RejectedFileStep {...props} rejection={fileRejection} />;
  if (status === 'rejected') return <RejectedRowsStep {...props} />;
  if (status === 'previewed') return <PreviewStep {...props} />;
  if (status === 'imported') return <ImportedStep {...props} />;
  return <StoppedStep {...props} message="Your store's server stopped before it finished." />;
}
