import type { StoreContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { digestPassword, hashPassword } from '../auth/passwords.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { lockTeam } from './change-team.ts';
import { getTeamMember } from './list-team-members.ts';
import type { NewUser, TeamMember } from './schemas.ts';
import { users } from './tables.ts';

export const USER_RECORD_TYPE = 'user';

export async function createUser(
  context: StoreContext,
  { password, ...fields }: NewUser,
): Promise<TeamMember> {
  const { store, now } = context;
  const [passwordHash, passwordDigest] = await Promise.all([
    hashPassword(password),
    digestPassword(password, store.id + fields.id),
  ]);

  await createOnce(
    context,
    USER_RECORD_TYPE,
    { ...fields, passwordDigest },
    async (transaction) => {
      await lockTeam(transaction);
      const { rowCount } = await transaction.database
        .insert(users)
        .values({ ...fields, passwordHash, storeId: store.id, createdAt: now })
        .onConflictDoNothing({ target: [users.storeId, users.email] });
      if (rowCount === 0) {
        throw new ApiError('email_taken', `A user with email=${fields.email} exists`, {
          fieldErrors: { email: 'must not belong to another user of the store' },
        });
      }
    },
  );
  return getTeamMember(context, fields.id);
}
