import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { radii, spacing } from '@/theme/dimensions';

import {
  getContentAt,
  type WidgetColors,
  type WidgetContent,
  type WidgetTimeline,
} from './homeWidget';

interface LineProps extends Pick<TextWidgetStyle, 'fontSize' | 'fontWeight'> {
  text: string;
  color: string;
}

interface AndroidWidgetProps {
  content: WidgetContent;
  colors: WidgetColors;
}

function Line({ text, color, ...font }: LineProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      style={{
        ...font,
        color: color as HexColor,
        width: 'match_parent',
        adjustsFontSizeToFit: true,
      }}
    />
  );
}

/** The library calls these components as plain functions, so they can use no hook or fragment. */
function AndroidWidget({ content, colors }: AndroidWidgetProps): ReactElement {
  const { title, subtitle, headline, detail, footer, url } = content;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={[title, subtitle, headline, detail, footer].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: spacing.cardPadding,
        borderRadius: radii.sheet,
        backgroundColor: colors.background as HexColor,
      }}
    >
      <Line text={title} color={colors.text} fontSize={14} fontWeight="600" />
      <Line text={subtitle} color={colors.textMuted} fontSize={12} />
      <FlexWidget style={{ flex: 1 }} />
      <Line text={headline} color={colors.text} fontSize={28} fontWeight="600" />
      <Line text={detail} color={colors.text} fontSize={14} fontWeight="500" />
      <FlexWidget style={{ flex: 1 }} />
      <Line text={footer} color={colors.textMuted} fontSize={12} />
    </FlexWidget>
  );
}

/** Renders the timeline's current content in both color schemes. */
export function renderTimeline(timeline: WidgetTimeline): WidgetRepresentation {
  const content = getContentAt(timeline, Date.now());
  return {
    light: <AndroidWidget content={content} colors={content.colors.light} />,
    dark: <AndroidWidget content={content} colors={content.colors.dark} />,
  };
}
