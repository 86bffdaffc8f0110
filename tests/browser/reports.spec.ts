import { readFile } from 'node:fs/promises';

import { addOrder, expect, test } from '@tests/support/browser';

test('an owner opens Reports from Overview, drags along the chart and exports the orders', async ({
  app,
  page,
  store,
}) => {
  const order = await addOrder(store);
  await app.open('/');
  await page.getByRole('radio', { name: 'Year' }).click();
  await page.getByRole('button', { name: /^Monthly sales/ }).click();

  const chart = page.getByRole('slider', { name: /\$11\.00 in total/ });
  await chart.click({ position: { x: 5, y: 120 } });
  await expect(chart).toContainText('January');
  await page.mouse.down();
  const { x, y, width } = (await chart.boundingBox())!;
  await page.mouse.move(x + width, y + 120, { steps: 10 });
  await page.mouse.up();
  await expect(chart).toContainText('December');

  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Orders, Totals/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(order.number);
});
