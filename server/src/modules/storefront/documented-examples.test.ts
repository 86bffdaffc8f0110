import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { getMetrics } from '../../../tests/support/factories.ts';
import {
  createStorefront,
  listItems,
  listOwnerNotifications,
} from '../../../tests/support/storefront-factories.ts';

const markdown = await readFile(
  new URL('../../../../docs/storefront-api.md', import.meta.url),
  'utf8',
);

/** Runs the page's shell examples that contain `text`, and returns the outcomes in their responses. */
async function runExamples(text: string) {
  const { store, integration } = await createStorefront({ now: new Date().toISOString() });
  const examples = markdown.match(/(?<=```sh\n)[^`]*/g) ?? [];
  const script = examples.filter((example) => example.includes(text)).join('\n');

  const { stdout } = await promisify(execFile)('sh', ['-e', '-c', script], {
    env: {
      PATH: process.env.PATH,
      TILLSIDE_API: `${store.url}/storefront/v1`,
      TILLSIDE_KEY: integration.key,
    },
  });
  return { store, outcomes: stdout.match(/(?<="(outcome|code)":")\w+/g) };
}

test('the order example creates a paid order and notifies', async () => {
  const { store, outcomes } = await runExamples('$TILLSIDE_API/orders/');

  expect(outcomes).toEqual(['created']);
  expect(await listItems(store, 'orders')).toMatchObject([
    { number: '#5001', total: 41_930, paymentStatus: 'paid' },
  ]);
  expect(await listOwnerNotifications(store)).toMatchObject([{ type: 'new_order' }]);
});

test('all examples succeed in the order of the page', async () => {
  const { store, outcomes } = await runExamples('$TILLSIDE_API/');

  expect(outcomes).toEqual([
    'created',
    'updated',
    'created',
    'unchanged',
    'created',
    'created',
    'updated',
  ]);
  expect(await getMetrics(store)).toMatchObject({ totalSales: 41_430, paid: 41_430 });
});
