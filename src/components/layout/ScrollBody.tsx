import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useBodyProps, type BodyOptions } from './useBodyProps';

/** A scrolling column of cards with the gutter around it and 12 points between its children. */
export function ScrollBody({ children, ...options }: PropsWithChildren<BodyOptions>): ReactElement {
  const bodyProps = useBodyProps(options);
  return (
    <View className="flex-1">
      <ScrollView {...bodyProps}>
        <View className="grow gap-3">{children}</View>
      </ScrollView>
    </View>
  );
}
