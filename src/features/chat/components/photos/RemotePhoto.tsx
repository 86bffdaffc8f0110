import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAccessToken } from '@/api';
import { useSessionStore } from '@/api/sessionStore';
import { Icon, Spinner, Text } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useSocketEvent } from '@/features/realtime';
import type { ContentTone } from '@/theme';

interface RemotePhotoProps {
  path: string;
  contentFit: 'cover' | 'contain';
  /** Omit it inside a labelled button. */
  accessibilityLabel?: string;
  placeholderTone?: ContentTone;
}

/** Fills its parent with a photo from the store's server. Give each photo its own `key`. */
export function RemotePhoto({
  path,
  contentFit,
  accessibilityLabel = '',
  placeholderTone = 'muted',
}: RemotePhotoProps): ReactElement {
  const uri = useSession().baseUrl + path;
  const accessToken = useSessionStore(({ session }) => session?.accessToken ?? '');
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedToken, setFailedToken] = useState<string | null>(null);
  // With `cacheKey`, a cached photo stays available after the token has changed.
  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: { Authorization: `Bearer ${accessToken}` } }),
    [uri, accessToken],
  );
  useSocketEvent('connect', () => setFailedToken(null));

  function handleError(): void {
    setFailedToken(accessToken);
    // If the token had expired, the new one loads the photo again. Otherwise the placeholder stays.
    getAccessToken().catch(() => undefined);
  }

  if (failedToken === accessToken) {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-3">
        <Icon name="image-outline" size={30} tone={placeholderTone} />
        <Text variant="metadata" tone={placeholderTone} className="text-center">
          {"Couldn't load this photo"}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-1 justify-center">
      {!isLoaded && <Spinner accessibilityLabel="Loading photo" />}
      <Image
        accessible={accessibilityLabel !== ''}
        accessibilityLabel={accessibilityLabel}
        source={source}
        contentFit={contentFit}
        // A contained photo can be zoomed, which needs its full resolution.
        allowDownscaling={contentFit === 'cover'}
        onLoad={() => setIsLoaded(true)}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
