import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { readBody } from '../../../tests/support/factories.ts';
import {
  createInstallation,
  createNotification,
  getProductNames,
  updatePreferences,
} from '../../../tests/support/notification-factories.ts';
import { createTestStore, database } from '../../../tests/support/test-store.ts';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { revokeSession } from '../auth/sessions.ts';
import { pendingPushes } from './tables.ts';

function countBlockedQueries(transaction: Context) {
  return transaction.database.$count(
    sql`pg_locks`,
    sql`not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
  );
}

test('each installation of a user gets a notification once', async () => {
  const store = await createTestStore();
  const installations = [await createInstallation(store), await createInstallation(store)];

  await createNotification(store.getContext(), 'Drill');

  for (const { requestBatch } of installations) {
    const batch = await requestBatch();
    expect(getProductNames(batch)).toEqual(['Drill']);
    expect(getProductNames(await requestBatch(batch.batchNumber))).toEqual([]);
  }
});

test('an unacknowledged batch is repeated, also after registering again', async () => {
  const store = await createTestStore();
  const { register, requestBatch } = await createInstallation(store);
  await createNotification(store.getContext(), 'Drill');

  await requestBatch();
  await register();

  expect(getProductNames(await requestBatch())).toEqual(['Drill']);
});

test('a notification that commits after a newer one is delivered', async () => {
  const store = await createTestStore();
  const { requestBatch } = await createInstallation(store);

  const firstBatch = await runInTransaction(store.getContext(), async (transaction) => {
    await createNotification(transaction, 'Older');
    store.setNow('2026-10-21T15:00:05Z');
    await createNotification(store.getContext(), 'Newer');
    return requestBatch();
  });

  expect(getProductNames(firstBatch)).toEqual(['Newer']);
  expect(getProductNames(await requestBatch(firstBatch.batchNumber))).toEqual(['Older']);
});

test('a large batch has 30 items and the full count', async () => {
  const store = await createTestStore();
  const { requestBatch } = await createInstallation(store);
  for (let index = 0; index < 35; index++) await createNotification(store.getContext());

  const batch = await requestBatch();

  expect(batch.items).toHaveLength(30);
  expect(batch.counts).toEqual([{ type: 'low_stock', count: 35 }]);
  expect((await requestBatch(batch.batchNumber)).items).toEqual([]);
});

test('a notification that the user has read is not delivered', async () => {
  const store = await createTestStore();
  const { requestBatch } = await createInstallation(store);
  await createNotification(store.getContext());

  await readBody(store.owner.post('/api/notifications/read'));

  expect((await requestBatch()).items).toEqual([]);
});

test('enabling push again delivers only later notifications', async () => {
  const store = await createTestStore();
  const { requestBatch } = await createInstallation(store);
  await createNotification(store.getContext(), 'Before');
  await updatePreferences(store, { pushEnabled: false });
  await createNotification(store.getContext(), 'While disabled');

  await updatePreferences(store, { pushEnabled: true });
  await createNotification(store.getContext(), 'After');

  expect(getProductNames(await requestBatch())).toEqual(['After']);
});

test("the next user of a device gets none of the previous user's pushes", async () => {
  const store = await createTestStore();
  const previous = await createInstallation(store);
  await createNotification(store.getContext());

  const next = await createInstallation(store, store.staff.user, previous.id);

  expect((await next.requestBatch()).items).toEqual([]);
  await expect(previous.requestBatch()).rejects.toThrow('status=404');
});

test('a concurrent sign-out ends delivery without failing the cause', async () => {
  const store = await createTestStore();
  const { refreshToken } = await createInstallation(store);

  const { creation } = await runInTransaction(store.getContext(), async (transaction) => {
    await revokeSession(transaction, refreshToken);
    const creation = createNotification(store.getContext());
    await expect.poll(() => countBlockedQueries(transaction), { timeout: 10_000 }).toBe(1);
    return { creation };
  });
  await creation;

  expect(await database.$count(pendingPushes, eq(pendingPushes.storeId, store.id))).toBe(0);
});
