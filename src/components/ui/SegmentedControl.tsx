import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '@/theme';

import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** Switches between two or three views of one screen. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-control bg-surface-muted px-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            className="flex-1 px-0.5 py-1 active:opacity-70"
          >
            <View
              className={`min-h-9 grow justify-center rounded-[9px] p-1 ${isSelected ? 'bg-surface' : 'bg-surface-muted'}`}
              style={isSelected ? shadows.card : undefined}
            >
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                tone={isSelected ? 'default' : 'neutral'}
                maxFontSizeMultiplier={1.5}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
