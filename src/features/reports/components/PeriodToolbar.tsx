import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Toolbar } from '@/components/layout';
import { IconButton, Text } from '@/components/ui';

import type { PeriodSelection } from '../hooks/usePeriodSelection';
import { PeriodChips } from './PeriodChips';

export function PeriodToolbar({ selection }: { selection: PeriodSelection }): ReactElement {
  return (
    <Toolbar>
      <PeriodChips value={selection.query.period} onChange={selection.selectPeriod} />
      <View className="-mx-2 -my-2 flex-row items-center">
        <IconButton
          icon="chevron-back"
          tone="default"
          accessibilityLabel="Previous period"
          disabled={!selection.hasPrevious}
          onPress={selection.selectPrevious}
        />
        <Text weight="semibold" aria-live="polite" className="flex-1 text-center">
          {selection.label}
        </Text>
        <IconButton
          icon="chevron-forward"
          tone="default"
          accessibilityLabel="Next period"
          disabled={!selection.hasNext}
          onPress={selection.selectNext}
        />
      </View>
    </Toolbar>
  );
}
