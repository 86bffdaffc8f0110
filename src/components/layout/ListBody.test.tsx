import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderComponent } from '@tests/support/renderComponent';
import { pressControl } from '@tests/support/userActions';

import { Text } from '../ui';
import { ListBody } from './ListBody';
import type { Paging } from './PagingFooter';

async function renderList(items: string[], pagingState: Partial<Paging> = {}) {
  const paging = {
    hasNextPage: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: jest.fn(),
    ...pagingState,
  };
  await renderComponent(
    <ListBody
      items={items}
      getKey={(item) => item}
      renderItem={(item) => <Text>{item}</Text>}
      emptyState={<Text>No orders yet</Text>}
      paging={paging}
    />,
  );
  return paging;
}

test('an empty list shows its empty state', async () => {
  await renderList([]);

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('the next page is fetched when the last row is visible', async () => {
  const { fetchNextPage } = await renderList(['SO-1'], { hasNextPage: true });

  await waitFor(() => expect(fetchNextPage).toHaveBeenCalledTimes(1));
});

test('a failed page is fetched again only by Retry', async () => {
  const { fetchNextPage } = await renderList(['SO-1'], {
    hasNextPage: true,
    isFetchNextPageError: true,
  });
  expect(fetchNextPage).not.toHaveBeenCalled();

  await pressControl('Retry');

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

// FlashList's Jest setup replaces only its measurements: 100-point rows in a 900-point viewport.
test('a list of 3,000 loaded orders keeps at most 30 rows mounted while it scrolls', async () => {
  await renderList(Array.from({ length: 3000 }, (_, index) => `SO-${index}`));
  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  const getMountedIndexes = () =>
    screen.getAllByText(/^SO-/).map((row) => Number(row.props.children.replace('SO-', '')));
  expect(getMountedIndexes().length).toBeLessThanOrEqual(30);

  for (let offset = 20_000; offset < 300_000; offset += 20_000) {
    await fireEvent.scroll(scrollView!, {
      nativeEvent: { contentOffset: { x: 0, y: offset } },
    });
    expect(getMountedIndexes().length).toBeLessThanOrEqual(30);
  }

  // The exact index depends on FlashList's estimate for the rows that it has skipped.
  expect(Math.max(...getMountedIndexes())).toBeGreaterThan(1000);
});
