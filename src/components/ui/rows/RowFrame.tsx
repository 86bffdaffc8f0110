import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { CardDivider } from '../Card';

const CONTENT_CLASS_NAME = 'min-h-12 flex-1 flex-row items-center gap-3 px-3.5 py-[11px]';

interface RowFrameProps {
  children: ReactNode;
  /** Makes the content pressable. */
  pressableProps?: PressableProps;
  /** Controls at the right. They are siblings of the content, so screen readers can reach them. */
  controls?: ReactNode;
}

export function RowFrame({ children, pressableProps, controls }: RowFrameProps): ReactElement {
  const opacityClassName = pressableProps?.disabled ? 'opacity-60' : 'opacity-100';
  return (
    <View className="flex-row">
      <CardDivider />
      {pressableProps ? (
        <Pressable
          className={`${CONTENT_CLASS_NAME} ${opacityClassName} active:bg-surface-muted`}
          {...pressableProps}
        >
          {children}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{children}</View>
      )}
      {controls ? (
        <View className="flex-row items-center gap-1.5 py-2 pr-3">{controls}</View>
      ) : null}
    </View>
  );
}
