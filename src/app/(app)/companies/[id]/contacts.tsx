export { CompanyContactsScreen as default } from '@/features/customers';
