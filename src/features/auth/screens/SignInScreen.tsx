import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo, Text } from '@/components/ui';

import { SignInForm } from '../components/SignInForm';

// Keeps the error and the button, which follow the password field, above the keyboard.
const KEYBOARD_OFFSET = 160;

export function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 overflow-hidden bg-surface">
      <StatusBar style="auto" />
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
        <View
          className="overflow-hidden"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="absolute -right-28 -top-32 h-64 w-64 rounded-full bg-primary" />
          <View className="absolute -right-12 top-28 h-28 w-28 rounded-full bg-info-tint" />
          <View className="w-full max-w-md self-center px-6 pb-6 pt-24">
            <Logo />
            <Text variant="display" role="heading" className="mt-4">
              Tillside
            </Text>
            <Text tone="muted" className="mb-6 mt-1">
              Sign in with your store admin account.
            </Text>
            <SignInForm />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
