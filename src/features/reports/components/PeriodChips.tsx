import type { ReactElement } from 'react';

import type { Period } from '@/api/generated';
import { FilterChips } from '@/components/ui';

import { PERIOD_OPTIONS } from '../periods';

interface PeriodChipsProps {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodChips(props: PeriodChipsProps): ReactElement {
  return <FilterChips accessibilityLabel="Period" options={PERIOD_OPTIONS} {...props} />;
}
