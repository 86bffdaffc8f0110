import type { ReactElement } from 'react';

import { describeError, toApiError, type ErrorMessages } from '@/api';
import type { ImportRejection } from '@/api/generated';
import { zImportEntityType } from '@/api/generated/zod.gen';
import { Notice, type Action } from '@/components/ui';
import { useSession } from '@/features/auth';

import { describeRejection } from '../describeRejection';
import { MAX_FILE_MEGABYTES } from '../uploadImportFile';
import { StepLayout, type StepProps } from './StepLayout';

const ERROR_MESSAGES: ErrorMessages = {
  import_in_progress: 'Another file is still being checked or imported. Try again in a minute.',
  rate_limited: "Your store's server is busy with other imports. Try again in a minute.",
  payload_too_large: `The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`,
};

interface StoppedStepProps extends StepProps {
  title?: string;
  message: string;
  /** By default, sends the same request again. */
  action?: Action;
}

export function StoppedStep(props: StoppedStepProps): ReactElement {
  const { request, title = 'Nothing was imported', message, action, onStart, onReset } = props;
  return (
    <StepLayout
      request={request}
      outcome="stopped"
      secondaryAction={{ label: 'Cancel', onPress: onReset }}
      primaryAction={action ?? { label: 'Try again', onPress: () => onStart(request) }}
    >
      <Notice tone="danger" title={title} message={message} />
    </StepLayout>
  );
}

export function FailureStep({ error, ...props }: StepProps & { error: Error }): ReactElement {
  const isTooLarge = toApiError(error).status === 413;
  return (
    <StoppedStep
      {...props}
      message={describeError(error, ERROR_MESSAGES)}
      action={isTooLarge ? { label: 'Choose file', onPress: props.onChooseFile } : undefined}
    />
  );
}

export function RejectedFileStep({
  rejection,
  ...props
}: StepProps & { rejection: ImportRejection }): ReactElement {
  const { request, onStart, onChooseFile } = props;
  const { store } = useSession();
  const entityType =
    rejection.reason === 'wrong_entity_type' ? zImportEntityType.parse(rejection.value) : null;
  return (
    <StoppedStep
      {...props}
      title={
        rejection.row === null
          ? "This file can't be imported"
          : `Row ${rejection.row} can't be read`
      }
      message={describeRejection(rejection, store.currency)}
      action={
        entityType
          ? { label: `Preview ${entityType}`, onPress: () => onStart({ ...request, entityType }) }
          : { label: 'Choose file', onPress: onChooseFile }
      }
    />
  );
}
