import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, useFeedback } from '@/components/ui';

import { BUBBLE_STYLES, type BubbleSide } from './bubbleStyles';

/** Splitting by it puts each link at an odd index. Trailing punctuation is left to the sentence. */
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?'")\]])/;

function MessageLink({ url }: { url: string }): ReactElement {
  const { showError } = useFeedback();
  return (
    <Text
      role="link"
      className="underline"
      onPress={() => void openURL(url).catch(() => showError("Couldn't open this link."))}
    >
      {url}
    </Text>
  );
}

export function TextBubble({ text, side }: { text: string; side: BubbleSide }): ReactElement {
  const { className, tone } = BUBBLE_STYLES[side];
  return (
    <View className={className}>
      <Text selectable tone={tone}>
        {text
          .split(LINK_PATTERN)
          .map((part, index) => (index % 2 === 0 ? part : <MessageLink key={index} url={part} />))}
      </Text>
    </View>
  );
}
