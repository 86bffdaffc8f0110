import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { monitorConnectivity } from './connectivity';
import { getCurrentUser } from './generated';
import { client } from './generated/client.gen';

const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

function startMonitor(adapter: jest.Mock) {
  client.setConfig({ adapter });
  return monitorConnectivity('https://harbor.example', { subscribe: () => jest.fn() });
}

beforeEach(() => jest.useFakeTimers());

it('stays online when a request fails but the health probe succeeds', async () => {
  const adapter = jest
    .fn()
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockResolvedValue({ status: 200, data: { status: 'ok' } });
  const stopMonitor = startMonitor(adapter);

  await getCurrentUser({ throwOnError: false });
  await jest.runOnlyPendingTimersAsync();
  stopMonitor();

  expect(adapter).toHaveBeenCalledTimes(2);
  expect(onlineManager.isOnline()).toBe(true);
});

it('starts no probe for a request that fails after the monitor has stopped', async () => {
  const adapter = jest.fn(() => {
    stopMonitor();
    return Promise.reject(NETWORK_ERROR);
  });
  const stopMonitor: () => void = startMonitor(adapter);

  await getCurrentUser({ throwOnError: false });
  await jest.runOnlyPendingTimersAsync();

  expect(adapter).toHaveBeenCalledTimes(1);
});
