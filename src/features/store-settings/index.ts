export { StoreSettingsScreen } from './screens/StoreSettingsScreen';
