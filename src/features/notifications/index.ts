export { AlertRouter } from './components/AlertRouter';
export { usePushSync } from './hooks/usePushSync';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
export { NotificationsScreen } from './screens/NotificationsScreen';
export { startAlerts } from './showAlerts';
