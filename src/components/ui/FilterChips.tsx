import { useCallback, useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { formatNumber } from '@/utils';

import { Chip } from './Chip';

export interface FilterOption<Value extends string> {
  value: Value;
  label: string;
  /** Appended to the label unless it is 0. */
  count?: number;
}

interface FilterChipsProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One line of single-choice pills. Place it inside the gutter; it scrolls to the screen's edges. */
export function FilterChips<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const chipLayouts = useRef(new Map<Value, LayoutRectangle>());

  const centerSelectedChip = useCallback(() => {
    const layout = chipLayouts.current.get(value);
    if (layout)
      scrollRef.current?.scrollTo({ x: Math.max(0, layout.x + (layout.width - width) / 2) });
  }, [value, width]);
  useEffect(centerSelectedChip, [centerSelectedChip]);

  return (
    <View className="-mx-4 -my-[5px]">
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View role="radiogroup" aria-label={accessibilityLabel} className="grow flex-row px-[13px]">
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.count ? `${option.label} ${formatNumber(option.count)}` : option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => {
                chipLayouts.current.set(option.value, nativeEvent.layout);
                if (option.value === value) centerSelectedChip();
              }}
              className={options.length > 3 ? 'grow' : 'grow-0'}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
