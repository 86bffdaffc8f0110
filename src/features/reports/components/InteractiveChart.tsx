import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import type { ChartPoint } from '@/api/generated';
import { MetadataText, Text } from '@/components/ui';
import { joinMetadata } from '@/utils';

import { findLatestIndex } from '../chartGeometry';
import type { ChartLabels } from '../chartLabels';
import { LineChart } from './LineChart';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface InteractiveChartProps {
  title: string;
  points: ChartPoint[];
  labels: ChartLabels;
  isEmpty: boolean;
}

/** A chart with one selected point. A screen reader moves the selection like a slider. */
export function InteractiveChart({ title, ...chartProps }: InteractiveChartProps): ReactElement {
  const { points, labels } = chartProps;
  const [chosenIndex, setChosenIndex] = useState<number>();
  const index = Math.min(chosenIndex ?? findLatestIndex(points), points.length - 1);
  const point = points[index];
  const hasValues = points.some(
    ({ value, previousValue }) => Boolean(value) || Boolean(previousValue),
  );
  if (!point || !hasValues) return <LineChart size="full" {...chartProps} />;

  const pointName = labels.formatPoint(point) + (labels.isInProgress(point) ? ' so far' : '');
  const valueText = point.value === null ? '—' : labels.formatValue(point.value);
  const previousText = point.previousValue !== null && labels.formatValue(point.previousValue);

  function moveSelection({ nativeEvent }: AccessibilityActionEvent): void {
    setChosenIndex(Math.max(0, index + (nativeEvent.actionName === 'increment' ? 1 : -1)));
  }

  return (
    <View
      accessible
      // With `role="slider"`, iOS does not set the trait that enables the two actions.
      accessibilityRole="adjustable"
      accessibilityLabel={`${title} chart. ${labels.summary}`}
      aria-valuemin={0}
      aria-valuemax={points.length - 1}
      aria-valuenow={index}
      aria-valuetext={joinMetadata(
        `${pointName}: ${valueText}`,
        previousText && `year before ${previousText}`,
      )}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={moveSelection}
      className="gap-1.5"
    >
      {/* Two fixed lines, so that the chart does not move under a dragging finger. */}
      <View className="rounded-control bg-surface-muted px-2.5 py-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <MetadataText>{pointName}</MetadataText>
          {previousText !== false && <MetadataText>Year before</MetadataText>}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text weight="semibold">{valueText}</Text>
          {previousText !== false && <Text tone="muted">{previousText}</Text>}
        </View>
      </View>
      <LineChart size="full" {...chartProps} selectedIndex={index} onSelect={setChosenIndex} />
    </View>
  );
}
