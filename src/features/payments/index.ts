export { AssignPaymentScreen } from './screens/AssignPaymentScreen';
export { PaymentScreen } from './screens/PaymentScreen';
export { PaymentsScreen } from './screens/PaymentsScreen';
export { RecordPaymentScreen } from './screens/RecordPaymentScreen';
