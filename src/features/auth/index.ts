export { SessionProvider } from './components/SessionProvider';
export { useProfileSync } from './hooks/useProfileSync';
export { usePermissions, useSession, type ActiveSession } from './hooks/useSession';
export { useSessionStatus } from './hooks/useSessionStatus';
export { useSignOut } from './hooks/useSignOut';
export type { Permissions } from './permissions';
export { SignInScreen } from './screens/SignInScreen';
