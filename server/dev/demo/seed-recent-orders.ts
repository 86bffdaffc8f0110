import { randomUUID } from 'node:crypto';
import { addOrderNote } from '../../src/modules/orders/add-order-note.ts';
import { changeOrderStatus } from '../../src/modules/orders/change-order-status.ts';
import { createOrder } from '../../src/modules/orders/create-order.ts';
import type { OrderStatus } from '../../src/modules/orders/order-status.ts';
import { createPayment } from '../../src/modules/payments/create-payment.ts';
import { getDemoCustomerId } from './demo-customers.ts';
import { buildDemoLines } from './demo-products.ts';
import { createPastContext, type DemoStore } from './demo-store.ts';

interface RecentOrder {
  daysAgo: number;
  hour: number;
  customerName: string;
  quantities: Record<string, number>;
  status: OrderStatus;
  discountAmount?: number;
  paidFraction?: number;
  note?: string;
}

const RECENT_ORDERS: RecentOrder[] = [
  {
    daysAgo: 3,
    hour: 9.2,
    customerName: 'Lakeside Rentals',
    quantities: { 'LAD-8FT': 4, 'TRP-HD': 6 },
    status: 'completed',
    paidFraction: 1,
  },
  {
    daysAgo: 3,
    hour: 14.6,
    customerName: 'Orchard Repairs',
    quantities: { 'GRN-125': 2, 'BAT-5AH': 3, 'MSK-N95': 1 },
    status: 'processing',
    paidFraction: 0.5,
  },
  {
    daysAgo: 2,
    hour: 10.1,
    customerName: 'Fenwick Build',
    quantities: { 'BLT-316': 1 },
    status: 'completed',
    paidFraction: 1,
  },
  {
    daysAgo: 2,
    hour: 13.4,
    customerName: 'Pier 9 Marine',
    quantities: { 'EPX-MAR': 8, 'ROP-16': 4, 'BLT-316': 6 },
    status: 'on_hold',
    note: 'Hold until their dock reopens next week.',
  },
  {
    daysAgo: 1,
    hour: 11.3,
    customerName: 'Northgate Joinery',
    quantities: { 'SAW-254': 2, 'BLD-254': 4, 'CLP-24': 6 },
    status: 'pending',
  },
  {
    daysAgo: 0,
    hour: 8.4,
    customerName: 'Birch & Stone',
    quantities: { 'LSR-GRN': 2, 'ANC-WDG': 3 },
    status: 'pending',
    paidFraction: 1,
  },
  {
    daysAgo: 0,
    hour: 9.7,
    customerName: 'Ada Tools',
    quantities: { 'DRL-18V': 4, 'BLD-184': 10 },
    status: 'processing',
    discountAmount: 4200,
    note: 'Deliver to the side gate before noon.',
  },
];

/** Writes the orders of the last days, in every open status. */
export async function seedRecentOrders(demo: DemoStore): Promise<void> {
  for (const recentOrder of RECENT_ORDERS) await seedRecentOrder(demo, recentOrder);
}

async function seedRecentOrder(demo: DemoStore, recentOrder: RecentOrder): Promise<void> {
  const { daysAgo, hour, customerName, quantities, status, discountAmount, paidFraction, note } =
    recentOrder;
  const { id, customerId, invoiceId, total } = await createOrder(
    createPastContext(demo, 'staff', daysAgo, hour),
    {
      id: randomUUID(),
      customerId: getDemoCustomerId(customerName),
      lines: buildDemoLines(quantities),
      discountAmount,
    },
  );

  const laterContext = createPastContext(demo, 'owner', daysAgo, hour + 0.4);
  await changeOrderStatus(laterContext, id, status);
  if (note) await addOrderNote(laterContext, id, { id: randomUUID(), text: note });
  if (paidFraction) {
    const amount = Math.round(total * paidFraction);
    await createPayment(laterContext, {
      id: randomUUID(),
      customerId,
      invoiceId,
      amount,
      method: 'Card',
    });
  }
}
