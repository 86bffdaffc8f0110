import type { StoreChange } from '../modules/stores/announce-change.ts';
import { getLocalSockets, type Realtime, recheckAccess } from './local-sockets.ts';
import { getStoreRoom, getTeamRoom } from './rooms.ts';
import { createThrottle } from './throttle.ts';

const MIN_EVENT_INTERVAL_MS = 1000;

/** Returns the handler of STORE_CHANGE_CHANNEL for this process's sockets. */
export function createStoreChangeRelay(realtime: Realtime): (change: StoreChange) => void {
  const runThrottled = createThrottle(MIN_EVENT_INTERVAL_MS);

  return ({ storeId, topic }) => {
    if (topic === 'access') {
      for (const socket of getLocalSockets(realtime, getStoreRoom(storeId))) {
        recheckAccess(realtime, socket);
      }
      return;
    }
    runThrottled(`${topic}:${storeId}`, () => {
      for (const socket of getLocalSockets(realtime, getTeamRoom(storeId))) {
        socket.emit(`${topic}:changed`);
      }
    });
  };
}
