import { toCalendarDate } from '@/utils/calendarDates';
import { buildMessage } from '@tests/support/buildMessage';

import { buildThreadRows } from './threadRows';

/** Takes and returns entries from oldest to newest. */
function buildChicagoRows(entries: [sentAt: string, senderId: string][]) {
  const messages = entries.map(([sentAt, senderId], index) =>
    buildMessage(index + 1, { sentAt, senderId }),
  );
  return buildThreadRows(messages.reverse(), [], (instant) =>
    toCalendarDate(instant, 'America/Chicago'),
  ).reverse();
}

test("a day separator follows midnight in the store's timezone", () => {
  const rows = buildChicagoRows([
    ['2026-10-20T23:59:00Z', 'ada'],
    ['2026-10-21T04:59:00Z', 'ada'],
    ['2026-10-21T05:00:00Z', 'ada'],
  ]);

  expect(rows.map((row) => row.separatorDate)).toEqual(['2026-10-20', null, '2026-10-21']);
});

test('a group ends when the sender changes or more than five minutes pass', () => {
  const rows = buildChicagoRows([
    ['2026-10-21T15:00:00Z', 'ada'],
    ['2026-10-21T15:05:00Z', 'ada'],
    ['2026-10-21T15:11:00Z', 'ada'],
    ['2026-10-21T15:12:00Z', 'sana'],
  ]);

  expect(rows).toMatchObject([false, true, true, true].map((endsGroup) => ({ endsGroup })));
});
