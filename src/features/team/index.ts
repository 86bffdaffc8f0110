export { StoreAddressField } from './components/StoreAddressField';
export { NEW_PASSWORD_PROPS, newPasswordSchema } from './newPassword';
export { ROLES } from './roles';
export { NewUserScreen } from './screens/NewUserScreen';
export { TeamMemberScreen } from './screens/TeamMemberScreen';
export { TeamScreen } from './screens/TeamScreen';
