import { expect, test } from 'vitest';
import { createTestStore } from '../tests/support/test-store.ts';

test('a request that offers an upgrade to HTTP/2 is answered over HTTP/1.1', async () => {
  const { owner } = await createTestStore();

  const response = await owner.get('/api/me').set({ Connection: 'Upgrade', Upgrade: 'h2c' });

  expect(response.status).toBe(200);
});
