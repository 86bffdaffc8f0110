import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { BottomBar } from './BottomBar';

export interface TabBarItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

interface TabBarProps<Key extends string> {
  items: readonly TabBarItem<Key>[];
  selectedKey: string | undefined;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  items,
  selectedKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  return (
    <BottomBar>
      <View role="tablist" className="flex-row">
        {items.map(({ key, label, icon, selectedIcon }) => {
          const isSelected = key === selectedKey;
          const tone = isSelected ? 'info' : 'muted';
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(key)}
              className="flex-1 items-center gap-0.5 py-1.5 active:opacity-60"
            >
              <View
                className={`h-[30px] w-[52px] items-center justify-center rounded-[15px] ${isSelected ? 'bg-info-tint' : 'bg-surface'}`}
              >
                <Icon name={isSelected ? selectedIcon : icon} size={22} tone={tone} />
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </BottomBar>
  );
}
