import { useWatch } from 'react-hook-form';

import type { DocumentControl } from '../documentForm';
import { computeTotals, type Totals } from '../totals';

export function useLiveTotals(control: DocumentControl, taxRatePpm: number): Totals {
  const [lines, discountAmount, shippingAmount] = useWatch({
    control,
    name: ['lines', 'discountAmount', 'shippingAmount'],
  });
  return computeTotals({ lines, discountAmount, shippingAmount }, taxRatePpm);
}
