import type { Services } from '@/services';
import { nativeFilePicker } from '@/services/filePicker';
import { serverSignInService } from '@/services/signInService';
import { serverSocketService } from '@/services/socketService';

import { createMemoryHomeWidget } from '../stand-ins/memoryHomeWidget';
import { createMemoryNotificationTray } from '../stand-ins/memoryNotificationTray';
import { createScriptedPushGateway } from '../stand-ins/scriptedPushGateway';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserImageCompressor } from './imageCompressor';
import { browserNetworkStatus } from './networkStatus';
import { browserSharing } from './sharing';
import { browserTokenStorage } from './tokenStorage';
import { browserUploader } from './uploader';

export const browserServices: Services = {
  urlScheme: 'http',
  signInService: serverSignInService,
  socketService: serverSocketService,
  tokenStorage: browserTokenStorage,
  networkStatus: browserNetworkStatus,
  DatePicker: BrowserDatePicker,
  // Expo's pickers open the browser's file chooser.
  filePicker: nativeFilePicker,
  imageCompressor: browserImageCompressor,
  uploader: browserUploader,
  sharing: browserSharing,
  // The browser's stand-ins write no files.
  fileCache: { clearFiles: () => Promise.resolve() },
  pushGateway: createScriptedPushGateway(),
  notificationTray: createMemoryNotificationTray(),
  homeWidget: createMemoryHomeWidget(),
};

// Lets the browser's console and the browser tests script the stand-ins.
Object.assign(globalThis, { services: browserServices });
