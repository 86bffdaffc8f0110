import { expect, test } from 'vitest';
import { createExample } from './examples/create-example.ts';
import { listExtremeValues } from './field-values.ts';
import { createValidRequest, listMutations, operationsWithFields } from './mutations.ts';
import { sendRequest } from './requests.ts';
import { listStoreRows } from './store-rows.ts';

test.for(operationsWithFields)(
  '$operationId accepts each extreme value, or rejects it and writes nothing',
  async (operation) => {
    const { store, token, ...example } = await createValidRequest(operation);
    let { input, rows } = example;

    for (const { label, mutateInput } of listMutations(operation, listExtremeValues)) {
      const { ok, status } = await sendRequest(store, operation, mutateInput(input), token);
      expect.soft(status, label).toBeLessThan(500);
      if (operation.method === 'get') continue;

      if (ok) {
        // The example's id and version are used up, so the next request would be a replay.
        input = await createExample(store, operation);
        rows = await listStoreRows(store);
      } else {
        expect(await listStoreRows(store), label).toEqual(rows);
      }
    }

    // An accepted value must not break later reads.
    expect((await store.owner.get('/api/reports?period=all')).status).toBe(200);
  },
);
