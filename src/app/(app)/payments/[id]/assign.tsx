export { AssignPaymentScreen as default } from '@/features/payments';
