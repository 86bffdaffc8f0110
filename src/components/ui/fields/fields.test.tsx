import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';
import { z } from 'zod';

import { renderComponent } from '@tests/support/renderComponent';
import { fillField, pickDate, pressControl } from '@tests/support/userActions';

import { Button, ChipField, DateField, MoneyField, QuantityStepper, TextField } from '..';

interface FieldSetup {
  defaultValue: unknown;
  schema?: z.ZodType;
  locale?: string;
}

type RenderField = (binding: {
  control: Control<{ value: unknown }>;
  name: 'value';
}) => ReactElement;

/** Renders a one-field form with Save and Reset buttons, and returns its submit handler. */
async function renderForm(
  renderField: RenderField,
  { defaultValue, schema = z.unknown(), locale = 'en-US' }: FieldSetup,
) {
  const onSubmit = jest.fn();
  function Form() {
    const { control, handleSubmit, reset } = useForm({
      defaultValues: { value: defaultValue },
      resolver: zodResolver(z.object({ value: schema })),
    });
    return (
      <>
        {renderField({ control, name: 'value' })}
        <Button label="Save" onPress={handleSubmit(({ value }) => onSubmit(value))} />
        <Button label="Reset" onPress={reset} />
      </>
    );
  }
  await renderComponent(<Form />, { locale });
  return onSubmit;
}

describe('TextField', () => {
  test('an error replaces the hint and keeps the typed text', async () => {
    await renderForm((binding) => <TextField {...binding} label="E-mail" hint="For receipts" />, {
      defaultValue: '',
      schema: z.email('Enter a valid e-mail address'),
    });

    await fillField('E-mail', 'ada@');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a valid e-mail address');
    expect(screen.queryByText('For receipts')).toBeNull();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ada@');
  });

  test('VoiceOver announces an error', async () => {
    await renderForm((binding) => <TextField {...binding} label="Name" />, {
      defaultValue: '',
      schema: z.string().min(1, 'Enter a name'),
    });

    await pressControl('Save');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Enter a name',
      { queue: true },
    );
  });

  test('a password is masked until it is revealed', async () => {
    await renderForm((binding) => <TextField {...binding} label="Password" secureTextEntry />, {
      defaultValue: '',
    });
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('MoneyField', () => {
  const renderAmount: RenderField = (binding) => <MoneyField {...binding} label="Amount" />;

  test('submits a German amount in minor units', async () => {
    const onSubmit = await renderForm(renderAmount, { defaultValue: null, locale: 'de-DE' });

    await fillField('Amount', '1.234,56');
    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledWith(123_456);
  });

  test('on Android, selectTextOnFocus is off while the input is focused', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await renderForm(renderAmount, { defaultValue: 500 });
    expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', true);

    await fireEvent(screen.getByLabelText('Amount'), 'focus');
    platform.restore();

    expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', false);
  });

  test('submits null after its text is cleared', async () => {
    const onSubmit = await renderForm(renderAmount, { defaultValue: 500 });

    await fillField('Amount', '');
    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledWith(null);
  });

  test('keeps partial text while typing and normalizes it on blur', async () => {
    await renderForm(renderAmount, { defaultValue: null });

    await fireEvent.changeText(screen.getByLabelText('Amount'), '18.');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('18.');

    await fireEvent(screen.getByLabelText('Amount'), 'blur');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('18.00');
  });

  test('invalid text blocks the submission of an optional amount', async () => {
    const onSubmit = await renderForm(renderAmount, {
      defaultValue: null,
      schema: z.number().nullable(),
    });

    await fillField('Amount', '1.234');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter an amount like 12.50');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.234');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('a value set by the form replaces the typed text', async () => {
    await renderForm(renderAmount, { defaultValue: 500 });

    await fireEvent.changeText(screen.getByLabelText('Amount'), '7');
    await pressControl('Reset');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5.00');
  });
});

describe('QuantityStepper', () => {
  const renderQuantity: RenderField = (binding) => (
    <QuantityStepper {...binding} label="Quantity" />
  );

  test('increments a typed quantity', async () => {
    const onSubmit = await renderForm(renderQuantity, { defaultValue: 1 });

    await fillField('Quantity', '40');
    await pressControl('Increase Quantity');
    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledWith(41);
  });

  test.each([
    ['Decrease Quantity', 1],
    ['Increase Quantity', 9999],
  ])('"%s" is disabled at %d', async (name, defaultValue) => {
    await renderForm(renderQuantity, { defaultValue });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('ignores a pasted decimal instead of joining its digits', async () => {
    await renderForm(renderQuantity, { defaultValue: 3 });

    await fireEvent.changeText(screen.getByLabelText('Quantity'), '1.5');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  });
});

test('DateField shows and submits the picked date', async () => {
  const onSubmit = await renderForm((binding) => <DateField {...binding} label="Expiry" />, {
    defaultValue: '',
  });

  await pickDate('Expiry, Choose a date', '2026-11-21');
  await pressControl('Save');

  expect(screen.getByText('Nov 21, 2026')).toBeOnTheScreen();
  expect(onSubmit).toHaveBeenCalledWith('2026-11-21');
});

test('ChipField checks the pressed option', async () => {
  const options = [
    { value: 'cash', label: 'Cash' },
    { value: 'card', label: 'Card' },
  ];
  await renderForm((binding) => <ChipField {...binding} label="Method" options={options} />, {
    defaultValue: 'cash',
  });

  await pressControl('Card');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Card');
});
