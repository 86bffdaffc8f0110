import { listIntegrations } from '@/api/generated';
import { createTestStore, test } from '@tests/support/browser';
import { addIntegration, sendStorefrontOrder } from '@tests/support/storefrontFactories';

test('integration list', async ({ app, page }) => {
  await app.captureStates('integrations', '/integrations');
  await app.checkAccessibility();
  await page.getByRole('switch', { name: 'Online store' }).click();
  await app.capture('integrations-turn-off');
  await app.open('/integrations', { role: 'staff' });
  await app.capture('integrations-forbidden');
});

test('integration details', async ({ app, store }) => {
  const { data } = await listIntegrations({ client: store.client });
  for (const { id, kind } of data.items) {
    const name = `integration-${kind.replace('_', '-')}`;
    if (kind === 'storefront_api') await app.captureStates(name, `/integrations/${id}`);
    await app.open(`/integrations/${id}`);
    await app.capture(name, { height: 1000 });
    await app.checkAccessibility();
  }
});

test('adding an integration', async ({ app, page }) => {
  await app.open('/integrations', { store: await createTestStore() });
  await app.capture('integrations-new-store');
  await page.getByRole('button', { name: 'Add online store' }).click();
  await app.capture('integration-add');
  await page.getByRole('button', { name: 'Add integration' }).click();
  await app.capture('integration-new-key');
  await app.checkAccessibility();
  await page.getByRole('button', { name: 'Replace key' }).click();
  await app.capture('integration-replace-key');
});

test('a disabled integration with an earlier error', async ({ app, page }) => {
  const store = await createTestStore();
  const { id, key } = await addIntegration(store);
  await sendStorefrontOrder(store, key, { total: -1, number: '' });
  await sendStorefrontOrder(store, key, { customer: null, tax: 6035 });

  await app.open(`/integrations/${id}`, { store });
  await page.getByRole('switch', { name: 'Online store' }).click();
  await page.getByRole('button', { name: 'Turn off' }).click();
  await app.capture('integration-off');

  await app.open('/orders', { store });
  await page.getByRole('button', { name: /#5001/ }).click();
  await app.capture('integration-guest-order', { height: 1100 });
});
