import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDatePicker } from './NativeDatePicker';

function createProps() {
  return { title: 'Expiry date', value: '2027-03-10', onConfirm: jest.fn(), onCancel: jest.fn() };
}

async function selectDate(date: Date) {
  const [picker] = screen.container.queryAll((element) => element.type === 'RNDateTimePicker');
  await fireEvent(picker!, 'change', { nativeEvent: { timestamp: date.getTime() } });
}

test('Done returns the selected calendar date', async () => {
  const props = createProps();
  await render(<NativeDatePicker {...props} />);

  await selectDate(new Date(2027, 2, 31, 23, 30));
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-03-31');
});

test('Cancel discards the selection', async () => {
  const props = createProps();
  await render(<NativeDatePicker {...props} />);

  await selectDate(new Date(2027, 2, 31));
  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(props.onCancel).toHaveBeenCalled();
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('a value before minimumDate is confirmed as the displayed minimum', async () => {
  const props = createProps();
  await render(<NativeDatePicker {...props} minimumDate="2027-04-01" />);

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-04-01');
});
