import type { Tone } from '@/theme';
import { formatPercent } from '@/utils';

/** "↑ 12%", with one decimal below 1%. */
export function formatGrowth(growthRate: number): string {
  const magnitude = Math.abs(growthRate);
  const percent = formatPercent(magnitude, magnitude < 0.01 ? 1 : 0);
  if (growthRate === 0) return percent;
  return `${growthRate > 0 ? '↑' : '↓'} ${percent}`;
}

export function getGrowthTone(growthRate: number): Tone {
  if (growthRate === 0) return 'neutral';
  return growthRate > 0 ? 'success' : 'danger';
}
