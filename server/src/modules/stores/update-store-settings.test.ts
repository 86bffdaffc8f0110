import { describe, expect, it } from 'vitest';
import { createStockedProduct, getProduct } from '../../../tests/support/directory-factories.ts';
import { createOrder, getOrder, readBody } from '../../../tests/support/factories.ts';
import { getInvoice } from '../../../tests/support/ledger-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { refreshLowStock } from '../inventory/low-stock.ts';

function updateSettings({ owner }: TestStore, settings: object) {
  return readBody(owner.patch('/api/store').send(settings));
}

describe('PATCH /api/store', () => {
  it('changes only the given settings', async () => {
    const store = await createTestStore();
    const previousSettings = await updateSettings(store, {});
    const changes = { name: 'Quay Supply', addressText: '1 Quay Street\nDuluth' };

    await updateSettings(store, changes);

    const profile = await readBody(store.staff.get('/api/me'));
    expect(profile.store).toEqual({ ...previousSettings, ...changes });
  });

  it('never changes the slug, the currency or the timezone', async () => {
    const store = await createTestStore();

    expect(
      await updateSettings(store, { slug: 'other', currency: 'JPY', timezone: 'Asia/Tokyo' }),
    ).toMatchObject({ slug: store.slug, currency: 'USD', timezone: 'America/Chicago' });
  });

  it('applies a tax rate of 8.875% exactly, to new orders only', async () => {
    const store = await createTestStore();
    const earlierOrder = await createOrder(store, { subtotal: 100_000 });

    await updateSettings(store, { taxRatePpm: 88_750 });

    expect((await createOrder(store, { subtotal: 100_000 })).tax).toBe(8875);
    expect((await getOrder(store, earlierOrder)).tax).toBe(10_000);
  });

  it('applies payment terms to new invoices only', async () => {
    const store = await createTestStore();
    const earlierOrder = await createOrder(store);

    await updateSettings(store, { paymentTermsDays: 7 });

    expect((await getInvoice(store, await createOrder(store))).dueDate).toBe('2026-10-28');
    expect((await getInvoice(store, earlierOrder)).dueDate).toBe('2026-11-20');
  });

  it('recomputes low stock from a new threshold, without notifications', async () => {
    const store = await createTestStore();
    const product = await createStockedProduct(store, 8);

    await updateSettings(store, { lowStockThreshold: 8 });
    expect((await getProduct(store, product)).isLowStock).toBe(true);
    expect((await store.staff.get('/api/notifications')).body.items).toEqual([]);

    await updateSettings(store, { lowStockThreshold: 0 });
    expect((await getProduct(store, product)).isLowStock).toBe(false);
  });

  it('applies a new threshold to a request that was authorized before the change', async () => {
    const store = await createTestStore();
    const product = await createStockedProduct(store, 8);
    const earlierContext = store.getContext();
    await updateSettings(store, { lowStockThreshold: 10 });

    await refreshLowStock(earlierContext, [product.id]);

    expect((await getProduct(store, product)).isLowStock).toBe(true);
  });

  it.each([
    { name: ' ' },
    { taxRatePpm: 1_000_001 },
    { taxRatePpm: 8.875 },
    { paymentTermsDays: 366 },
    { lowStockThreshold: -1 },
  ])('rejects %o', async (settings) => {
    const { owner } = await createTestStore();

    const response = await owner.patch('/api/store').send(settings);

    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(settings));
  });

  it.each(['finance', 'staff'] as const)('is forbidden to %s', async (role) => {
    const store = await createTestStore();

    expect((await store[role].patch('/api/store').send({ name: 'Quay' })).status).toBe(403);
  });
});
