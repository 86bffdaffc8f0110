import { ZodError } from 'zod';

import { describeApiError, toApiError } from '@/api';

export function describeSignInError(error: unknown): string {
  const apiError = toApiError(error);
  const { kind, status, code } = apiError;

  // Any other web server answers with its own page or error, which is not the API's JSON.
  if (error instanceof ZodError || (status !== null && status < 500 && code === null)) {
    return "There's no Tillside store at that address. Check it and try again.";
  }
  if (kind === 'network') {
    return "You're offline, or that store can't be reached. Check your connection and the address.";
  }
  if (status === 401) return "That e-mail and password don't match.";
  if (status === 403) return "This account doesn't have admin access. Ask the store's owner.";
  return describeApiError(apiError);
}
