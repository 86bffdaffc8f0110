import type { TrafficFigures } from '@/api/generated';
import { formatPercent } from '@/utils';

/** A period without visits has no rate. */
export function formatConversionRate({ visits, conversionRate }: TrafficFigures): string {
  return visits === 0 ? '—' : formatPercent(conversionRate, conversionRate < 0.01 ? 2 : 1);
}
