import { fireEvent, screen, userEvent } from '@testing-library/react-native';

const PRESSABLE_ROLE = /^(button|link|tab|radio|checkbox|switch|menuitem|combobox)$/;

/** Waits for the one enabled control with this accessible name, and presses it. */
export async function pressControl(name: string | RegExp) {
  const control = await screen.findByRole(PRESSABLE_ROLE, { name, disabled: false });
  // A native switch handles the touch itself, and reports only its new value.
  const switchValue = control.props.value ?? control.props.on;
  if (typeof switchValue === 'boolean') {
    await fireEvent(control, 'valueChange', !switchValue);
  } else {
    await userEvent.press(control);
  }
}

/** Waits for the text input with this label, and replaces its text. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Opens a date field and confirms `date` (`YYYY-MM-DD`), even outside the picker's limits. */
export async function pickDate(fieldName: string | RegExp, date: string) {
  await pressControl(fieldName);
  await fireEvent.changeText(await screen.findByLabelText('Date picker'), date);
}
