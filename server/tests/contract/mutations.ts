import { inspect } from 'node:util';
import { cloneDeep, set } from 'es-toolkit/compat';
import { createTestStore } from '../support/test-store.ts';
import { createExample } from './examples/create-example.ts';
import { type Field, type Operation, operations } from './operations.ts';
import { getPermittedToken } from './requests.ts';
import { listStoreRows } from './store-rows.ts';

export const operationsWithFields = operations.filter(({ fields }) => fields.length > 0);

export async function createValidRequest(operation: Operation) {
  const store = await createTestStore();
  const token = await getPermittedToken(store, operation);
  const input = await createExample(store, operation);
  return { store, token, input, rows: await listStoreRows(store) };
}

/** Returns one change of a request for each value of each of the operation's fields. */
export function listMutations({ fields }: Operation, listValues: (field: Field) => unknown[]) {
  return fields.flatMap((field) =>
    listValues(field).map((value) => ({
      fieldName: field.key.replace(/^\w+\./, ''),
      label: `${field.key}=${inspect(value, { maxStringLength: 40, maxArrayLength: 2 })}`,
      mutateInput: (input: object) => set(cloneDeep(input), field.key, value),
    })),
  );
}
