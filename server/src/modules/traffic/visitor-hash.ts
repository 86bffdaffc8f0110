import { createHmac } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { visitorSalts } from './tables.ts';

export async function getOrCreateSalt(context: StoreContext): Promise<string> {
  const { database, store } = context;
  const [row] = await database
    .select()
    .from(visitorSalts)
    .where(eq(visitorSalts.storeId, store.id));
  if (row) return row.salt;

  await database.insert(visitorSalts).values({ storeId: store.id }).onConflictDoNothing();
  return getOrCreateSalt(context);
}

export function hashWithSalt(salt: string, text: string): string {
  return createHmac('sha256', salt).update(text).digest('base64url');
}
