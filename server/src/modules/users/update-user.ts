import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { ApiError } from '../../http/api-error.ts';
import { resetPassword } from '../auth/reset-password.ts';
import { revokeUserSessions } from '../auth/sessions.ts';
import { announceChange } from '../stores/announce-change.ts';
import { assertNotLastOwner, changeTeamMember } from './change-team.ts';
import { getTeamMember } from './list-team-members.ts';
import type { Role } from './roles.ts';
import type { TeamMember } from './schemas.ts';
import { type User, users } from './tables.ts';

export async function changeUserRole(
  context: StoreContext,
  userId: string,
  role: Role,
): Promise<TeamMember> {
  await changeTeamMember(context, userId, async (transaction, team) => {
    if (role !== 'owner') assertNotLastOwner(team, userId);
    await updateUserColumns(transaction, userId, { role });
    await announceChange(transaction, { storeId: context.store.id, topic: 'access' });
  });
  return getTeamMember(context, userId);
}

export async function removeUserAccess(context: StoreContext, userId: string): Promise<TeamMember> {
  await changeTeamMember(context, userId, async (transaction, team) => {
    assertNotLastOwner(team, userId);
    await updateUserColumns(transaction, userId, { active: false });
    await revokeUserSessions(transaction, userId);
  });
  return getTeamMember(context, userId);
}

export async function restoreUserAccess(
  context: StoreContext,
  userId: string,
): Promise<TeamMember> {
  await changeTeamMember(context, userId, (transaction) =>
    updateUserColumns(transaction, userId, { active: true }),
  );
  return getTeamMember(context, userId);
}

export async function resetUserPassword(
  context: StoreContext,
  userId: string,
  password: string,
): Promise<void> {
  if (userId === context.user?.id) {
    throw new ApiError('forbidden', `userId=${userId} is the caller; use POST /api/me/password`);
  }
  await changeTeamMember(context, userId, (transaction) =>
    resetPassword(transaction, userId, password),
  );
}

export async function updateUserColumns(
  { database, store }: StoreContext,
  userId: string,
  columns: Partial<User>,
): Promise<void> {
  await database
    .update(users)
    .set(columns)
    .where(matchRecord(users, store.id, userId));
}
