import { randomUUID } from 'node:crypto';
import { faker } from '@faker-js/faker/locale/base';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { sumBy } from 'es-toolkit/math';
import { changeOrderStatus } from '../../src/modules/orders/change-order-status.ts';
import { createOrder } from '../../src/modules/orders/create-order.ts';
import type { NewOrder, OrderDetail } from '../../src/modules/orders/schemas.ts';
import { createPayment } from '../../src/modules/payments/create-payment.ts';
import { DEMO_CUSTOMERS } from './demo-customers.ts';
import { DEMO_PRODUCTS } from './demo-products.ts';
import { createPastContext, type DemoStore, getPastDate } from './demo-store.ts';

export const HISTORY_DAY_COUNT = 740;
/** `seedRecentOrders` writes the days after this one. */
const LAST_HISTORY_DAY = 4;
const MONTHLY_DEMAND = [0.75, 0.8, 0.95, 1.1, 1.25, 1.35, 1.35, 1.25, 1.15, 1.05, 0.9, 0.7];
const YEARLY_GROWTH = 0.16;

/** Writes one completed order per weekday, whose size follows the season, and most of their payments. */
export async function seedOrderHistory(demo: DemoStore): Promise<void> {
  faker.seed(7);
  let settlement = Promise.resolve();
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= LAST_HISTORY_DAY; daysAgo--) {
    const date = parseISO(getPastDate(demo, daysAgo));
    if (isWeekend(date)) continue;

    const demand = (MONTHLY_DEMAND[date.getMonth()] ?? 1) / (1 + YEARLY_GROWTH) ** (daysAgo / 365);
    const context = createPastContext(
      demo,
      'staff',
      daysAgo,
      faker.number.float({ min: 8, max: 17 }),
    );
    // Settling the previous order meanwhile keeps both Node and PostgreSQL busy.
    const [order] = await Promise.all([createOrder(context, generateOrder(demand)), settlement]);
    settlement = settleOrder(demo, order, daysAgo);
  }
  await settlement;
}

function generateOrder(demand: number): NewOrder {
  const products = faker.helpers.arrayElements(DEMO_PRODUCTS, { min: 2, max: 4 });
  const orderBudget = demand * faker.number.int({ min: 130_000, max: 270_000 });
  // Each line's share follows its price, so that tools earn more than consumables.
  const averageQuantity = orderBudget / sumBy(products, ({ price }) => price);
  const lines = products.map(({ id, price }) => ({
    productId: id,
    quantity: Math.ceil(averageQuantity * faker.number.float({ min: 0.6, max: 1.3 })),
    unitPrice: price,
  }));
  const subtotal = sumBy(lines, (line) => line.quantity * line.unitPrice);

  return {
    id: randomUUID(),
    customerId: faker.helpers.weightedArrayElement(
      DEMO_CUSTOMERS.map(({ id }, index) => ({ value: id, weight: 1 / (index + 3) })),
    ),
    lines,
    discountAmount: faker.datatype.boolean(0.3) ? Math.round(subtotal * 0.05) : 0,
    shippingAmount: faker.helpers.arrayElement([0, 0, 2500, 4500]),
  };
}

async function settleOrder(
  demo: DemoStore,
  order: OrderDetail,
  orderDaysAgo: number,
): Promise<void> {
  const isLatePayer = faker.datatype.boolean(0.15);
  const paymentDaysAgo = orderDaysAgo - faker.number.int(isLatePayer ? { min: 45, max: 150 } : 12);
  const method = faker.helpers.arrayElement(['Bank transfer', 'Bank transfer', 'Card', 'Check']);

  await changeOrderStatus(
    createPastContext(demo, 'staff', orderDaysAgo - 1, 15),
    order.id,
    'completed',
  );
  if (paymentDaysAgo < 1) return;

  const { customerId, invoiceId, total: amount } = order;
  const context = createPastContext(demo, 'finance', paymentDaysAgo, 17.5);
  await createPayment(context, { id: randomUUID(), customerId, invoiceId, amount, method });
}
