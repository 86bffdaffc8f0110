import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { BackHandler, Platform } from 'react-native';

import { useDisclosure } from '@/hooks';
import { renderComponent } from '@tests/support/renderComponent';
import { pressControl } from '@tests/support/userActions';

import { ActionSheet, Button, FormSheet, OptionSheet, Text, useConfirm, useFeedback } from '..';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
}));

afterEach(() => jest.restoreAllMocks());

describe('ActionSheet', () => {
  function Menu({ onEdit }: { onEdit: () => void }) {
    const { isOpen, open, close } = useDisclosure();
    return (
      <>
        <Button label="More" onPress={open} />
        <ActionSheet
          isOpen={isOpen}
          onClose={close}
          actions={[false, { label: 'Edit', onPress: onEdit }]}
        />
      </>
    );
  }

  test('choosing an action runs it and closes the sheet', async () => {
    const onEdit = jest.fn();
    await renderComponent(<Menu onEdit={onEdit} />);

    await pressControl('More');
    await pressControl('Edit');

    expect(onEdit).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Edit')).toBeNull();
  });

  test('TalkBack reaches the screen only while the sheet is closed', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderComponent(<Menu onEdit={jest.fn()} />);

    await pressControl('More');
    expect(screen.queryByRole('button', { name: 'More' })).toBeNull();

    await pressControl('Edit');
    expect(screen.getByRole('button', { name: 'More' })).toBeVisible();
  });

  test("Android's back button closes the sheet and is consumed", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderComponent(<Menu onEdit={jest.fn()} />);
    await pressControl('More');

    const handleBackPress = addEventListener.mock.lastCall![1] as () => boolean;

    expect(await act(handleBackPress)).toBe(true);
    expect(screen.queryByText('Edit')).toBeNull();
  });
});

test('OptionSheet reports the chosen option and closes', async () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  const options = [
    { value: 'shop', label: 'Shop' },
    { value: 'depot', label: 'Depot' },
  ];
  await renderComponent(
    <OptionSheet {...handlers} isOpen title="Ship from" options={options} value="shop" />,
  );

  await pressControl('Depot');

  expect(handlers.onChange.mock.calls).toEqual([['depot']]);
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

describe('useConfirm', () => {
  function VoidButton({ onResult }: { onResult: (isConfirmed: boolean) => void }) {
    const confirm = useConfirm();
    const options = {
      title: 'Void this payment?',
      message: 'Its invoices reopen.',
      confirmLabel: 'Void',
    };
    return <Button label="Start" onPress={async () => onResult(await confirm(options))} />;
  }

  test.each([
    ['Void', true],
    ['Cancel', false],
  ])('"%s" closes the dialog and resolves to %s', async (buttonLabel, expectedResult) => {
    const onResult = jest.fn();
    await renderComponent(<VoidButton onResult={onResult} />);

    await pressControl('Start');
    await pressControl(buttonLabel);

    expect(onResult.mock.calls).toEqual([[expectedResult]]);
    expect(screen.queryByText('Void this payment?')).toBeNull();
  });

  test('the dialog is cancelled when its caller unmounts, as on a forced sign-out', async () => {
    const onResult = jest.fn();
    await renderComponent(<VoidButton onResult={onResult} />);
    await pressControl('Start');

    await screen.rerender(<Text>Sign in</Text>);

    expect(screen.queryByText('Void this payment?')).toBeNull();
    expect(onResult.mock.calls).toEqual([[false]]);
  });
});

describe('useFeedback', () => {
  function FeedbackButtons() {
    const { showSuccess, showError } = useFeedback();
    return (
      <>
        <Button label="Succeed" onPress={() => showSuccess('Order saved')} />
        <Button label="Fail" onPress={() => showError("Couldn't save")} />
      </>
    );
  }

  test('a success replaces the previous message and gives a light haptic', async () => {
    await renderComponent(<FeedbackButtons />);

    await pressControl('Fail');
    await pressControl('Succeed');

    expect(screen.getByText('Order saved')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't save")).toBeNull();
    expect(jest.mocked(impactAsync).mock.calls).toEqual([['light']]);
  });

  test('an error can be dismissed', async () => {
    await renderComponent(<FeedbackButtons />);

    await pressControl('Fail');
    await pressControl('Dismiss message');

    expect(screen.queryByText("Couldn't save")).toBeNull();
  });
});

describe('FormSheet', () => {
  async function renderSheet(props: {
    isDirty: boolean;
    isSubmitting?: boolean;
    disabledReason?: string;
  }) {
    const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
    await renderComponent(
      <FormSheet title="Add note" submitLabel="Save note" {...handlers} {...props}>
        <Text>Fields</Text>
      </FormSheet>,
    );
    return handlers;
  }

  test('an unedited form closes without confirmation', async () => {
    const { onClose } = await renderSheet({ isDirty: false });

    await pressControl('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('an edited form closes only after confirmation', async () => {
    const { onClose } = await renderSheet({ isDirty: true });

    await pressControl('Close');
    expect(onClose).not.toHaveBeenCalled();

    await pressControl('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a pending submission ignores submit and close', async () => {
    const { onSubmit, onClose } = await renderSheet({ isDirty: false, isSubmitting: true });

    await pressControl('Save note');
    await pressControl('Close');

    expect(onSubmit).not.toHaveBeenCalled();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('disabledReason is shown and disables the submit button', async () => {
    await renderSheet({ isDirty: true, disabledReason: "You're offline." });

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });
});
