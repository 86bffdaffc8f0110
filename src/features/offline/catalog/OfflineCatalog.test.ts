import AsyncStorage from '@react-native-async-storage/async-storage';

import { getCacheKey, initializeApi } from '@/api';
import { getOfflineCatalog } from '@/api/generated';
import { createSession } from '@/api/sessionStorage';
import { endSession, startSession } from '@/api/sessionStore';
import { FIXED_LOGIN_RESULT } from '@dev/stand-ins/fixedAccountSignIn';
import { createTestServices } from '@tests/support/testServices';

import { MAX_LIST_BYTES, OfflineCatalog } from './OfflineCatalog';

jest.mock('@/api/generated', () => ({ getOfflineCatalog: jest.fn() }));

const requestCatalog = getOfflineCatalog as jest.Mock;
const session = createSession('https://harbor.example', FIXED_LOGIN_RESULT);

function buildCustomer(id: string, name = 'Ada Tools') {
  return { id, name, email: null, phone: null, companyName: null, taxExempt: false };
}

async function createSyncedCatalog(customers = [buildCustomer('synced')]) {
  requestCatalog.mockResolvedValue({ data: { customers, products: [] } });
  const catalog = new OfflineCatalog(session);
  await catalog.syncCatalog();
  return catalog;
}

async function loadStoredCustomerIds() {
  const catalog = new OfflineCatalog(session);
  await catalog.loadCatalog();
  return catalog.store.getState().customers.map(({ id }) => id);
}

beforeEach(async () => {
  requestCatalog.mockReset();
  await initializeApi(createTestServices().tokenStorage);
  await startSession(session);
});

it('downloads a recent catalog again only after markStale', async () => {
  const catalog = await createSyncedCatalog();

  await catalog.syncCatalog();
  expect(requestCatalog).toHaveBeenCalledTimes(1);

  catalog.markStale();
  await catalog.syncCatalog();
  expect(requestCatalog).toHaveBeenCalledTimes(2);
});

it('keeps the stored catalog when the download fails', async () => {
  await createSyncedCatalog();
  requestCatalog.mockResolvedValue({ data: undefined });

  await new OfflineCatalog(session).syncCatalog();

  expect(await loadStoredCustomerIds()).toEqual(['synced']);
});

it('merges a customer that is added before the stored catalog has loaded', async () => {
  await createSyncedCatalog();
  const catalog = new OfflineCatalog(session);

  catalog.addCustomer(buildCustomer('added'));
  await catalog.saveChanges();

  expect(await loadStoredCustomerIds()).toEqual(['added', 'synced']);
});

it('stores the most recently used customers that fit in MAX_LIST_BYTES', async () => {
  const longName = '商'.repeat(200);

  await createSyncedCatalog(
    Array.from({ length: 2000 }, (_, index) => buildCustomer(`${index}`, longName)),
  );

  const json = await AsyncStorage.getItem(getCacheKey(session.user, 'catalog'));
  expect(Buffer.byteLength(json!)).toBeLessThan(MAX_LIST_BYTES + 100);
  expect((await loadStoredCustomerIds()).slice(0, 2)).toEqual(['0', '1']);
});

it('stores nothing when the user signs out during the download', async () => {
  requestCatalog.mockImplementation(async () => {
    await endSession('requested');
    return { data: { customers: [buildCustomer('synced')], products: [] } };
  });

  await new OfflineCatalog(session).syncCatalog();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
