import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { logStorageError } from '@/api';
import type { Credentials } from '@/api/generated';
import { createSession } from '@/api/sessionStorage';
import { startSession } from '@/api/sessionStore';
import { useServices } from '@/services';

import { describeSignInError } from '../describeSignInError';
import {
  getBaseUrl,
  isValidStoreAddress,
  loadLastStoreAddress,
  normalizeStoreAddress,
  saveLastStoreAddress,
} from '../storeAddress';

const credentialsSchema = z.object({
  storeAddress: z
    .string()
    .overwrite(normalizeStoreAddress)
    .min(1, 'Enter your store address')
    .refine(isValidStoreAddress, 'Enter an address like admin.yourstore.com'),
  email: z.string().trim().min(1, 'Enter your e-mail').pipe(z.email('Enter a valid e-mail')),
  password: z.string().min(1, 'Enter your password'),
});

interface SignInForm {
  form: UseFormReturn<Credentials>;
  submitForm: () => void;
}

export function useSignInForm(): SignInForm {
  const { signInService, urlScheme } = useServices();
  const form = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { storeAddress: '', email: '', password: '' },
  });

  useEffect(() => {
    loadLastStoreAddress().then((storeAddress) => {
      if (storeAddress && !form.getValues('storeAddress')) {
        form.setValue('storeAddress', storeAddress);
      }
    }, logStorageError);
  }, [form]);

  async function signIn(credentials: Credentials): Promise<void> {
    const baseUrl = getBaseUrl(credentials.storeAddress, urlScheme);
    try {
      const response = await signInService.signIn(baseUrl, credentials);
      await saveLastStoreAddress(credentials.storeAddress);
      await startSession(createSession(baseUrl, response));
    } catch (error) {
      form.setError('root', { message: describeSignInError(error) });
    }
  }

  return { form, submitForm: () => void form.handleSubmit(signIn)() };
}
