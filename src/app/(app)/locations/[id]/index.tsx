export { LocationScreen as default } from '@/features/locations';
