import { and, desc, eq, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { describeDeletionRequest } from '../deletion-requests/describe-deletion-request.ts';
import { deletionRequests } from '../deletion-requests/tables.ts';
import { isLastOwner, matchTeam } from './change-team.ts';
import type { TeamMember } from './schemas.ts';
import { users } from './tables.ts';

/** Returns the whole team by name, active users first. */
export async function listTeamMembers({ database, store }: StoreContext): Promise<TeamMember[]> {
  const rows = await database
    .select({ user: users, request: deletionRequests })
    .from(users)
    .leftJoin(
      deletionRequests,
      and(eq(deletionRequests.storeId, users.storeId), eq(deletionRequests.userId, users.id)),
    )
    .where(matchTeam(store.id))
    .orderBy(desc(users.active), sql`lower(${users.name})`, users.id);
  const team = rows.map(({ user }) => user);

  return rows.map(({ user, request }) => ({
    ...user,
    isLastOwner: isLastOwner(team, user.id),
    deletionRequest: request && describeDeletionRequest(request, team),
  }));
}

export async function getTeamMember(context: StoreContext, userId: string): Promise<TeamMember> {
  const member = (await listTeamMembers(context)).find(({ id }) => id === userId);
  if (!member) throw createNotFoundError('user', userId);
  return member;
}
