export { EditOrderScreen as default } from '@/features/orders';
