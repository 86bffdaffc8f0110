export { CustomerPickerScreen as default } from '@/features/pickers';
