import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createMutex } from '@/api/createMutex';
import { toApiError } from '@/api/errors';
import {
  createNotificationBatch,
  registerInstallation,
  type NotificationBatch,
} from '@/api/generated';
import type { Session } from '@/api/sessionStorage';
import { getSession, isCurrentSession } from '@/api/sessionStore';
import { getCacheKey, parseStoredJson } from '@/api/storage';

import type { PushGateway, PushListener, PushPermission } from './pushGateway';

/** The operating system's part of the gateway. */
export interface PushPlatform extends PushPermission {
  scheduleBackgroundTask: () => Promise<void>;
  cancelBackgroundTask: () => Promise<void>;
}

const installationSchema = z.object({ token: z.string(), acknowledgedBatchNumber: z.number() });

type Installation = z.infer<typeof installationSchema>;

// The installation is stored, because the background task can run in a new process.
async function loadInstallation({ user }: Session): Promise<Installation | null> {
  return parseStoredJson(installationSchema, await AsyncStorage.getItem(getCacheKey(user, 'push')));
}

async function saveInstallation(session: Session, installation: Installation): Promise<void> {
  if (!isCurrentSession(session.refreshToken)) return;
  await AsyncStorage.setItem(getCacheKey(session.user, 'push'), JSON.stringify(installation));
}

/** A 404 means that the registration request never arrived, so it is repeated. */
async function fetchBatch({ token, ...body }: Installation): Promise<NotificationBatch | null> {
  try {
    return (await createNotificationBatch({ path: { id: token }, body })).data;
  } catch (error) {
    if (toApiError(error).status !== 404) throw error;
    await registerInstallation({ path: { id: token } });
    return null;
  }
}

/** Receives from the store's own server, without a hosted push service. */
export function createServerPushGateway(platform: PushPlatform): PushGateway {
  const listeners = new Set<PushListener>();
  const runExclusive = createMutex();
  let isEnabled = true;
  let queuedPoll: Promise<void> | null = null;

  async function registerToken(token: string): Promise<void> {
    const session = getSession();
    if (!session) return;
    if ((await loadInstallation(session))?.token !== token) {
      await saveInstallation(session, { token, acknowledgedBatchNumber: 0 });
    }
    await Promise.all([
      platform.scheduleBackgroundTask(),
      registerInstallation({ path: { id: token } }),
    ]);
  }

  async function deliverBatch(): Promise<void> {
    queuedPoll = null;
    const session = getSession();
    const installation = session && (await loadInstallation(session));
    if (!installation || !isEnabled) return;

    const batch = await fetchBatch(installation);
    if (!batch || !isCurrentSession(session.refreshToken)) return;
    if (batch.items.length > 0)
      await Promise.all([...listeners].map((listener) => listener(batch)));
    await saveInstallation(session, {
      ...installation,
      acknowledgedBatchNumber: batch.batchNumber,
    });
  }

  return {
    getPermission: platform.getPermission,
    requestPermission: platform.requestPermission,
    register: (token) => runExclusive(() => registerToken(token)),
    // Sign-out deletes the installation on both sides.
    unregister: () => runExclusive(platform.cancelBackgroundTask),
    setEnabled: (value) => {
      isEnabled = value;
    },
    onReceive: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    // Calls that arrive during a poll share one further poll.
    poll: () => (queuedPoll ??= runExclusive(deliverBatch)),
  };
}
