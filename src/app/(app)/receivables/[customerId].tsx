export { ReceivableScreen as default } from '@/features/receivables';
