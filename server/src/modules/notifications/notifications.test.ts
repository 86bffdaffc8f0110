import { describe, expect, test } from 'vitest';
import { listPages } from '../../../tests/support/directory-factories.ts';
import { buildDocumentInput, createOrder, readBody } from '../../../tests/support/factories.ts';
import {
  createNotification,
  getProductNames,
  updatePreferences,
} from '../../../tests/support/notification-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { deleteOldNotifications } from './jobs.ts';
import { NOTIFICATION_TYPES } from './schemas.ts';

type Client = TestStore['owner'];

function listNotifications(client: Client) {
  return readBody(client.get('/api/notifications'));
}

async function countUnread(client: Client) {
  return (await readBody(client.get('/api/unread-counts'))).notifications;
}

describe('the list', () => {
  test("has a colleague's order, but not the user's own", async () => {
    const store = await createTestStore();

    const order = await createOrder(store);

    expect((await listNotifications(store.staff)).items).toMatchObject([
      { readAt: null, content: { type: 'new_order', orderId: order.id, total: 1100 } },
    ]);
    expect((await listNotifications(store.owner)).items).toEqual([]);
  });

  test('has one notification for a replayed order', async () => {
    const store = await createTestStore();
    const input = await buildDocumentInput(store);

    await Promise.all([createOrder(store, input), createOrder(store, input)]);

    expect(await countUnread(store.staff)).toBe(1);
  });

  test('pages through notifications of the same instant', async () => {
    const store = await createTestStore();
    for (let index = 0; index < 31; index++) await createNotification(store.getContext());

    const pages = await listPages(store, '/api/notifications');

    expect(pages.map((page) => page.length)).toEqual([30, 1]);
  });

  test('keeps notifications for 30 days', async () => {
    // The job covers every store, so these dates precede those of all other tests.
    const store = await createTestStore({ now: '1990-01-01T00:00:00Z' });
    await createNotification(store.getContext(), 'Expired');
    store.setNow('1990-01-02T00:00:00Z');
    await createNotification(store.getContext(), 'Retained');
    store.setNow('1990-01-31T12:00:00Z');

    await deleteOldNotifications(store.getContext());

    expect(getProductNames(await listNotifications(store.owner))).toEqual(['Retained']);
  });
});

describe('marking as read', () => {
  test('changes one notification of one user', async () => {
    const { owner, staff, getContext } = await createTestStore();
    await createNotification(getContext());
    await createNotification(getContext());
    const { items } = await listNotifications(owner);

    await readBody(owner.post(`/api/notifications/${items[0].id}/read`));

    expect([await countUnread(owner), await countUnread(staff)]).toEqual([1, 2]);
  });

  test("answers 404 for a colleague's notification", async () => {
    const { owner, staff, getContext } = await createTestStore();
    await createNotification(getContext());
    const { items } = await listNotifications(owner);

    const response = await staff.post(`/api/notifications/${items[0].id}/read`);

    expect(response.status).toBe(404);
  });

  test('leaves the notifications after createdUntil unread', async () => {
    const { owner, staff, getContext, setNow } = await createTestStore();
    const createdUntil = getContext().now;
    await createNotification(getContext());
    setNow('2026-10-21T15:00:01Z');
    await createNotification(getContext());

    await readBody(owner.post('/api/notifications/read').send({ createdUntil }));

    expect([await countUnread(owner), await countUnread(staff)]).toEqual([1, 2]);
  });
});

describe('preferences', () => {
  test('are all enabled by default', async () => {
    const { owner } = await createTestStore();

    expect(await readBody(owner.get('/api/notification-preferences'))).toEqual({
      pushEnabled: true,
      items: NOTIFICATION_TYPES.map((type) => ({ userId: owner.user.id, type, enabled: true })),
    });
  });

  test('a disabled type is not created for that user', async () => {
    const store = await createTestStore();
    await updatePreferences(store, { preference: { type: 'low_stock', enabled: false } });

    await createNotification(store.getContext());

    expect([await countUnread(store.owner), await countUnread(store.staff)]).toEqual([0, 1]);
  });

  test('with push disabled, notifications are still listed', async () => {
    const store = await createTestStore();
    const preferences = await updatePreferences(store, { pushEnabled: false });

    await createNotification(store.getContext());

    expect(preferences.pushEnabled).toBe(false);
    expect(await countUnread(store.owner)).toBe(1);
  });
});
