export { CompanyScreen as default } from '@/features/customers';
