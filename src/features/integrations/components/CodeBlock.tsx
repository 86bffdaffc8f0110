import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useTextSharing } from '@/features/contact';

interface CodeBlockProps {
  text: string;
  /** Names the text, and adds a button that copies it. */
  copyLabel?: string;
}

export function CodeBlock({ text, copyLabel }: CodeBlockProps): ReactElement {
  const { copyText } = useTextSharing();
  return (
    <View className="flex-row items-start rounded-control bg-surface-muted">
      <View className="flex-1 p-3">
        <Text selectable variant="metadata" style={styles.code}>
          {text}
        </Text>
      </View>
      {copyLabel ? (
        <IconButton
          icon="copy-outline"
          accessibilityLabel={`Copy ${copyLabel}`}
          onPress={() => copyText(text, copyLabel)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 20 },
});
