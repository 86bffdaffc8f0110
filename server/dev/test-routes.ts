import { eq } from 'drizzle-orm';
import express, { Router } from 'express';
import type { Context } from '../src/context.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import { newMessageSchema } from '../src/modules/chat/schemas.ts';
import { sendMessage } from '../src/modules/chat/send-message.ts';
import { findStoreBySlug } from '../src/modules/stores/find-store.ts';
import { newStoreSchema } from '../src/modules/stores/schemas.ts';
import { stores } from '../src/modules/stores/tables.ts';
import { users } from '../src/modules/users/tables.ts';
import { createCameraPhoto } from './camera-photo.ts';
import { DEMO_STORE_SLUG } from './demo/seed-demo-stores.ts';
import { createSampleStore, getSampleEmail, SAMPLE_PASSWORD } from './sample-store.ts';

/** Gives the app's tests, which run in other processes, stores, logins and sample data. */
export function createTestRouter({ database, clock }: Dependencies): Router {
  return Router()
    .post('/test/stores', express.json(), async (request, response) => {
      const context = { database, now: clock.getNow() };
      const settings = newStoreSchema.partial().parse(request.body ?? {});
      const { store } = await createSampleStore(context, settings);
      response.json(await describeLogins(context, store.slug));
    })
    .post('/test/stores/:slug/customer-messages', express.json(), async (request, response) => {
      const store = await findStoreBySlug(database, request.params.slug);
      if (!store) throw new Error(`No store has slug=${request.params.slug}`);
      const context = { database, now: clock.getNow(), store, user: null };
      response.json(await sendMessage(context, newMessageSchema.parse(request.body)));
    })
    .get('/test/camera-photo', async (_request, response) => {
      response.type('jpeg').send(await createCameraPhoto());
    })
    .get('/test/demo-store', async (_request, response) => {
      response.json(await describeLogins({ database, now: clock.getNow() }, DEMO_STORE_SLUG));
    });
}

async function describeLogins(context: Context, slug: string): Promise<object> {
  const rows = await context.database
    .select({ user: users })
    .from(users)
    .innerJoin(stores, eq(stores.id, users.storeId))
    .where(eq(stores.slug, slug));

  const logins: Record<string, object> = {};
  for (const { user } of rows.filter(({ user }) => user.email === getSampleEmail(user.role))) {
    const { accessToken } = await createSession(context, user);
    logins[user.role] = { id: user.id, email: user.email, accessToken };
  }
  return { slug, password: SAMPLE_PASSWORD, users: logins };
}
