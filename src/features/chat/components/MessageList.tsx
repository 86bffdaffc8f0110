import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { loadNextPage, PagingFooter, ScrollBody } from '@/components/layout';
import { EmptyState, IconButton } from '@/components/ui';
import { shadows, spacing } from '@/theme';

import { useMarkRead } from '../hooks/useMarkRead';
import { useOlderMessages } from '../hooks/useThread';
import { useThreadRows } from '../hooks/useThreadRows';
import type { Thread } from '../threadCache';
import type { ThreadRow } from '../threadRows';
import { MessageRow } from './messages/MessageRow';

const SCROLLED_BACK_OFFSET = 120;
/** A new message comes into view, unless the user is reading older ones. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: SCROLLED_BACK_OFFSET };

interface MessageListProps {
  conversationId: string;
  thread: Thread;
}

/** A FlatList, because an inverted FlashList has its scroll bar at the left on Android. */
export function MessageList({ conversationId, thread }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const rows = useThreadRows(conversationId, thread.items);
  const paging = useOlderMessages(conversationId, thread);
  useMarkRead(conversationId, thread.items);

  const newestMessage = rows[0]?.message;
  const sendingMessageId = newestMessage?.state === 'sending' ? newestMessage.id : null;
  useEffect(() => {
    if (sendingMessageId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingMessageId]);

  if (rows.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title="No messages yet"
          message="Customers read and answer your messages in their portal."
        />
      </ScrollBody>
    );
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={({ item }) => <MessageRow row={item} />}
        keyExtractor={(row) => row.message.id}
        initialNumToRender={20}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > SCROLLED_BACK_OFFSET)
        }
        onEndReached={() => loadNextPage(paging)}
        onEndReachedThreshold={1}
        ListFooterComponent={<PagingFooter paging={paging} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View
          className="absolute bottom-3 right-4 rounded-full border border-border bg-surface"
          style={shadows.card}
        >
          <IconButton
            icon="arrow-down"
            accessibilityLabel="Go to the latest message"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.rowGap },
});
