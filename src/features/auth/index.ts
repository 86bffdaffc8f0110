export { SessionProvider } from './components/SessionProvider';
export { useProfileSync } from './hooks/useProfileSync';
export { usePermissions, useSession } from './hooks/useSession';
export { useSessionStatus } from './hooks/useSessionStatus';
export { useSignOut } from './hooks/useSignOut';
export { SignInScreen } from './screens/SignInScreen';
