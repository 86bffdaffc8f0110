export { OrderRow } from './components/OrderRow';
export { OrdersScreen } from './screens/OrdersScreen';
