import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { useIsLargeText } from '@/hooks';

import { CardDivider } from '../Card';

interface RowFrameProps {
  children: ReactNode;
  /** Makes the content pressable. */
  pressableProps?: PressableProps;
  /** Controls at the right. They are siblings of the content, so screen readers can reach them. */
  controls?: ReactNode;
}

export function RowFrame({ children, pressableProps, controls }: RowFrameProps): ReactElement {
  // `controls` move to a second line when they would leave the content less than its basis.
  const basisClassName = useIsLargeText() ? 'basis-64' : 'basis-40';
  const contentClassName = `min-h-12 max-w-full grow flex-row items-center gap-3 px-3.5 py-[11px] ${basisClassName}`;
  const opacityClassName = pressableProps?.disabled ? 'opacity-60' : 'opacity-100';
  return (
    <View className="flex-row flex-wrap justify-end">
      <CardDivider />
      {pressableProps ? (
        <Pressable
          className={`${contentClassName} ${opacityClassName} active:bg-surface-muted`}
          {...pressableProps}
        >
          {children}
        </Pressable>
      ) : (
        <View className={contentClassName}>{children}</View>
      )}
      {controls ? (
        <View className="flex-row items-center gap-1.5 py-2 pr-3">{controls}</View>
      ) : null}
    </View>
  );
}
