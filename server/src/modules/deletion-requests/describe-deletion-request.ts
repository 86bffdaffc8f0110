import { addHours } from 'date-fns/addHours';
import { isLastOwner } from '../users/change-team.ts';
import type { User } from '../users/tables.ts';
import type { DeletionRequestDetail } from './schemas.ts';
import type { DeletionRequest } from './tables.ts';

export const COMPLETION_DELAY_HOURS = 30 * 24;

export function describeDeletionRequest(
  request: DeletionRequest,
  team: User[],
): DeletionRequestDetail {
  return {
    ...request,
    status: request.completedAt ? 'done' : 'pending',
    dueAt: addHours(request.requestedAt, COMPLETION_DELAY_HOURS),
    blockedReason: isLastOwner(team, request.userId) ? 'last_owner' : null,
  };
}
