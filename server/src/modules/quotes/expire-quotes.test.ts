import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readBody } from '../../../tests/support/factories.ts';
import { createQuote, getQuote } from '../../../tests/support/quote-factories.ts';
import { runCli } from '../../../tests/support/run-cli.ts';
import { createTestStore, database, type TestStore } from '../../../tests/support/test-store.ts';
import { notifications } from '../notifications/tables.ts';
import { expireQuotes, expireStoreQuotes } from './expire-quotes.ts';
import { quoteStatusTotals } from './tables.ts';

function createOctoberStore() {
  return createTestStore({ now: '2026-10-01T15:00:00Z', timezone: 'America/Chicago' });
}

/** Runs the job twice at once, at `time` in the store timezone. */
async function runJobOn(store: TestStore, date: string, time = '08:01') {
  store.setNow(`${date}T${time}:00-05:00`);
  await Promise.all([expireStoreQuotes(store.getContext()), expireStoreQuotes(store.getContext())]);
}

async function listReminderDays(store: TestStore) {
  const rows = await database
    .select()
    .from(notifications)
    .where(eq(notifications.userId, store.owner.user.id))
    .orderBy(notifications.createdAt);
  return rows.flatMap(({ content }) => (content.type === 'quote_expiring' ? content.daysLeft : []));
}

describe('the expiry job', () => {
  it.each([
    { actions: [], status: 'expired' },
    { actions: ['send'], status: 'expired' },
    { actions: ['send', 'accept'], status: 'expired' },
    { actions: ['send', 'convert'], status: 'converted' },
    { actions: ['cancel'], status: 'cancelled' },
  ])('leaves a past quote $status after $actions', async ({ actions, status }) => {
    const store = await createOctoberStore();
    const quote = await createQuote(store, { expiresAt: '2026-10-20' }, actions);

    await runJobOn(store, '2026-10-21', '00:01');

    expect((await getQuote(store, quote)).status).toBe(status);
  });

  it("keeps a quote through its last day in the store's timezone", async () => {
    const store = await createOctoberStore();
    const quote = await createQuote(store, { expiresAt: '2026-10-20' }, ['send']);
    store.setNow('2026-10-20T23:59:00-05:00');

    await expireStoreQuotes(store.getContext());

    expect((await getQuote(store, quote)).status).toBe('sent');
  });

  it('catches up after downtime, with one history entry', async () => {
    const store = await createOctoberStore();
    const quote = await createQuote(store, { expiresAt: '2026-10-10' });

    await runJobOn(store, '2026-10-28');

    expect((await getQuote(store, quote)).history).toMatchObject([
      { type: 'expired', authorName: null },
      { type: 'created' },
    ]);
  });

  it('runs from the expire-quotes command', async () => {
    const store = await createTestStore({ now: '2020-01-01T15:00:00Z' });
    const quote = await createQuote(store, { expiresAt: '2020-01-10' }, ['send']);

    const result = await runCli(['expire-quotes', '--slug', store.slug]);

    expect(result).toMatchObject({ exitCode: 0, stdout: 'Quotes expired: 1\n' });
    expect((await getQuote(store, quote)).status).toBe('expired');
  });
});

describe('expiry reminders', () => {
  it('are sent once 7 days before and once 1 day before', async () => {
    const store = await createOctoberStore();
    await createQuote(store, { expiresAt: '2026-10-20' }, ['send']);

    for (let day = 11; day <= 22; day++) await runJobOn(store, `2026-10-${day}`);

    expect(await listReminderDays(store)).toEqual([7, 1]);
  });

  it('wait for the morning', async () => {
    const store = await createOctoberStore();
    await createQuote(store, { expiresAt: '2026-10-20' }, ['send']);

    await runJobOn(store, '2026-10-13', '07:46');

    expect(await listReminderDays(store)).toEqual([]);
  });

  it('merge into one after downtime', async () => {
    const store = await createOctoberStore();
    await createQuote(store, { expiresAt: '2026-10-20' }, ['send']);

    await runJobOn(store, '2026-10-20');

    expect(await listReminderDays(store)).toEqual([0]);
  });

  it('skip a reminder date that precedes the creation of the quote', async () => {
    const store = await createOctoberStore();
    await createQuote(store, { expiresAt: '2026-10-05' }, ['send']);

    await runJobOn(store, '2026-10-02');
    await runJobOn(store, '2026-10-04');

    expect(await listReminderDays(store)).toEqual([1]);
  });

  it('start again when the expiry date is extended', async () => {
    const store = await createOctoberStore();
    const quote = await createQuote(store, { expiresAt: '2026-10-10' });
    await runJobOn(store, '2026-10-09');
    await readBody(
      store.staff.put(`/api/quotes/${quote.id}`).send({ ...quote, expiresAt: '2026-10-30' }),
    );

    await runJobOn(store, '2026-10-23');

    expect(await listReminderDays(store)).toEqual([1, 7]);
  });

  it('are not sent for a cancelled quote', async () => {
    const store = await createOctoberStore();
    await createQuote(store, { expiresAt: '2026-10-20' }, ['cancel']);

    await runJobOn(store, '2026-10-19');

    expect(await listReminderDays(store)).toEqual([]);
  });
});

describe('the run over all stores', () => {
  // No other test has a quote that expires this early, so the run changes no other test's store.
  async function createStoreWithPastQuote() {
    const store = await createTestStore({ now: '1990-01-01T15:00:00Z' });
    const quote = await createQuote(store, { expiresAt: '1990-01-10' });
    store.setNow('1990-01-11T15:00:00Z');
    return { store, getStatus: async () => (await getQuote(store, quote)).status };
  }

  it('continues after a store that fails, and then reports the failure', async () => {
    const first = await createStoreWithPastQuote();
    const failing = await createStoreWithPastQuote();
    const last = await createStoreWithPastQuote();
    // The next expired quote overflows this integer column.
    await database
      .insert(quoteStatusTotals)
      .values({ storeId: failing.store.id, status: 'expired', count: 2 ** 31 - 1, total: 0 });

    await expect(expireQuotes(first.store.getContext())).rejects.toThrow();

    expect([await first.getStatus(), await last.getStatus()]).toEqual(['expired', 'expired']);
  });
});
