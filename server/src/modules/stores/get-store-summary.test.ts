import { describe, expect, it } from 'vitest';
import { createStockedProduct } from '../../../tests/support/directory-factories.ts';
import { createOrder, readBody } from '../../../tests/support/factories.ts';
import { createStorefront } from '../../../tests/support/storefront-factories.ts';
import { createDeletionRequest } from '../../../tests/support/team-factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

describe('GET /api/store/summary', () => {
  it('returns the figure of each section', async () => {
    const { store, putOrder } = await createStorefront();
    await createOrder(store, { subtotal: 1000 });
    await createStockedProduct(store, 2);
    await putOrder({ currency: 'EUR' });
    await createDeletionRequest(store.staff);

    expect(await readBody(store.owner.get('/api/store/summary'))).toEqual({
      amountDue: 1100,
      lowStockCount: 1,
      integrationErrorCount: 1,
      pendingDeletionCount: 1,
    });
  });

  it("omits the owner's figures for other roles", async () => {
    const { finance } = await createTestStore();

    expect(await readBody(finance.get('/api/store/summary'))).toMatchObject({
      integrationErrorCount: null,
      pendingDeletionCount: null,
    });
  });
});
