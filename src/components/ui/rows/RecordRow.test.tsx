import { screen } from '@testing-library/react-native';

import { renderComponent } from '@tests/support/renderComponent';

import { RecordRow } from './RecordRow';

test("the accessibility label includes the icon's meaning, the badge and a zero amount", async () => {
  await renderComponent(
    <RecordRow
      title="Ada Tools"
      metadata="SO-1126"
      icon="receipt-outline"
      iconLabel="Processing"
      badge={{ label: 'Paid', tone: 'success' }}
      amount={0}
      onPress={jest.fn()}
    />,
  );

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Ada Tools, SO-1126, Processing, Paid, $0.00',
  );
});
