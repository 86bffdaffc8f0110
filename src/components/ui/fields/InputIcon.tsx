import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';

export function InputIcon({ name }: { name: IconName }): ReactElement {
  return (
    <View className="pl-3">
      <Icon name={name} tone="muted" />
    </View>
  );
}
