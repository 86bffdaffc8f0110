import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

export function Screen({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-1 bg-background">{children}</View>;
}
