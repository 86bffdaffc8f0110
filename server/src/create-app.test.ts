import { describe, expect, it } from 'vitest';
import { createOrder, createProduct } from '../tests/support/factories.ts';
import { createTestStore } from '../tests/support/test-store.ts';

describe('an API response', () => {
  it.each([
    [1, undefined],
    [500, 'gzip'],
  ])('with %i order lines has the content encoding %s', async (lineCount, expectedEncoding) => {
    const store = await createTestStore();
    const line = { productId: (await createProduct(store)).id, quantity: 1, unitPrice: 100 };
    const order = await createOrder(store, {
      lines: Array.from({ length: lineCount }, () => line),
    });

    const response = await store.staff
      .get(`/api/orders/${order.id}`)
      .set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
  });
});
