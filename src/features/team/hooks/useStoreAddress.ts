import { useSession } from '@/features/auth';

/** Returns what a user types into the sign-in form's store address field. */
export function useStoreAddress(): string {
  const { baseUrl, store } = useSession();
  return `${baseUrl.replace(/^https?:\/\//, '')}/${store.slug}`;
}
