import { randomUUID } from 'expo-crypto';

import type { NotificationContent } from '@/api/generated';
import type { PushGateway, PushListener, PushPermissionStatus } from '@/services';

export interface ScriptedPushGateway extends PushGateway {
  /** Passes one notification to the listeners, if the gateway is registered and enabled. */
  deliverNotification: (content: NotificationContent) => Promise<void>;
  /** Sets the permission, as the system's settings do. */
  setPermission: (status: PushPermissionStatus) => void;
  /** Makes the permission prompt end in a denial. By default it is granted. */
  denyPrompt: () => void;
  isRegistered: () => boolean;
}

/** A PushGateway that uses no server and no operating system. */
export function createScriptedPushGateway(): ScriptedPushGateway {
  const listeners = new Set<PushListener>();
  let permission: PushPermissionStatus = 'undetermined';
  let promptResult: PushPermissionStatus = 'granted';
  let isRegistered = false;
  let isEnabled = true;
  let batchNumber = 0;

  return {
    register: () => Promise.resolve(void (isRegistered = true)),
    unregister: () => Promise.resolve(void (isRegistered = false)),
    isRegistered: () => isRegistered,
    setEnabled: (value) => void (isEnabled = value),
    poll: () => Promise.resolve(),
    getPermission: () => Promise.resolve(permission),
    setPermission: (status) => void (permission = status),
    denyPrompt: () => void (promptResult = 'denied'),
    requestPermission() {
      if (permission === 'undetermined') permission = promptResult;
      return Promise.resolve(permission);
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async deliverNotification(content) {
      if (!isRegistered || !isEnabled) return;
      const batch = {
        batchNumber: ++batchNumber,
        items: [{ id: randomUUID(), content, createdAt: new Date().toISOString(), readAt: null }],
        counts: [{ type: content.type, count: 1 }],
      };
      await Promise.all([...listeners].map((listener) => listener(batch)));
    },
  };
}
