import { nativeFileCache } from './fileCache';
import { nativeFilePicker } from './filePicker';
import { nativeImageCompressor } from './imageCompressor';
import { NativeDatePicker } from './NativeDatePicker';
import { nativePushPlatform } from './nativePushPlatform';
import { createNetworkStatus } from './networkStatus';
import { nativeNotificationTray } from './notificationTray';
import { createServerPushGateway } from './serverPushGateway';
import type { Services } from './ServicesProvider';
import { nativeSharing } from './sharing';
import { serverSignInService } from './signInService';
import { serverSocketService } from './socketService';
import { secureTokenStorage } from './tokenStorage';
import { nativeUploader } from './uploader';
import { nativeHomeWidget } from './widget/nativeHomeWidget';

export const nativeServices: Services = {
  urlScheme: 'https',
  signInService: serverSignInService,
  socketService: serverSocketService,
  tokenStorage: secureTokenStorage,
  networkStatus: createNetworkStatus(),
  DatePicker: NativeDatePicker,
  filePicker: nativeFilePicker,
  imageCompressor: nativeImageCompressor,
  uploader: nativeUploader,
  sharing: nativeSharing,
  fileCache: nativeFileCache,
  pushGateway: createServerPushGateway(nativePushPlatform),
  notificationTray: nativeNotificationTray,
  homeWidget: nativeHomeWidget,
};
