import { parseErrorResponse, RequestError } from '@/api/errors';
import type { ErrorResponse, LoginResult } from '@/api/generated';
import type { SignInService } from '@/services';

export const FIXED_ACCOUNT = { email: 'owner@harborsupply.example', password: 'tillside-demo' };

const STORE_ID = '00000000-0000-4000-8000-000000000001';

export const FIXED_LOGIN_RESULT: LoginResult = {
  accessToken: 'fake-access-token',
  refreshToken: 'fake-refresh-token',
  expiresInSeconds: 3600,
  user: {
    id: '00000000-0000-4000-8000-000000000002',
    storeId: STORE_ID,
    name: 'Maren Holt',
    email: FIXED_ACCOUNT.email,
    role: 'owner',
    pushEnabled: true,
  },
  store: {
    id: STORE_ID,
    name: 'Harbor Supply Co.',
    slug: 'harbor',
    addressText: '',
    country: 'US',
    currency: 'USD',
    currencyExponent: 2,
    timezone: 'America/Chicago',
    taxRatePpm: 100_000,
    paymentTermsDays: 30,
    lowStockThreshold: 5,
  },
};

const INVALID_CREDENTIALS: ErrorResponse = {
  code: 'invalid_credentials',
  message: 'email or password does not match FIXED_ACCOUNT',
};

/** Accepts only `FIXED_ACCOUNT` and issues tokens that no server knows. */
export const fixedAccountSignInService: SignInService = {
  signIn: (_baseUrl, { email, password }) =>
    email.toLowerCase() === FIXED_ACCOUNT.email && password === FIXED_ACCOUNT.password
      ? Promise.resolve(FIXED_LOGIN_RESULT)
      : Promise.reject(new RequestError(parseErrorResponse(401, INVALID_CREDENTIALS))),
};
