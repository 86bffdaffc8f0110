import { waitFor } from '@testing-library/react-native';

import { createServerPushGateway } from '@/services/serverPushGateway';

import { queryStoreDatabase } from './storeDatabase';
import { createTestServices } from './testServices';
import type { TestStore } from './testStore';

/** Test services with the production PushGateway, on a phone that has granted permission. */
export function createPushServices() {
  const services = createTestServices();
  const pushPlatform = {
    getPermission: services.pushGateway.getPermission,
    requestPermission: services.pushGateway.requestPermission,
    scheduleBackgroundTask: jest.fn().mockResolvedValue(undefined),
    cancelBackgroundTask: jest.fn().mockResolvedValue(undefined),
  };
  services.pushGateway.setPermission('granted');
  const pushGateway = { ...services.pushGateway, ...createServerPushGateway(pushPlatform) };
  return { ...services, pushGateway, pushPlatform };
}

export function waitForInstallation(store: TestStore) {
  const query = 'select id from installations where store_id = $1';
  return waitFor(async () => expect(await queryStoreDatabase(store, query)).toHaveLength(1));
}
