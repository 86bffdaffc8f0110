import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSessionStore } from '@/api/sessionStore';
import { Button, Notice, TextField } from '@/components/ui';

import { useSignInForm } from '../hooks/useSignInForm';

export function SignInForm(): ReactElement {
  const { form, submitForm } = useSignInForm();
  const { errors, isSubmitting, submitCount } = form.formState;
  const wasSignedOut = useSessionStore((state) => state.signOutReason === 'unauthorized');

  return (
    <View className="gap-4">
      <TextField
        control={form.control}
        name="storeAddress"
        label="Store address"
        icon="globe-outline"
        placeholder="admin.yourstore.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
      />
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        returnKeyType="next"
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={isSubmitting ? undefined : submitForm}
      />
      {wasSignedOut && submitCount === 0 && (
        <Notice tone="info" message="You were signed out. Sign in again to carry on." />
      )}
      {errors.root?.message !== undefined && <Notice tone="danger" message={errors.root.message} />}
      <Button label="Sign in" onPress={submitForm} loading={isSubmitting} />
    </View>
  );
}
