import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { tintClassNames } from './tintClassNames';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactElement {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-control ${tintClassNames[tone]}`}
    >
      <Icon name={icon} size={22} tone={tone} />
    </View>
  );
}
