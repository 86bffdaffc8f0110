export { AccountScreen } from './screens/AccountScreen';
export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
