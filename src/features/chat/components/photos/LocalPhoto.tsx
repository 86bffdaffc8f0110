import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalFile } from '@/services';

/** Fills its parent with a photo on this phone. */
export function LocalPhoto({ file }: { file: LocalFile }): ReactElement {
  return (
    <Image
      accessible
      accessibilityLabel={`Photo ${file.name}`}
      source={file.uri}
      recyclingKey={file.uri}
      style={StyleSheet.absoluteFill}
    />
  );
}
