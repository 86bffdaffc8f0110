import { and, eq, inArray } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { sessions } from '../auth/tables.ts';
import { users } from '../users/tables.ts';
import { NOTIFICATION_TYPES, type PreferenceChanges, type Preferences } from './schemas.ts';
import { installations, notificationPreferences, pendingPushes } from './tables.ts';

export async function getPreferences({ database, store, user }: UserContext): Promise<Preferences> {
  const { storeId, userId } = notificationPreferences;
  const rows = await database
    .select()
    .from(notificationPreferences)
    .where(and(eq(storeId, store.id), eq(userId, user.id)));
  const items = NOTIFICATION_TYPES.map(
    (type) => rows.find((row) => row.type === type) ?? { userId: user.id, type, enabled: true },
  );
  return { pushEnabled: user.pushEnabled, items };
}

export async function updatePreferences(
  context: UserContext,
  { pushEnabled, preference }: PreferenceChanges,
): Promise<Preferences> {
  await runInTransaction(context, async (transaction) => {
    if (pushEnabled !== undefined) await setPushEnabled(transaction, pushEnabled);
    if (!preference) return;

    const { storeId, userId, type } = notificationPreferences;
    await transaction.database
      .insert(notificationPreferences)
      .values({ ...preference, storeId: context.store.id, userId: context.user.id })
      .onConflictDoUpdate({
        target: [storeId, userId, type],
        set: { enabled: preference.enabled },
      });
  });
  const preferences = await getPreferences(context);
  return { ...preferences, pushEnabled: pushEnabled ?? preferences.pushEnabled };
}

async function setPushEnabled(
  { database, store, user }: UserContext,
  pushEnabled: boolean,
): Promise<void> {
  await database
    .update(users)
    .set({ pushEnabled })
    .where(matchRecord(users, store.id, user.id));
  if (pushEnabled) return;

  const installationIds = database
    .select({ id: installations.id })
    .from(installations)
    .innerJoin(sessions, matchRecord(sessions, installations.storeId, installations.sessionId))
    .where(and(eq(sessions.storeId, store.id), eq(sessions.userId, user.id)));
  await database
    .delete(pendingPushes)
    .where(
      and(
        eq(pendingPushes.storeId, store.id),
        inArray(pendingPushes.installationId, installationIds),
      ),
    );
}
