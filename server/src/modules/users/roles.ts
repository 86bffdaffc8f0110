import { ApiError } from '../../http/api-error.ts';

export const ROLES = ['owner', 'finance', 'staff'] as const;
export type Role = (typeof ROLES)[number];

/** The roles that may move money. */
export const FINANCE_ROLES: readonly Role[] = ['owner', 'finance'];

export function assertRole(role: Role, permittedRoles: readonly Role[]): void {
  if (!permittedRoles.includes(role)) {
    throw new ApiError('forbidden', `role=${role} is not one of ${permittedRoles.join(', ')}`);
  }
}
