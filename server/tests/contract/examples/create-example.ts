import type { TestStore } from '../../support/test-store.ts';
import type { Operation } from '../operations.ts';
import type { RequestInput } from '../requests.ts';
import { accountExamples } from './account.ts';
import type { Examples } from './define-example.ts';
import { directoryExamples } from './directory.ts';
import { financeExamples } from './finance.ts';
import { integrationExamples } from './integrations.ts';
import { messagingExamples } from './messaging.ts';
import { salesExamples } from './sales.ts';

const examples: Examples = {
  ...accountExamples,
  ...directoryExamples,
  ...financeExamples,
  ...integrationExamples,
  ...messagingExamples,
  ...salesExamples,
};

/** Returns a request for `operation` that succeeds when `caller` sends it. */
export async function createExample(
  store: TestStore,
  { operationId, fields }: Operation,
  caller = store.owner,
): Promise<RequestInput> {
  if (fields.length === 0) return {};

  const example = examples[operationId];
  if (!example) throw new Error(`tests/contract/examples has none for operationId=${operationId}`);
  return example(store, caller);
}
