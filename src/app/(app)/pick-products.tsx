export { ProductPickerScreen as default } from '@/features/pickers';
