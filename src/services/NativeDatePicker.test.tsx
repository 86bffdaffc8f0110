import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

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

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockReset().mockReturnValue();
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  });
  afterAll(() => jest.restoreAllMocks());

  test('a render of the parent does not reopen the dialog', async () => {
    await render(<NativeDatePicker {...createProps()} />);

    await screen.rerender(<NativeDatePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
