import type { NotificationBatch } from '@/api/generated';

/** `undetermined` means that the system can still show its prompt. */
export type PushPermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PushPermission {
  getPermission: () => Promise<PushPermissionStatus>;
  requestPermission: () => Promise<PushPermissionStatus>;
}

/** A batch is acknowledged once every listener's result has resolved. */
export type PushListener = (batch: NotificationBatch) => unknown;

/** Delivers the signed-in user's notifications to this device. */
export interface PushGateway extends PushPermission {
  /** Starts delivery for the installation `token`, until `unregister` or the end of the session. */
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  setEnabled: (isEnabled: boolean) => void;
  /** Calls `listener` with each non-empty batch. Returns the unsubscribe function. */
  onReceive: (listener: PushListener) => () => void;
  /** Delivers the pending notifications. A socket event or the background task calls it. */
  poll: () => Promise<void>;
}
