import { nativeFilePicker } from './filePicker';
import { nativeImageCompressor } from './imageCompressor';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetworkStatus } from './networkStatus';
import type { Services } from './ServicesProvider';
import { nativeSharing } from './sharing';
import { serverSignInService } from './signInService';
import { serverSocketService } from './socketService';
import { secureTokenStorage } from './tokenStorage';
import { nativeUploader } from './uploader';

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
};
