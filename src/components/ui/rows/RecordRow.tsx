import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/hooks';
import type { Tone } from '@/theme';
import { useFormatters } from '@/utils';

import { Badge, type BadgeProps } from '../Badge';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { MetadataText } from '../MetadataText';
import { Money } from '../Money';
import { SplitLine } from '../SplitLine';
import { Text } from '../Text';
import { useRowLabel } from './useRowLabel';

// In a narrower window the icon tile would make most titles and metadata wrap.
const MIN_WINDOW_WIDTH_FOR_TILE = 360;

export interface RecordRowProps {
  title: string;
  metadata?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** What the icon conveys, for screen readers: "Processing". */
  iconLabel?: string;
  /** Replaces the icon tile, for example with an Avatar. */
  leading?: ReactNode;
  badge?: BadgeProps;
  /** Replaces the badge, for example with a timestamp. */
  titleTrailing?: ReactNode;
  /** In minor units. */
  amount?: number;
  /** Replaces the amount, for example with a CountBadge. */
  metadataTrailing?: ReactNode;
  /** A third line. It is inside the row's button, so it must not contain a control. */
  footer?: ReactNode;
  onPress?: () => unknown;
  accessibilityLabel?: string;
}

/** One record of a list, as its own card. */
export function RecordRow(props: RecordRowProps): ReactElement {
  const { title, metadata, icon, tone, iconLabel, leading, badge, amount, footer } = props;
  const { titleTrailing, metadataTrailing, onPress, accessibilityLabel } = props;
  const { formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const hasTile = !isLargeText && width >= MIN_WINDOW_WIDTH_FOR_TILE;
  const hasAmount = amount !== undefined;
  const defaultLabel = useRowLabel(
    title,
    metadata,
    iconLabel,
    titleTrailing ?? badge?.label,
    metadataTrailing ?? (hasAmount && formatMoney(amount)),
    footer,
  );

  return (
    <Card onPress={onPress} accessibilityLabel={accessibilityLabel ?? defaultLabel}>
      <View className="flex-row items-center gap-3 px-3.5 py-3">
        {leading ?? (icon && hasTile && <IconTile icon={icon} tone={tone} />)}
        <View className="min-h-[46px] flex-1 justify-center gap-[3px]">
          <SplitLine trailing={titleTrailing ?? (badge && <Badge {...badge} />)}>
            <View className="flex-row items-center gap-1.5">
              {icon && iconLabel !== undefined && !hasTile && (
                <Icon name={icon} size={16} tone={tone} />
              )}
              <Text variant="title" numberOfLines={2} className="shrink">
                {title}
              </Text>
            </View>
          </SplitLine>
          <SplitLine
            trailing={metadataTrailing ?? (hasAmount && <Money amount={amount} variant="title" />)}
          >
            <MetadataText numberOfLines={3}>{metadata}</MetadataText>
          </SplitLine>
          {footer}
        </View>
      </View>
    </Card>
  );
}
