export { StoreSettingsScreen as default } from '@/features/store-settings';
