import type { AdminUser } from '@/api/generated';

/** What the app offers to a role. The server enforces the same table. */
export interface Permissions {
  /** Record and assign payments, make corrections, cancel an order that has money on it. */
  canManagePayments: boolean;
  canExport: boolean;
  /** Locations, integrations, imports, adding products, the team and store settings. */
  canManageStore: boolean;
}

export const ROLE_PERMISSIONS: Record<AdminUser['role'], Permissions> = {
  owner: { canManagePayments: true, canExport: true, canManageStore: true },
  finance: { canManagePayments: true, canExport: true, canManageStore: false },
  staff: { canManagePayments: false, canExport: false, canManageStore: false },
};
