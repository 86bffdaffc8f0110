import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { ActionBar } from '@/components/layout';
import { Button } from '@/components/ui';

import type { DocumentControl } from '../../documentForm';
import { useLiveTotals } from '../../hooks/useLiveTotals';

interface SaveBarProps {
  control: DocumentControl;
  taxRatePpm: number;
  label: string;
  disabledReason: string | undefined;
  onPress: () => unknown;
}

export function SaveBar({
  control,
  taxRatePpm,
  disabledReason,
  ...action
}: SaveBarProps): ReactElement {
  const { total } = useLiveTotals(control, taxRatePpm);
  const { isSubmitting } = useFormState({ control });
  return (
    <ActionBar total={{ label: 'Total', amount: total }} disabledReason={disabledReason}>
      <Button {...action} loading={isSubmitting} disabled={disabledReason !== undefined} />
    </ActionBar>
  );
}
