export { OrderRow } from './components/OrderRow';
export { getRowBadge, ORDER_STATUSES } from './orderStatuses';
export { EditOrderScreen } from './screens/EditOrderScreen';
export { NewOrderScreen } from './screens/NewOrderScreen';
export { OrderScreen } from './screens/OrderScreen';
export { OrdersScreen } from './screens/OrdersScreen';
export { SalesScreen } from './screens/SalesScreen';
