import type { TestStore } from '../../support/test-store.ts';
import type { RequestInput } from '../requests.ts';

/** Creates the records that a request needs, and returns a request that succeeds for `caller`. */
type Example = (
  store: TestStore,
  caller: TestStore['owner'],
) => RequestInput | Promise<RequestInput>;

/** Keyed by operationId. */
export type Examples = Record<string, Example>;

type Factory<Result> = (store: TestStore) => Result | Promise<Result>;

/** Defines the example of an operation whose path has the id of one record. */
export function defineRecordExample(
  createRecord: Factory<{ id: string }>,
  buildBody?: Factory<RequestInput['body']>,
): Example {
  return async (store) => ({
    path: { id: (await createRecord(store)).id },
    body: await buildBody?.(store),
  });
}
