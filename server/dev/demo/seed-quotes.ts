import { randomUUID } from 'node:crypto';
import { createQuote } from '../../src/modules/quotes/create-quote.ts';
import { expireStoreQuotes } from '../../src/modules/quotes/expire-quotes.ts';
import type { QuoteStatus } from '../../src/modules/quotes/quote-rules.ts';
import {
  acceptQuote,
  cancelQuote,
  convertQuote,
  sendQuote,
} from '../../src/modules/quotes/quote-transitions.ts';
import { getDemoCustomerId } from './demo-customers.ts';
import { buildDemoLines } from './demo-products.ts';
import { createPastContext, type DemoStore, getPastDate } from './demo-store.ts';

interface DemoQuote {
  customerName: string;
  status: QuoteStatus;
  daysAgo: number;
  daysLeft: number;
  quantities: Record<string, number>;
  shippingAmount?: number;
  notes?: string;
}

const DEMO_QUOTES: DemoQuote[] = [
  {
    customerName: 'Ironwood Fencing',
    status: 'expired',
    daysAgo: 39,
    daysLeft: -9,
    quantities: { 'SCR-DCK': 12, 'DRV-18V': 2 },
  },
  {
    customerName: 'Sandbar Cabinets',
    status: 'cancelled',
    daysAgo: 33,
    daysLeft: -3,
    quantities: { 'SND-ORB': 3, 'DSC-120': 10 },
  },
  {
    customerName: 'Pier 9 Marine',
    status: 'sent',
    daysAgo: 29,
    daysLeft: 1,
    quantities: { 'EPX-MAR': 20, 'ROP-16': 12, 'BLT-316': 8 },
    shippingAmount: 12_000,
    notes: 'Waiting for the harbor board to approve the refit.',
  },
  {
    customerName: 'Birch & Stone',
    status: 'sent',
    daysAgo: 26,
    daysLeft: 4,
    quantities: { 'SAW-254': 4, 'LSR-GRN': 6, 'BLD-254': 12 },
  },
  {
    customerName: 'Orchard Repairs',
    status: 'sent',
    daysAgo: 24,
    daysLeft: 6,
    quantities: { 'DRL-18V': 2, 'BAT-5AH': 4 },
  },
  {
    customerName: 'Lakeside Rentals',
    status: 'accepted',
    daysAgo: 12,
    daysLeft: 18,
    quantities: { 'LAD-8FT': 8, 'TRP-HD': 5 },
  },
  {
    customerName: 'Fenwick Build',
    status: 'in_progress',
    daysAgo: 3,
    daysLeft: 27,
    quantities: { 'ANC-WDG': 6, 'ADH-PU': 3 },
  },
  {
    customerName: 'Ada Tools',
    status: 'in_progress',
    daysAgo: 1,
    daysLeft: 29,
    quantities: { 'DRL-18V': 4, 'BLD-184': 10 },
  },
  {
    customerName: 'Kestrel Roofing',
    status: 'converted',
    daysAgo: 0,
    daysLeft: 30,
    quantities: { 'TRP-HD': 3, 'GLV-NIT': 4 },
  },
];

const TRANSITIONS_BY_STATUS: Record<QuoteStatus, (typeof sendQuote)[]> = {
  in_progress: [],
  sent: [sendQuote],
  accepted: [sendQuote, acceptQuote],
  converted: [sendQuote, acceptQuote, convertQuote],
  expired: [sendQuote],
  cancelled: [cancelQuote],
};

/** Writes quotes in every status, three of them about to expire. */
export async function seedQuotes(demo: DemoStore): Promise<void> {
  for (const demoQuote of DEMO_QUOTES) await seedQuote(demo, demoQuote);
  await runExpiryJob(demo, 0);
}

async function seedQuote(demo: DemoStore, demoQuote: DemoQuote): Promise<void> {
  const { customerName, status, daysAgo, daysLeft, quantities, ...fields } = demoQuote;
  const { id } = await createQuote(createPastContext(demo, 'staff', daysAgo, 9), {
    ...fields,
    id: randomUUID(),
    customerId: getDemoCustomerId(customerName),
    lines: buildDemoLines(quantities),
    expiresAt: getPastDate(demo, -daysLeft),
  });
  for (const [index, applyTransition] of TRANSITIONS_BY_STATUS[status].entries()) {
    await applyTransition(createPastContext(demo, 'staff', daysAgo, 9.2 + index * 0.4), id);
  }
  if (status === 'expired') await runExpiryJob(demo, -daysLeft - 1);
}

async function runExpiryJob(demo: DemoStore, daysAgo: number): Promise<void> {
  await expireStoreQuotes({ ...createPastContext(demo, 'owner', daysAgo, 8.02), user: null });
}
