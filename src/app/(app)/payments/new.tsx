export { RecordPaymentScreen as default } from '@/features/payments';
