import { useState, type ReactElement } from 'react';

import type { ImportRejection } from '@/api/generated';
import { Card, CardSection, RadioRow, Text } from '@/components/ui';
import { useSession } from '@/features/auth';

import { describeRejection } from '../describeRejection';
import type { Conventions } from '../uploadImportFile';
import { StepLayout, type StepProps } from './StepLayout';

interface Answer {
  title: string;
  example: string;
  conventions: Conventions;
}

const QUESTIONS = {
  ambiguous_date: {
    title: 'How are the dates written?',
    answers: [
      { title: 'Day first', example: '03/04 is April 3', conventions: { dateOrder: 'day_first' } },
      {
        title: 'Month first',
        example: '03/04 is March 4',
        conventions: { dateOrder: 'month_first' },
      },
    ],
  },
  ambiguous_number: {
    title: 'How are the numbers written?',
    answers: [
      {
        title: 'Decimal point',
        example: 'As in 1,234.50',
        conventions: { decimalSeparator: 'point' },
      },
      {
        title: 'Decimal comma',
        example: 'As in 1.234,50',
        conventions: { decimalSeparator: 'comma' },
      },
    ],
  },
} satisfies Record<string, { title: string; answers: Answer[] }>;

interface ConventionStepProps extends StepProps {
  reason: keyof typeof QUESTIONS;
  rejection: ImportRejection;
}

export function ConventionStep(props: ConventionStepProps): ReactElement {
  const { request, reason, rejection, onStart, onReset } = props;
  const { store } = useSession();
  const [selectedAnswer, setSelectedAnswer] = useState<Answer>();
  const conventions = { ...request.conventions, ...selectedAnswer?.conventions };

  return (
    <StepLayout
      request={request}
      secondaryAction={{ label: 'Cancel', onPress: onReset }}
      primaryAction={{
        label: 'Continue',
        disabled: !selectedAnswer,
        onPress: () => onStart({ ...request, conventions }),
      }}
    >
      <Card>
        <CardSection className="gap-1">
          <Text role="heading" variant="heading">
            {QUESTIONS[reason].title}
          </Text>
          <Text tone="muted">
            In row {rejection.row}, {describeRejection(rejection, store.currency)} Your answer
            applies to the whole file.
          </Text>
        </CardSection>
        {QUESTIONS[reason].answers.map((answer) => (
          <RadioRow
            key={answer.title}
            title={answer.title}
            subtitle={answer.example}
            checked={answer === selectedAnswer}
            onPress={() => setSelectedAnswer(answer)}
          />
        ))}
      </Card>
    </StepLayout>
  );
}
