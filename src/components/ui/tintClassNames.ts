import type { Tone } from '@/theme';

// Written out in full, because Tailwind compiles only class names that appear in the source.
export const tintClassNames: Record<Tone, string> = {
  info: 'bg-info-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  accent: 'bg-accent-tint',
  neutral: 'bg-neutral-tint',
};
