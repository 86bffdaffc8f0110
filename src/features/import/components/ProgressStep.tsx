import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, MetadataText, ProgressBar, Spinner, Text } from '@/components/ui';
import { formatPercent } from '@/utils';

import type { ImportState } from '../hooks/useImportRun';
import { StepLayout, type StepProps } from './StepLayout';

type ProgressStepProps = StepProps & Extract<ImportState, { progress: number }>;

function describeProgress({ step, request }: ProgressStepProps): { title: string; hint: string } {
  if (step === 'waiting') {
    return {
      title: 'Waiting for your store',
      hint: "It's finishing with the file you cancelled. This one is next.",
    };
  }
  if (step === 'uploading') {
    return { title: 'Sending the file', hint: 'Keep the app open until the file is sent.' };
  }
  if (step === 'reconnecting') {
    return {
      title: 'Reconnecting',
      hint: 'If the file arrived, your store carries on with it. The result will appear here.',
    };
  }
  return request.dryRun
    ? { title: 'Checking every row', hint: 'Nothing changes in your store yet.' }
    : {
        title: `Importing ${request.entityType}`,
        hint: 'You can leave this screen. The import carries on, and your team can keep working.',
      };
}

export function ProgressStep(props: ProgressStepProps): ReactElement {
  const { request, progress, onReset } = props;
  const { title, hint } = describeProgress(props);
  return (
    <StepLayout
      request={request}
      secondaryAction={request.dryRun ? { label: 'Cancel', onPress: onReset } : undefined}
    >
      <Card padded>
        <View className="flex-row items-center gap-2.5">
          <Spinner />
          <Text variant="heading" aria-live="polite" className="flex-1">
            {title}
          </Text>
          <Text tone="muted">{formatPercent(progress)}</Text>
        </View>
        <ProgressBar progress={progress} accessibilityLabel={title} className="my-1" />
        <MetadataText>{hint}</MetadataText>
      </Card>
    </StepLayout>
  );
}
