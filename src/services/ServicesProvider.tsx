import { createContext, use, type ComponentType, type ReactElement, type ReactNode } from 'react';

import type { FileCache } from './fileCache';
import type { FilePicker } from './filePicker';
import type { ImageCompressor } from './imageCompressor';
import type { DatePickerProps } from './NativeDatePicker';
import type { NetworkStatus } from './networkStatus';
import type { NotificationTray } from './notificationTray';
import type { PushGateway } from './pushGateway';
import type { Sharing } from './sharing';
import type { SignInService } from './signInService';
import type { SocketService } from './socketService';
import type { TokenStorage } from './tokenStorage';
import type { Uploader } from './uploader';
import type { HomeWidget } from './widget/homeWidget';

/** The device capabilities that an entry point passes to the app. */
export interface Services {
  /** The scheme of the server URL that is derived from a store address. */
  urlScheme: 'https' | 'http';
  signInService: SignInService;
  socketService: SocketService;
  tokenStorage: TokenStorage;
  networkStatus: NetworkStatus;
  DatePicker: ComponentType<DatePickerProps>;
  filePicker: FilePicker;
  imageCompressor: ImageCompressor;
  uploader: Uploader;
  sharing: Sharing;
  fileCache: FileCache;
  pushGateway: PushGateway;
  notificationTray: NotificationTray;
  homeWidget: HomeWidget;
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}
