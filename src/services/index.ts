// Implementations load native modules on import, so only an entry point imports them.
export type { DatePickerProps } from './NativeDatePicker';
export type { FilePicker, PhotoSource } from './filePicker';
export type { ImageCompressor } from './imageCompressor';
export type { LocalFile } from './localFile';
export type { NetworkStatus } from './networkStatus';
export type { AlertTarget, NotificationTray, TrayAlert } from './notificationTray';
export type { PushGateway, PushListener, PushPermissionStatus } from './pushGateway';
export { ServicesProvider, useServices, type Services } from './ServicesProvider';
export type { Sharing } from './sharing';
export type { SignInService } from './signInService';
export type { ClientEvents, RealtimeSocket, ServerEvents, SocketService } from './socketService';
export type { TokenStorage } from './tokenStorage';
export type { Uploader, UploadRequest, UploadResponse } from './uploader';
export type { HomeWidget, WidgetContent, WidgetTimeline } from './widget/homeWidget';
