import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { ChartPoint } from '@/api/generated';
import { Badge } from '@/components/ui';

import type { ChartLabels } from '../chartLabels';
import { useChartLayout, type ChartSize } from '../hooks/useChartLayout';
import { NO_DATA_MESSAGE } from '../periods';
import { ChartAxes } from './ChartAxes';
import { ChartMarkers, ChartSeries } from './ChartSeries';
import { ChartTouchArea } from './ChartTouchArea';

interface LineChartProps {
  size: ChartSize;
  points: ChartPoint[];
  labels: ChartLabels;
  /** Whether the period has no records. The previous year's line is drawn even then. */
  isEmpty: boolean;
  selectedIndex?: number;
  onSelect?: (index: number) => void;
}

/** The year-over-year chart. Its parent gives screen readers `labels.summary`. */
export function LineChart(props: LineChartProps): ReactElement {
  const { size, points, labels, isEmpty, selectedIndex, onSelect } = props;
  const layout = useChartLayout(points, labels, size);
  const { width, height, scale, onLayout } = layout;

  return (
    <View onLayout={onLayout}>
      <Svg width={width} height={height}>
        <ChartAxes points={points} labels={labels} layout={layout} />
        <ChartSeries points={points} scale={scale} labels={labels} />
        <ChartMarkers points={points} scale={scale} selectedIndex={selectedIndex} />
      </Svg>
      {isEmpty && (
        <View className="absolute inset-0 items-center justify-center pb-5">
          <Badge label={NO_DATA_MESSAGE} tone="neutral" />
        </View>
      )}
      {onSelect && <ChartTouchArea onTouch={(x) => onSelect(scale.findNearestIndex(x))} />}
    </View>
  );
}
