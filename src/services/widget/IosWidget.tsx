import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from './homeWidget';

/**
 * Babel turns this function into a string that runs in the widget extension, so it can use only its
 * parameters and @expo/ui's names. `content` is undefined in WidgetKit's placeholder.
 */
export function IosWidget(
  content: WidgetContent | undefined,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Tillside</Text>;
  }

  const colors = content.colors[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const caption = [font({ size: 12 }), foregroundStyle(colors.textMuted)];
  const layout = [
    foregroundStyle(colors.text),
    lineLimit(1),
    minimumScaleFactor(0.3),
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
    widgetURL(content.url),
  ];
  // iOS 16 has neither content margins nor container backgrounds.
  const surface = environment.widgetContentMargins
    ? [containerBackground(colors.background, 'widget')]
    : [padding({ all: 16 }), background(colors.background)];

  return (
    <VStack alignment="leading" spacing={1} modifiers={layout.concat(surface)}>
      <Text modifiers={[font({ size: 14, weight: 'semibold' })]}>{content.title}</Text>
      <Text modifiers={caption}>{content.subtitle}</Text>
      <Spacer minLength={0} />
      <Text modifiers={[font({ size: 28, weight: 'semibold' }), privacySensitive()]}>
        {content.headline}
      </Text>
      <Text modifiers={[font({ size: 14, weight: 'medium' })]}>{content.detail}</Text>
      <Spacer minLength={0} />
      <Text modifiers={caption}>{content.footer}</Text>
    </VStack>
  );
}
