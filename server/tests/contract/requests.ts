import { memoize } from 'es-toolkit';
import { createIntegration } from '../support/storefront-factories.ts';
import type { TestStore } from '../support/test-store.ts';
import type { Operation } from './operations.ts';

export type RequestInput = Partial<Record<'path' | 'query' | 'body', Record<string, unknown>>>;

export const getStorefrontKey = memoize(
  async (store: TestStore): Promise<string> => (await createIntegration(store)).key,
);

export function isStorefrontOperation({ path }: Operation) {
  return path.startsWith('/storefront/');
}

/** Returns a token that may call `operation`. */
export async function getPermittedToken(store: TestStore, operation: Operation) {
  return isStorefrontOperation(operation) ? getStorefrontKey(store) : store.owner.accessToken;
}

/** An array becomes a repeated parameter, and a Buffer stays one. */
function listParameters(values: Record<string, unknown> = {}) {
  return Object.entries(values).flatMap(([name, value]) =>
    [value].flat().map((item) => ({ name, value: Buffer.isBuffer(item) ? item : String(item) })),
  );
}

function encodeValue(value: unknown) {
  return encodeURIComponent(String(value).toWellFormed());
}

/** Starts a request with the path and the query of `input`, but without its body. */
export function startRequest(
  store: TestStore,
  operation: Operation,
  input: RequestInput,
  token?: string,
) {
  const path = operation.path.replaceAll(/{(\w+)}/g, (_match, name) =>
    encodeValue(input.path?.[name]),
  );
  const query = listParameters(input.query).map(
    ({ name, value }) => `${name}=${encodeValue(value)}`,
  );
  const request = store.anonymous[operation.method](`${path}?${query.join('&')}`);
  return token ? request.auth(token, { type: 'bearer' }) : request;
}

export function sendRequest(
  store: TestStore,
  operation: Operation,
  input: RequestInput,
  token?: string,
) {
  const request = startRequest(store, operation, input, token);
  if (!operation.hasMultipartBody) return request.send(input.body);

  for (const { name, value } of listParameters(input.body)) {
    if (Buffer.isBuffer(value)) void request.attach(name, value, 'upload');
    else void request.field(name, value);
  }
  return request;
}
