import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 70 } } };

async function renderCell() {
  const onLayout = jest.fn();
  await render(<ListCell testID="cell" onLayout={onLayout} />);
  const dispatchLayout: (event: unknown) => void = screen.getByTestId('cell').props.onLayout;
  return { onLayout, dispatchLayout };
}

test('a layout event that arrives after recycling reaches only the current handler', async () => {
  const { onLayout, dispatchLayout } = await renderCell();
  const currentOnLayout = jest.fn();
  await screen.rerender(<ListCell testID="cell" onLayout={currentOnLayout} />);

  dispatchLayout(LAYOUT_EVENT);

  expect(currentOnLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
  expect(onLayout).not.toHaveBeenCalled();
});

test('a layout event that arrives after unmounting is dropped', async () => {
  const { onLayout, dispatchLayout } = await renderCell();
  await screen.unmount();

  dispatchLayout(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});
