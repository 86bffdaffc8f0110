import { useEffect, useEffectEvent } from 'react';

import { useRealtimeConnection } from '../components/RealtimeProvider';
import type { SocketEventName, SocketListener } from '../SocketEvents';

/** Events that occur while disconnected are not repeated: fetch what was missed on `connect`. */
export function useSocketEvent<Name extends SocketEventName>(
  name: Name,
  listener: SocketListener<Name>,
): void {
  const { events } = useRealtimeConnection();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => events.subscribe(name, (payload) => handleEvent(payload)), [events, name]);
}
