import { useRef, type ComponentRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ScrollToTopOnTabPress } from './ScrollToTopOnTabPress';
import { useBodyProps, type BodyOptions } from './useBodyProps';

/** A scrolling column of cards with the gutter around it and 12 points between its children. */
export function ScrollBody({ children, ...options }: PropsWithChildren<BodyOptions>): ReactElement {
  const bodyProps = useBodyProps(options);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <View className="flex-1">
      <ScrollToTopOnTabPress scrollRef={scrollRef} />
      <ScrollView ref={scrollRef} {...bodyProps}>
        <View className="grow gap-3">{children}</View>
      </ScrollView>
    </View>
  );
}
