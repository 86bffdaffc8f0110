import { nativeFilePicker } from './filePicker';
import { nativeImageCompressor } from './imageCompressor';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetworkStatus } from './networkStatus';
import type { Services } from './ServicesProvider';
import { nativeSharing } from './sharing';
import { secureTokenStorage } from './tokenStorage';
import { nativeUploader } from './uploader';

export const nativeServices: Services = {
  urlScheme: 'https',
  tokenStorage: secureTokenStorage,
  networkStatus: createNetworkStatus(),
  DatePicker: NativeDatePicker,
  filePicker: nativeFilePicker,
  imageCompressor: nativeImageCompressor,
  uploader: nativeUploader,
  sharing: nativeSharing,
};
