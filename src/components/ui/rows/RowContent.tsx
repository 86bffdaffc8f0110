import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks';
import type { ContentTone, Tone } from '@/theme';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { MetadataText } from '../MetadataText';
import { SplitLine } from '../SplitLine';
import { Text } from '../Text';

export interface RowContentProps {
  title: string;
  titleTone?: ContentTone;
  /** Truncates the title. Unlimited by default. */
  titleLineCount?: number;
  subtitle?: ReactNode;
  icon?: IconName;
  /** The icon tile's tone. */
  tone?: Tone;
  /** Replaces the icon tile, for example with an Avatar. */
  leading?: ReactNode;
  /** A non-interactive value at the right: Money, Badge or Text. */
  trailing?: ReactNode;
}

export function RowContent(props: RowContentProps): ReactElement {
  const { title, titleTone, titleLineCount, subtitle, icon, tone, leading, trailing } = props;
  const isLargeText = useIsLargeText();
  return (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <SplitLine trailing={trailing}>
          <Text weight="medium" tone={titleTone} numberOfLines={titleLineCount}>
            {title}
          </Text>
          <MetadataText>{subtitle}</MetadataText>
        </SplitLine>
      </View>
    </>
  );
}
