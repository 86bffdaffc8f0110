export { CompanyPickerScreen as default } from '@/features/pickers';
