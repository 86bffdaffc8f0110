export { NewCompanyScreen as default } from '@/features/customers';
