import { get, set } from 'es-toolkit/compat';
import { expect, test } from 'vitest';
import { readBody } from '../support/factories.ts';
import { createTestStore } from '../support/test-store.ts';
import { createExample } from './examples/create-example.ts';
import { type Operation, operations } from './operations.ts';
import { getStorefrontKey, isStorefrontOperation, sendRequest } from './requests.ts';
import { listStoreRows } from './store-rows.ts';

/** Tells what an id field does: it names a new record, filters a result, or refers to a record. */
function getIdUse({ operationId }: Operation, key: string) {
  if (key === 'body.id' || operationId === 'registerInstallation') return 'new';
  const isFilter = key.startsWith('query.') && key !== 'query.afterId';
  return isFilter || operationId === 'getProductAvailability' ? 'filter' : 'reference';
}

function listIdFields(use: ReturnType<typeof getIdUse>) {
  return operations.flatMap((operation) =>
    operation.fields
      .filter(({ key, schema }) => schema.format === 'uuid' && getIdUse(operation, key) === use)
      .map(({ key }) => ({ ...operation, key })),
  );
}

/** Creates two stores, and a request of the first whose field `key` has an id of the second. */
async function createMixedRequest({ key, ...operation }: Operation & { key: string }) {
  const [store, otherStore] = await Promise.all([createTestStore(), createTestStore()]);
  const [input, otherInput] = await Promise.all([
    createExample(store, operation),
    createExample(otherStore, operation),
  ]);
  const otherId: unknown = get(otherInput, key);
  expect(otherId, `The example must have ${key}`).toBeDefined();
  set(input, key, otherId);

  return {
    otherStore,
    otherId,
    sendMixed: () => sendRequest(store, operation, input, store.owner.accessToken),
    sendOther: () => sendRequest(otherStore, operation, otherInput, otherStore.owner.accessToken),
  };
}

test.for(listIdFields('reference'))(
  "$operationId answers 404 for another store's $key",
  async (field) => {
    const { otherStore, sendMixed } = await createMixedRequest(field);
    const otherRows = await listStoreRows(otherStore);

    expect((await sendMixed()).status).toBe(404);
    expect(await listStoreRows(otherStore)).toEqual(otherRows);
  },
);

test.for(listIdFields('filter'))(
  '$operationId returns no record of another store for its $key',
  async (field) => {
    const { otherStore, otherId, sendMixed } = await createMixedRequest(field);
    const otherRows = (await listStoreRows(otherStore)).join();

    const ids = JSON.stringify(await readBody(sendMixed())).match(/[\da-f-]{36}/g) ?? [];

    expect(otherRows).toContain(otherId);
    expect(ids.filter((id) => otherRows.includes(id))).toEqual([]);
  },
);

test.for(listIdFields('new'))(
  '$operationId accepts a $key that another store has used',
  async (field) => {
    const { otherStore, sendMixed, sendOther } = await createMixedRequest(field);
    await readBody(sendOther());
    const otherRows = await listStoreRows(otherStore);

    expect((await sendMixed()).ok).toBe(true);
    expect(await listStoreRows(otherStore)).toEqual(otherRows);
  },
);

test.for(operations.filter(isStorefrontOperation))(
  "$operationId with another store's external ids does not change that store",
  async (operation) => {
    const [store, otherStore] = await Promise.all([createTestStore(), createTestStore()]);
    const otherInput = await createExample(otherStore, operation);
    const otherRows = await listStoreRows(otherStore);

    const response = await sendRequest(store, operation, otherInput, await getStorefrontKey(store));

    expect(response.status).toBeOneOf([200, 404]);
    expect(await listStoreRows(otherStore)).toEqual(otherRows);
  },
);
