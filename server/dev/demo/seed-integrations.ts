import { randomUUID } from 'node:crypto';
import { faker } from '@faker-js/faker/locale/base';
import type { StoreContext } from '../../src/context.ts';
import { toApiError } from '../../src/http/error-handler.ts';
import { runImportSync } from '../../src/modules/external-records/run-import-sync.ts';
import { runStorefrontSync } from '../../src/modules/external-records/run-storefront-sync.ts';
import type { ExternalOrder } from '../../src/modules/external-records/schemas.ts';
import { upsertCustomers } from '../../src/modules/external-records/upsert-customers.ts';
import { upsertFailedPayments } from '../../src/modules/external-records/upsert-failed-payments.ts';
import { upsertOrders } from '../../src/modules/external-records/upsert-orders.ts';
import { createIntegration } from '../../src/modules/integrations/create-integration.ts';
import {
  recordIntegrationError,
  recordIntegrationSync,
} from '../../src/modules/integrations/integration-status.ts';
import type { OrderStatus } from '../../src/modules/orders/order-status.ts';
import { computeTotals } from '../../src/modules/sales-documents/totals.ts';
import { DEMO_PRODUCTS, getDemoProduct } from './demo-products.ts';
import { createPastContext, type DemoStore } from './demo-store.ts';
import { buildWebBuyer, getWebBuyerName } from './demo-web-buyers.ts';
import { HISTORY_DAY_COUNT } from './seed-order-history.ts';

interface WebOrder {
  daysAgo: number;
  hour: number;
  /** Absent for a guest. */
  buyerName?: string;
  quantities: Record<string, number>;
  status?: OrderStatus;
  isDeclined?: boolean;
}

const FIRST_RECENT_ORDER_NUMBER = 4801;
const LAST_HISTORY_DAY = 8;
const DAYS_BETWEEN_ORDERS = 3;
const ORDERS_PER_NEW_BUYER = 3;
const GUEST_PROBABILITY = 0.15;

const RECENT_ORDERS: WebOrder[] = [
  {
    daysAgo: 6,
    hour: 7.8,
    buyerName: 'Juniper Garden Care',
    quantities: { 'TRP-HD': 2, 'GLV-NIT': 1 },
  },
  {
    daysAgo: 4,
    hour: 16.3,
    buyerName: 'Alder Street Bikes',
    quantities: { 'GRN-125': 1, 'MSK-N95': 2 },
  },
  {
    daysAgo: 2,
    hour: 20.4,
    buyerName: 'Driftwood Studio',
    quantities: { 'CLP-24': 3, 'EPX-MAR': 1 },
  },
  {
    daysAgo: 1,
    hour: 18.7,
    buyerName: 'Summit Sheds',
    quantities: { 'SAW-184': 1, 'SCR-DCK': 2 },
    status: 'pending',
    isDeclined: true,
  },
  {
    daysAgo: 0,
    hour: 7.2,
    buyerName: 'Heron Kayak Repair',
    quantities: { 'EPX-MAR': 2 },
    status: 'processing',
  },
];

/** Connects a storefront whose latest request failed, and site analytics. */
export async function seedIntegrations(demo: DemoStore): Promise<void> {
  const setupContext = createPastContext(demo, 'owner', HISTORY_DAY_COUNT);
  const storefront = await createIntegration(setupContext, {
    id: randomUUID(),
    kind: 'storefront_api',
  });
  const analytics = await createIntegration(setupContext, {
    id: randomUUID(),
    kind: 'site_analytics',
  });
  await seedWebOrderHistory(demo);
  for (const [index, webOrder] of RECENT_ORDERS.entries())
    await seedWebOrder(demo, webOrder, index);

  await recordIntegrationSync({ ...setupContext, now: demo.now }, analytics);
  await recordIntegrationSync(createPastContext(demo, 'owner', 0, 7.2), storefront);

  const context = createPastContext(demo, 'owner', 0, 9.1);
  const order = buildOrder(context, { quantities: { 'LSR-GRN': 1 } }, RECENT_ORDERS.length);
  await runStorefrontSync(context, upsertOrders, { ...order, currency: 'CAD' }).catch(
    (error: unknown) =>
      recordIntegrationError(context, storefront, {
        request: `PUT /storefront/v1/orders/${order.externalId}`,
        error: toApiError(error),
      }),
  );
}

/** Writes one batch: a request per order would take seconds. */
async function seedWebOrderHistory(demo: DemoStore): Promise<void> {
  const orderCount = Math.floor((HISTORY_DAY_COUNT - LAST_HISTORY_DAY) / DAYS_BETWEEN_ORDERS);
  const orders = Array.from({ length: orderCount }, (_, index) => {
    const daysAgo = LAST_HISTORY_DAY + (orderCount - 1 - index) * DAYS_BETWEEN_ORDERS;
    const hour = faker.number.float({ min: 6, max: 22 });
    const quantities = {
      [faker.helpers.arrayElement(DEMO_PRODUCTS).sku]: faker.number.int({ min: 1, max: 3 }),
    };
    return buildOrder(
      createPastContext(demo, 'owner', daysAgo, hour),
      { buyerName: pickBuyerName(index), quantities },
      index - orderCount,
    );
  });
  const accounts = orders
    .filter((_, index) => index % ORDERS_PER_NEW_BUYER === 0)
    .map(({ customer, createdAt }) => ({ ...customer, registeredAt: createdAt }));

  await runImportSync(createPastContext(demo, 'owner', 0), { isDryRun: false }, async (sync) => {
    await upsertCustomers({ ...sync, source: 'storefront' }, accounts);
    await upsertOrders({ ...sync, source: 'storefront' }, orders);
  });
}

/** Returns a buyer who registers with this order, an earlier buyer, or undefined for a guest. */
function pickBuyerName(orderIndex: number): string | undefined {
  const newestBuyerIndex = Math.floor(orderIndex / ORDERS_PER_NEW_BUYER);
  if (orderIndex % ORDERS_PER_NEW_BUYER === 0) return getWebBuyerName(newestBuyerIndex);
  if (faker.datatype.boolean(GUEST_PROBABILITY)) return undefined;
  return getWebBuyerName(faker.number.int(newestBuyerIndex));
}

async function seedWebOrder(demo: DemoStore, webOrder: WebOrder, index: number): Promise<void> {
  const { daysAgo, hour, buyerName, isDeclined } = webOrder;
  const context = { ...createPastContext(demo, 'owner', daysAgo, hour), user: null };
  const order = buildOrder(context, webOrder, index);

  if (buyerName) {
    await runStorefrontSync(context, upsertCustomers, {
      ...buildWebBuyer(buyerName),
      registeredAt: context.now,
    });
  }
  await runStorefrontSync(context, upsertOrders, order);
  if (isDeclined) {
    await runStorefrontSync(context, upsertFailedPayments, {
      externalId: randomUUID(),
      orderExternalId: order.externalId,
      reason: 'Card declined',
      failedAt: context.now,
    });
  }
}

function buildOrder(
  { store, now }: StoreContext,
  { buyerName, quantities, status = 'completed', isDeclined }: Omit<WebOrder, 'daysAgo' | 'hour'>,
  index: number,
): ExternalOrder {
  const lines = Object.entries(quantities).map(([sku, quantity]) => {
    const { name, price } = getDemoProduct(sku);
    return { sku, name, quantity, unitPrice: price };
  });
  const totals = computeTotals({
    lines,
    discountAmount: 0,
    shippingAmount: 1200,
    taxRatePpm: store.taxRatePpm,
  });
  const externalId = String(FIRST_RECENT_ORDER_NUMBER + index);
  return {
    ...totals,
    externalId,
    number: `#${externalId}`,
    createdAt: now,
    updatedAt: now,
    status,
    customer: buyerName ? buildWebBuyer(buyerName) : null,
    lines,
    currency: store.currency,
    paidAmount: isDeclined ? 0 : totals.total,
    paymentMethod: 'Card',
    refundedAmount: 0,
  };
}
