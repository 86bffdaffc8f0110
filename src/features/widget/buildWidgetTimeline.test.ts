import { getContentAt } from '@/services/widget/homeWidget';
import { createFormatters } from '@/utils';

import { buildWidgetTimeline } from './buildWidgetTimeline';

// Monday, 9:41 PM in Chicago, which is already Tuesday in UTC.
const mondayFigures = {
  totalSales: 248_050,
  unpaidCount: 1,
  updatedAt: '2026-10-20T02:41:00Z',
  dayEndsAt: '2026-10-20T05:00:00Z',
};
const midnight = Date.parse(mondayFigures.dayEndsAt);
const timeline = buildWidgetTimeline(
  mondayFigures,
  createFormatters({ locale: 'en-US', currency: 'USD', exponent: 2, timezone: 'America/Chicago' }),
);

test("shows the day's figures until the store's midnight", () => {
  expect(getContentAt(timeline, midnight - 1)).toMatchObject({
    subtitle: 'Mon, Oct 19',
    headline: '$2,480.50',
    detail: '1 unpaid order',
    footer: expect.stringMatching(/^Updated 9:41\sPM$/),
  });
});

test("marks Monday's figures as out of date on Tuesday", () => {
  expect(getContentAt(timeline, midnight)).toMatchObject({
    subtitle: 'Mon, Oct 19',
    detail: 'Out of date',
  });
});

test("never labels figures as today's, so a late redraw cannot mislead", () => {
  expect(JSON.stringify(timeline)).not.toMatch(/today/i);
});
