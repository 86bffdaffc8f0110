import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Text } from './Text';

interface ChipProps extends Pick<PressableProps, 'onLayout' | 'disabled'> {
  label: string;
  isSelected: boolean;
  onPress: () => unknown;
  className?: string;
}

/** One option of a radio group, drawn as a 34-point pill inside a 44-point target. */
export function Chip({ label, isSelected, className = '', ...props }: ChipProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      className={`min-h-11 min-w-11 justify-center px-[3px] py-[5px] active:opacity-70 ${className}`}
      {...props}
    >
      <View
        className={`min-h-[34px] items-center justify-center rounded-full px-2.5 py-1 ${isSelected ? 'bg-primary' : 'bg-surface-muted'}`}
      >
        <Text variant="label" tone={isSelected ? 'onPrimary' : 'neutral'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
