export { EditCompanyScreen as default } from '@/features/customers';
