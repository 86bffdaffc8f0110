import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailHeader, Screen, ScrollBody } from '@/components/layout';
import { ErrorState } from '@/components/ui';
import { ThemeProvider } from '@/theme';

import { useHideSplash } from '../hooks/useHideSplash';
import { navigateBack } from '../navigateBack';

function CrashState({ retry }: ErrorBoundaryProps): ReactElement {
  useHideSplash();
  return (
    <ErrorState
      title="Something went wrong"
      message="This screen couldn't be shown. Your saved and unsent records are safe."
      onRetry={() => void retry()}
    />
  );
}

/** Replaces one screen that failed to render; the rest of the app keeps working. */
export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <DetailHeader title="Tillside" onBack={navigateBack} />
      <ScrollBody>
        <CrashState {...props} />
      </ScrollBody>
    </Screen>
  );
}

/** Replaces the root layout, so it brings its own theme. */
export function RootCrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeProvider>
      <View className="flex-1 justify-center bg-background p-4">
        <CrashState {...props} />
      </View>
    </ThemeProvider>
  );
}
