import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { type User, users } from './tables.ts';

export async function findUserByEmail(
  database: Database,
  storeId: string,
  email: string,
): Promise<User | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.storeId, storeId), eq(users.email, email)));
  return user;
}
