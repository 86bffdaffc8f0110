import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/hooks';
import { spacing } from '@/theme';
import { useFormatters } from '@/utils';

import { Icon, type IconName } from './Icon';
import { Money } from './Money';
import { useRowLabel } from './rows/useRowLabel';
import { Text } from './Text';
import { estimateTextWidth } from './textWidth';

const TILE_GAP = 8;
const TILE_PADDING = 12;
const MIN_AMOUNT_FONT_SIZE = 16;

export interface SummaryMetric {
  icon: IconName;
  label: string;
  /** In minor units. */
  amount: number;
  caption?: string;
  onPress?: () => unknown;
}

interface MetricTileProps extends SummaryMetric {
  amountWidth: number;
  isFullWidth: boolean;
}

function MetricTile(props: MetricTileProps): ReactElement {
  const { icon, label, amount, caption, onPress, amountWidth, isFullWidth } = props;
  const accessibilityLabel = useRowLabel(label, useFormatters().formatMoney(amount), caption);
  const className = `grow rounded-control bg-primary-strong px-3 py-2.5 ${isFullWidth ? 'w-full' : 'w-2/5'}`;
  const content = (
    <>
      <View className="mb-[3px] flex-row items-center gap-1.5">
        <Icon name={icon} size={17} tone="onPrimary" />
        <Text variant="label" weight="regular" tone="onPrimary" className="flex-1">
          {label}
        </Text>
      </View>
      <Money amount={amount} variant="figure" tone="onPrimary" maxWidth={amountWidth} />
      {caption ? (
        <Text variant="caption" tone="onPrimaryMuted">
          {caption}
        </Text>
      ) : null}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={`${className} active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" accessibilityLabel={accessibilityLabel} className={className}>
      {content}
    </View>
  );
}

function getTileContentWidth(windowWidth: number, columnCount: number): number {
  const gridWidth = windowWidth - 2 * spacing.gutter - (columnCount + 1) * TILE_GAP;
  return gridWidth / columnCount - 2 * TILE_PADDING;
}

/** The blue card of metrics. All amounts share one font size; very long ones get a single column. */
export function SummaryCard({ metrics }: { metrics: readonly SummaryMetric[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();

  const getMinimumWidth = ({ amount }: SummaryMetric): number =>
    estimateTextWidth(formatMoney(amount), MIN_AMOUNT_FONT_SIZE * fontScale);
  const longestWidth = Math.max(...metrics.map(getMinimumWidth));
  const isSingleColumn = isLargeText || longestWidth > getTileContentWidth(width, 2);
  const contentWidth = getTileContentWidth(width, isSingleColumn ? 1 : 2);

  return (
    <View className="flex-row flex-wrap gap-2 rounded-card bg-primary p-2">
      {metrics.map((metric) => (
        <MetricTile
          key={metric.label}
          {...metric}
          isFullWidth={isSingleColumn}
          amountWidth={(contentWidth * getMinimumWidth(metric)) / longestWidth}
        />
      ))}
    </View>
  );
}
