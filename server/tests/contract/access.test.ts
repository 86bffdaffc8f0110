import { expect, test } from 'vitest';
import { createTestStore } from '../support/test-store.ts';
import { createExample } from './examples/create-example.ts';
import { type Operation, operations } from './operations.ts';
import { getStorefrontKey, sendRequest } from './requests.ts';
import { listStoreRows } from './store-rows.ts';

// The owner comes last, because some of the owner's examples remove the access of staff.
const ROLES = ['staff', 'finance', 'owner'];

/** Who may call what, stated independently of the routes. The first matching rule applies. */
const ACCESS_RULES: [RegExp, string[]][] = [
  [/ \/(health|auth|analytics)\b/, ['anonymous']],
  [/ \/storefront\//, ['storefront']],

  [/ \/api\/(integrations|imports|users)\b/, ['owner']],
  [/^(post|put|patch) \/api\/(locations|products|store)\b/, ['owner']],
  [/^post \/api\/deletion-requests\/{id}\/complete$/, ['owner']],

  [/^post \/api\/(payments|allocations|invoices|write-offs)\b/, ['finance', 'owner']],
  [/^post \/api\/orders\/{id}\/refunds$/, ['finance', 'owner']],
  [/^get \/api\/exports\//, ['finance', 'owner']],

  [/^get |^post \/api\/product-availability$/, ROLES],
  [/ \/api\/(orders|quotes|customers|companies|conversations)\b| \/media$/, ROLES],
  [/ \/api\/(me|notifications|notification-preferences|installations|deletion-requests)\b/, ROLES],
];

function listPermittedCallers({ method, path }: Operation) {
  const rule = ACCESS_RULES.find(([pattern]) => pattern.test(`${method} ${path}`));
  if (!rule) throw new Error(`ACCESS_RULES has no rule for method=${method} path=${path}`);
  return rule[1];
}

test.for(operations)(
  '$operationId serves its permitted callers and no other',
  async (operation) => {
    const store = await createTestStore();
    const permittedCallers = listPermittedCallers(operation);
    const tokens: Record<string, string | undefined> = {
      anonymous: undefined,
      unknown: 'unknown-token',
      storefront: await getStorefrontKey(store),
      staff: store.staff.accessToken,
      finance: store.finance.accessToken,
      owner: store.owner.accessToken,
    };
    const isPublic = permittedCallers.includes('anonymous');
    const input = await createExample(store, operation);
    const rows = await listStoreRows(store);

    for (const [caller, token] of Object.entries(tokens)) {
      if (isPublic || permittedCallers.includes(caller)) continue;
      const isWrongRole = ROLES.includes(caller) && permittedCallers.includes('owner');
      const { status } = await sendRequest(store, operation, input, token);
      expect(status, caller).toBe(isWrongRole ? 403 : 401);
    }
    expect(await listStoreRows(store)).toEqual(rows);

    for (const caller of permittedCallers) {
      const client = [store.staff, store.finance].find(({ user }) => user.role === caller);
      const ownInput = await createExample(store, operation, client);
      const { ok, text } = await sendRequest(store, operation, ownInput, tokens[caller]);
      expect(ok, `${caller}: ${text}`).toBe(true);
    }
  },
);
