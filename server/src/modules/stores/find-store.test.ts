import { describe, expect, it } from 'vitest';
import { createSampleStore } from '../../../dev/sample-store.ts';
import { runWithTemporaryDependencies } from '../../../dev/temporary-dependencies.ts';
import { deleteStore } from './delete-store.ts';
import { findStoreByAddress } from './find-store.ts';

describe('an address without a slug', () => {
  it('means the first store', () =>
    runWithTemporaryDependencies(async ({ database, clock }) => {
      const context = { database, now: clock.getNow() };
      const { store } = await createSampleStore(context);
      await createSampleStore(context);

      expect(await findStoreByAddress(database, 'shop.example:8443')).toEqual(store);
    }));

  it('means no other store after the first is deleted', () =>
    runWithTemporaryDependencies(async ({ database, clock, configuration }) => {
      const context = { database, now: clock.getNow() };
      const { store } = await createSampleStore(context);
      await createSampleStore(context);

      await deleteStore({ ...context, store, user: null }, configuration.mediaDirectory);
      await createSampleStore(context);

      expect(await findStoreByAddress(database, 'shop.example')).toBeUndefined();
    }));
});
