import { screen } from '@testing-library/react-native';

import { renderComponent } from '@tests/support/renderComponent';

import { Badge } from '../Badge';
import { Money } from '../Money';
import { Text } from '../Text';
import { Row } from './Row';

test.each([
  ['$756.00', <Money key="money" amount={75_600} />],
  ['Low stock', <Badge key="badge" label="Low stock" tone="warning" />],
  ['4 left', <Text key="text">{4} left</Text>],
])('the accessibility label ends with the trailing value %s', async (text, trailing) => {
  await renderComponent(
    <Row title="Drill" subtitle="DRL-18V" trailing={trailing} onPress={jest.fn()} />,
  );

  expect(screen.getByRole('button')).toHaveAccessibleName(`Drill, DRL-18V, ${text}`);
});

test('the accessible name includes the text of a custom trailing component', async () => {
  const VisitorCount = () => <Text>14 online</Text>;

  await renderComponent(<Row title="Traffic" trailing={<VisitorCount />} onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveAccessibleName(/Traffic.*14 online/);
});
