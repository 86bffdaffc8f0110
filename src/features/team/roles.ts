import type { Role } from '@/api/generated';
import type { Tone } from '@/theme';

export const ROLES: Record<Role, { label: string; tone: Tone; description: string }> = {
  staff: {
    label: 'Staff',
    tone: 'info',
    description: 'Handles orders, quotes, customers and chats',
  },
  finance: {
    label: 'Finance',
    tone: 'success',
    description: 'Everything staff can do, plus payments, refunds and exports',
  },
  owner: {
    label: 'Owner',
    tone: 'accent',
    description: 'Everything, including the team, settings and integrations',
  },
};

/** From the fewest permissions to the most. */
export const ROLE_ORDER = ['staff', 'finance', 'owner'] as const satisfies Role[];
