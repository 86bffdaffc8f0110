import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { renderComponent } from '@tests/support/renderComponent';

import { NOTE_FIELD_PROPS, TextSheet } from './TextSheet';

test('focuses its field once the modal is shown', async () => {
  const focusInput = jest.spyOn(TextInput.prototype, 'focus');
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  await renderComponent(
    <TextSheet {...NOTE_FIELD_PROPS} {...handlers} title="Add note" submitLabel="Save note" />,
  );
  expect(screen.getByLabelText('Note')).not.toHaveProp('autoFocus');

  await fireEvent(screen.getByLabelText('Add note'), 'show');

  await waitFor(() => expect(focusInput).toHaveBeenCalledTimes(1));
});
