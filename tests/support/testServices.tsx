import { openAsBlob } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { TextInput } from 'react-native';

import type {
  DatePickerProps,
  FilePicker,
  ImageCompressor,
  Services,
  Sharing,
  TokenStorage,
} from '@/services';
import { serverSignInService } from '@/services/signInService';
import { serverSocketService } from '@/services/socketService';
import { createBlobUploader } from '@dev/stand-ins/blobUploader';
import { createMemoryHomeWidget } from '@dev/stand-ins/memoryHomeWidget';
import { createMemoryNotificationTray } from '@dev/stand-ins/memoryNotificationTray';
import { createScriptedPushGateway } from '@dev/stand-ins/scriptedPushGateway';

function createMemoryTokenStorage(): TokenStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
  };
}

function createSwitchableNetworkStatus() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      for (const listener of listeners) listener(isConnected);
    },
  };
}

function TextDatePicker({ value, onConfirm }: DatePickerProps) {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onConfirm} />;
}

/**
 * The pickers report a cancellation until a test sets their result, the compressor returns its
 * input, and the uploader sends a `file://` URI's real content.
 */
export function createTestServices() {
  return {
    urlScheme: 'http',
    signInService: serverSignInService,
    socketService: serverSocketService,
    tokenStorage: createMemoryTokenStorage(),
    networkStatus: createSwitchableNetworkStatus(),
    DatePicker: TextDatePicker,
    filePicker: jest.mocked<FilePicker>({
      pickPhotos: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      pickFiles: jest.fn().mockResolvedValue([]),
    }),
    imageCompressor: jest.mocked<ImageCompressor>({
      compress: jest.fn((photo) => Promise.resolve(photo)),
    }),
    uploader: createBlobUploader((file) =>
      openAsBlob(fileURLToPath(file.uri), { type: file.mimeType }),
    ),
    sharing: jest.mocked<Sharing>({
      copyText: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      shareDownload: jest.fn().mockResolvedValue(undefined),
    }),
    fileCache: { clearFiles: jest.fn().mockResolvedValue(undefined) },
    pushGateway: createScriptedPushGateway(),
    notificationTray: createMemoryNotificationTray(),
    homeWidget: createMemoryHomeWidget(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
