export { ReceivableScreen } from './screens/ReceivableScreen';
export { ReceivablesScreen } from './screens/ReceivablesScreen';
