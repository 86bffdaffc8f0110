import { expect, test } from 'vitest';
import { toApiError } from '../../http/error-handler.ts';
import { MAX_CONCURRENT_IMPORT_COUNT, runWithinCapacity } from './import-capacity.ts';
import { MAX_IMPORT_BYTES } from './schemas.ts';

function runConcurrently(fileSizes: number[]) {
  return Promise.all(
    fileSizes.map((size) =>
      runWithinCapacity(size, () => Promise.resolve('done')).catch(
        (error: unknown) => toApiError(error).code,
      ),
    ),
  );
}

test('an import beyond the concurrency limit is rejected until the others finish', async () => {
  const outcomes = await runConcurrently(Array(MAX_CONCURRENT_IMPORT_COUNT + 1).fill(1));

  expect(outcomes.indexOf('rate_limited')).toBe(MAX_CONCURRENT_IMPORT_COUNT);
  expect(await runConcurrently([1])).toEqual(['done']);
});

test('a file of the maximum size leaves room only for small ones', async () => {
  const outcomes = await runConcurrently([MAX_IMPORT_BYTES, MAX_IMPORT_BYTES, 1000]);

  expect(outcomes).toEqual(['done', 'rate_limited', 'done']);
});
