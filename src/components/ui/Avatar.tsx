import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';
import { getInitials } from '@/utils';

import { Text } from './Text';
import { tintClassNames } from './tintClassNames';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function Avatar({ name, tone = 'accent', size = 'regular' }: AvatarProps): ReactElement {
  const sizeClassName = size === 'large' ? 'h-16 w-16' : 'h-10 w-10';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${sizeClassName} ${tintClassNames[tone]}`}
    >
      <Text
        variant={size === 'large' ? 'figure' : 'label'}
        weight="semibold"
        tone={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
