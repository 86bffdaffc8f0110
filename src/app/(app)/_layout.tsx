import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsLaunchComplete } from '@/api';
import { SessionProvider, useProfileSync } from '@/features/auth';
import { ChatProvider } from '@/features/chat';
import { CrashScreen, useHideSplash } from '@/features/navigation';
import { AlertRouter, usePushSync } from '@/features/notifications';
import { useOfflineSync } from '@/features/offline';
import { RealtimeProvider, useRealtimeSync } from '@/features/realtime';
import { useWidgetSync } from '@/features/widget';

// The anchor puts the tabs beneath a screen that a link or notification opens from a cold start.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };

const EDITOR_OR_PICKER_ROUTE = /^pick-|\/(new|edit|assign)$/;
const HORIZONTAL_DRAG_ROUTE = /^reports\/|^chats\/photo$/;

// These are not native modals, because a detail opened from one would appear behind it on iOS.
function getScreenOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: EDITOR_OR_PICKER_ROUTE.test(route.name) ? 'slide_from_bottom' : 'default',
    // iOS 26 goes back on a swipe from anywhere, which competes with dragging a chart or a photo.
    fullScreenGestureEnabled: HORIZONTAL_DRAG_ROUTE.test(route.name) ? false : undefined,
  };
}

/** Runs while signed in, from the moment that the first screen has loaded. */
function BackgroundWork(): null {
  useProfileSync();
  useOfflineSync();
  useRealtimeSync();
  usePushSync();
  useWidgetSync();
  return null;
}

function SignedInStack(): ReactElement {
  const isLaunchComplete = useIsLaunchComplete();
  useHideSplash();

  return (
    <>
      <Stack screenOptions={getScreenOptions} />
      <AlertRouter />
      {isLaunchComplete && <BackgroundWork />}
    </>
  );
}

export default function SignedInLayout(): ReactElement {
  return (
    <SessionProvider>
      <RealtimeProvider>
        <ChatProvider>
          <SignedInStack />
        </ChatProvider>
      </RealtimeProvider>
    </SessionProvider>
  );
}
