import { and, eq, lt, lte } from 'drizzle-orm';
import { countDaysBetween } from '../../calendar/dates.ts';
import { getLocalHour } from '../../calendar/local-time.ts';
import { type Context, getToday, type StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { runForEach } from '../../jobs/run-for-each.ts';
import { customers } from '../customers/tables.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { announceChange } from '../stores/announce-change.ts';
import { stores } from '../stores/tables.ts';
import { isOpenQuote, matchExpiringQuotes } from './expiring-quotes.ts';
import { getNextReminderDate } from './quote-rules.ts';
import { setQuoteStatus } from './set-quote-status.ts';
import { quotes } from './tables.ts';

/** A day's reminders wait for this hour in the store timezone, so that no alert sounds at midnight. */
const REMINDER_HOUR = 8;

/** Runs `expireStoreQuotes` for every store, and returns the number of quotes that it expired. */
export async function expireQuotes(context: Context): Promise<number> {
  let expiredCount = 0;
  await runForEach(await context.database.select().from(stores), async (store) => {
    expiredCount += await expireStoreQuotes({ ...context, store, user: null });
  });
  return expiredCount;
}

/**
 * Expires the open quotes whose date has passed, sends the reminders that are due, and returns the
 * number of expired quotes. Both steps compare dates, so one run catches up after any downtime.
 */
export async function expireStoreQuotes(context: StoreContext): Promise<number> {
  const expiredCount = await runInTransaction(context, markExpiredQuotes);
  await runInTransaction(context, sendDueReminders);
  return expiredCount;
}

async function markExpiredQuotes(transaction: StoreContext): Promise<number> {
  const { database, store } = transaction;
  const expiredQuotes = await database
    .select({ id: quotes.id, status: quotes.status, total: quotes.total })
    .from(quotes)
    .where(
      and(eq(quotes.storeId, store.id), isOpenQuote, lt(quotes.expiresAt, getToday(transaction))),
    )
    .for('no key update');

  if (expiredQuotes.length > 0) {
    await setQuoteStatus(transaction, expiredQuotes, 'expired');
    await announceChange(transaction, { storeId: store.id, topic: 'records' });
  }
  return expiredQuotes.length;
}

async function sendDueReminders(transaction: StoreContext): Promise<void> {
  const { database, store } = transaction;
  const today = getToday(transaction);
  const isDueBy = getLocalHour(transaction.now, store.timezone) < REMINDER_HOUR ? lt : lte;
  const dueQuotes = await database
    .select({
      quoteId: quotes.id,
      quoteNumber: quotes.number,
      customerName: customers.name,
      expiresAt: quotes.expiresAt,
    })
    .from(quotes)
    .innerJoin(customers, matchRecord(customers, quotes.storeId, quotes.customerId))
    .where(and(matchExpiringQuotes(transaction), isDueBy(quotes.nextReminderDate, today)))
    .for('no key update', { of: quotes });

  for (const { expiresAt, ...names } of dueQuotes) {
    const daysLeft = countDaysBetween(today, expiresAt);
    await notifyUsers(transaction, { type: 'quote_expiring', ...names, daysLeft });
    await database
      .update(quotes)
      .set({ nextReminderDate: getNextReminderDate(expiresAt, today) })
      .where(matchRecord(quotes, store.id, names.quoteId));
  }
}
