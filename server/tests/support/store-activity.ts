import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { postMedia, sendCustomerMessage, sendOwnerMessage } from './chat-factories.ts';
import { createCompany, createLocation, createStockedProduct } from './directory-factories.ts';
import { changeOrderStatus, createCustomer, createOrder, payOrder, readBody } from './factories.ts';
import { requestOrderRefund, requestVoid, requestWriteOff } from './ledger-factories.ts';
import { createInstallation, updatePreferences } from './notification-factories.ts';
import { openPortal } from './portal-factories.ts';
import { createQuote } from './quote-factories.ts';
import { createSite } from './report-factories.ts';
import { buildOrderBody, createIntegration } from './storefront-factories.ts';
import { database, type TestStore } from './test-store.ts';

/** Returns the names of all tables in which any column of any row contains `text`. */
export async function findTablesContaining(text: string) {
  const { rows: tables } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = current_schema() order by 1`,
  );
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await database.execute(sql`
      select from ${sql.identifier(name)} as scanned_row
      where strpos(lower(scanned_row::text), lower(${text})) > 0 limit 1`);
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

/** Writes records in every module as `actor`, who must be an owner. */
export async function createRecordsInEveryModule(testStore: TestStore, actor = testStore.owner) {
  const store = { ...testStore, owner: actor, finance: actor, staff: actor };
  await createInstallation(store);
  await updatePreferences(store, { preference: { type: 'low_stock', enabled: false } });
  await readBody(actor.patch('/api/store').send({ paymentTermsDays: 14 }));
  await createLocation(store);
  const customer = await createCustomer(store, { companyId: (await createCompany(store)).id });
  await createSalesRecords(store, customer);
  await createChatRecords(store, customer);
  await openPortal(store, customer);
  await createIntegrationRecords(store);
  await importCustomer(store);
}

async function createSalesRecords(store: TestStore, customer: { id: string }) {
  const product = await createStockedProduct(store, 10);
  const lines = [{ productId: product.id, quantity: 3, unitPrice: 1000 }];
  await createQuote(store, { customerId: customer.id, lines }, ['send', 'accept', 'convert']);
  const order = await createOrder(store, { customerId: customer.id, lines });
  const note = { id: randomUUID(), text: 'Deliver before noon' };
  await readBody(store.owner.post(`/api/orders/${order.id}/notes`).send(note));
  await readBody(requestVoid(store, await payOrder(store, order, 500)));
  await payOrder(store, order, 2000);
  await readBody(requestOrderRefund(store, order, 100));
  await readBody(requestWriteOff(store, order, 100));
  await changeOrderStatus(store, order, 'completed');
}

async function createChatRecords(store: TestStore, customer: { id: string }) {
  const attachment = await readBody(postMedia(store.owner));
  await sendOwnerMessage(store, customer, { attachmentIds: [attachment.id] });
  await sendCustomerMessage(store, customer);
}

async function createIntegrationRecords(store: TestStore) {
  const site = await createSite(store);
  await readBody(site.sendEvent());
  const { key } = await createIntegration(store);
  await readBody(
    store.anonymous
      .put('/storefront/v1/orders/1')
      .auth(key, { type: 'bearer' })
      .send(buildOrderBody({ updatedAt: store.getContext().now })),
  );
}

function importCustomer({ owner }: TestStore) {
  return readBody(
    owner
      .post('/api/imports')
      .field({ entityType: 'customers', dryRun: 'false' })
      .attach('file', Buffer.from('name,email\nQuay Workshop,quay@example.com'), 'customers.csv'),
  );
}
