import type { Aging } from '@/api/generated';

interface AgingBucket {
  name: keyof Aging;
  label: string;
  className: string;
}

/** The overdue buckets share one color, which gets stronger with age. */
export const AGING_BUCKETS: readonly AgingBucket[] = [
  { name: 'notDue', label: 'Not due yet', className: 'bg-chart-line' },
  { name: 'days1To30', label: '1–30 days late', className: 'bg-danger opacity-40' },
  { name: 'days31To60', label: '31–60 days late', className: 'bg-danger opacity-60' },
  { name: 'days61To90', label: '61–90 days late', className: 'bg-danger opacity-80' },
  { name: 'over90Days', label: 'Over 90 days late', className: 'bg-danger' },
];
