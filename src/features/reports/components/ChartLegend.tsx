import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { MetadataText } from '@/components/ui';
import { useFormatters } from '@/utils';

import type { ChartReport } from '../chartLabels';
import { addPeriods } from '../periods';
import { SeriesLine } from './SeriesLine';

export function ChartLegend({ report }: { report: ChartReport }): ReactElement | null {
  const { formatDateFields } = useFormatters();
  if (report.period === 'all') return null;

  return (
    <View className="flex-row gap-3">
      {[0, 1].map((yearsAgo) => (
        <View key={yearsAgo} className="flex-row items-center gap-1">
          <Svg width={14} height={4}>
            <SeriesLine points="1.5,2 12.5,2" variant={yearsAgo === 0 ? 'current' : 'previous'} />
          </Svg>
          <MetadataText>
            {formatDateFields(addPeriods(report.to, 'year', -yearsAgo), { year: 'numeric' })}
          </MetadataText>
        </View>
      ))}
    </View>
  );
}
