import { and, eq, not, type SQL } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { type User, users } from './tables.ts';

/** Matches the store's users, without those whose data was deleted. */
export function matchTeam(storeId: string): SQL | undefined {
  return and(eq(users.storeId, storeId), not(users.isAnonymized));
}

function isActiveOwner({ active, role }: User): boolean {
  return active && role === 'owner';
}

export function isLastOwner(team: User[], userId: string): boolean {
  const owners = team.filter(isActiveOwner);
  return owners.length === 1 && owners[0]?.id === userId;
}

/**
 * Locks the store's users, which serializes changes to the team. The acting owner is checked again
 * under the lock, since a concurrent request may have removed their role or access.
 */
export async function lockTeam({ database, store, user }: StoreContext): Promise<User[]> {
  const team = await database
    .select()
    .from(users)
    .where(matchTeam(store.id))
    .orderBy(users.id)
    .for('no key update');
  if (user && !team.filter(isActiveOwner).some(({ id }) => id === user.id)) {
    throw new ApiError('forbidden', `userId=${user.id} is no longer an active owner`);
  }
  return team;
}

/** Runs `work` on one user as a transaction that holds the team's lock. */
export function changeTeamMember(
  context: StoreContext,
  userId: string,
  work: (transaction: StoreContext, team: User[]) => Promise<void>,
): Promise<void> {
  return changeStoreRecords(context, async (transaction) => {
    const team = await lockTeam(transaction);
    if (!team.some(({ id }) => id === userId)) throw createNotFoundError('user', userId);
    await work(transaction, team);
  });
}

export function assertNotLastOwner(team: User[], userId: string): void {
  if (isLastOwner(team, userId)) {
    throw new ApiError('last_owner', `userId=${userId} is the store's only active owner`);
  }
}
