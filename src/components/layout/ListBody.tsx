import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListCell } from './ListCell';
import { loadNextPage, PagingFooter, type Paging } from './PagingFooter';
import { ScrollToTopOnTabPress } from './ScrollToTopOnTabPress';
import { useBodyProps, type BodyOptions } from './useBodyProps';

// By default FlashList anchors the visible rows, which would hide a new first row above the viewport.
const NO_SCROLL_ANCHORING = { disabled: true };

export interface ListBodyProps<Item> extends BodyOptions {
  items: readonly Item[];
  /** Rows are recycled, so a row must keep no state of its own. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  getKey: (item: Item) => string;
  /** Required when rows differ in structure, such as section headers among records. */
  getItemType?: (item: Item) => string;
  /** Scrolls with the rows, with 12 points between its children. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Fills the space under `header` while `items` is empty: a skeleton, EmptyState or ErrorState. */
  emptyState?: ReactNode;
  paging?: Paging;
  /** The list scrolls to its top when this changes, for example with the search text. */
  scrollResetKey?: string;
}

function RowSeparator(): ReactElement {
  return <View className="h-2" />;
}

export function ListBody<Item>(props: ListBodyProps<Item>): ReactElement {
  const { items, renderItem, getKey, getItemType, header, footer, emptyState, paging } = props;
  const bodyProps = useBodyProps(props);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [props.scrollResetKey]);

  return (
    <>
      <ScrollToTopOnTabPress scrollRef={listRef} />
      <FlashList
        ref={listRef}
        {...bodyProps}
        data={items}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={getKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        onEndReached={() => paging && loadNextPage(paging)}
        onEndReachedThreshold={1}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          // The empty last child turns the gap into a bottom margin only when `header` renders a view.
          <View className="gap-3">
            {header}
            <View />
          </View>
        }
        ListEmptyComponent={<View className="grow">{emptyState}</View>}
        ListFooterComponent={
          <View>
            {paging && <PagingFooter paging={paging} />}
            {footer ? <View className="gap-3 pt-3">{footer}</View> : null}
          </View>
        }
      />
    </>
  );
}
