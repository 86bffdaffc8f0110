import { login, type Credentials, type LoginResponse } from '@/api/generated';

export interface SignInService {
  /** Rejects with status 401 for wrong credentials and 403 for an account without admin access. */
  signIn: (baseUrl: string, credentials: Credentials) => Promise<LoginResponse>;
}

export const serverSignInService: SignInService = {
  signIn: async (baseUrl, credentials) => {
    const { data } = await login({ baseURL: baseUrl, body: credentials });
    return data;
  },
};
