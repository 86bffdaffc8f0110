export { NewLocationScreen as default } from '@/features/locations';
