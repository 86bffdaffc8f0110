import { Fragment, type ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';

import type { ChartPoint } from '@/api/generated';
import { fontFamilies, useThemeColors } from '@/theme';

import { estimateLabelWidth } from '../chartGeometry';
import type { ChartLabels } from '../chartLabels';
import type { ChartLayout } from '../hooks/useChartLayout';

interface ChartAxesProps {
  points: ChartPoint[];
  labels: ChartLabels;
  layout: ChartLayout;
}

function listTimeLabels({ points, labels, layout }: ChartAxesProps): { text: string; x: number }[] {
  const { scale, width, fontSize } = layout;
  const timeLabels = points.flatMap((point, index) => {
    if (index % labels.axisStep !== 0) return [];
    const text = labels.formatAxisPoint(point);
    const labelWidth = estimateLabelWidth(text, fontSize);
    return { text, labelWidth, x: Math.min(scale.getX(index), width - labelWidth / 2) };
  });

  const spacing = scale.getX(labels.axisStep) - scale.getX(0);
  const hasOverlap = timeLabels.some(({ labelWidth }) => labelWidth + fontSize / 2 > spacing);
  return timeLabels.filter((_, index) => !hasOverlap || index % 2 === 0);
}

export function ChartAxes(props: ChartAxesProps): ReactElement {
  const { scale, valueTicks, height, fontSize } = props.layout;
  const colors = useThemeColors();

  return (
    <G fill={colors.textMuted} fontFamily={fontFamilies.regular} fontSize={fontSize}>
      {valueTicks.map((value) => {
        const y = scale.getY(value);
        return (
          <Fragment key={value}>
            <Line x1={scale.left} x2={scale.right} y1={y} y2={y} stroke={colors.border} />
            <Text y={y + fontSize / 3}>{props.labels.formatAxisValue(value)}</Text>
          </Fragment>
        );
      })}
      {listTimeLabels(props).map(({ text, x }) => (
        <Text key={x} x={x} y={height - fontSize / 4} textAnchor="middle">
          {text}
        </Text>
      ))}
    </G>
  );
}
