import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@tests/support/renderComponent';

import { ChartCard } from './ChartCard';

function renderChart(growthRate: number | null = 0.5) {
  const points = [
    { from: '2024-01-01', to: '2024-01-31', hour: null, value: 2000, previousValue: 500 },
    { from: '2024-02-01', to: '2024-02-29', hour: null, value: 1000, previousValue: 1500 },
    { from: '2024-03-01', to: '2024-03-31', hour: null, value: null, previousValue: 700 },
  ];
  const comparison = { from: '2023-01-01', to: '2023-02-28', value: 2000, growthRate };
  const chart = { interval: 'month' as const, points, comparison };
  const report = { period: 'year' as const, from: '2024-01-01', to: '2024-12-31', chart };
  return renderComponent(
    <ChartCard title="Total sales" report={report} unit="money" total={3000} isEmpty={false} />,
  );
}

function performAction(actionName: string) {
  return fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('screen readers get the chart as a summary', async () => {
  await renderChart();

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Total sales chart. $30.00 in total. Highest: January, $20.00. A year earlier: $20.00.',
  );
});

test('the latest point is selected at first', async () => {
  await renderChart();

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'February: $10.00 · year before $15.00',
  });
});

test('a screen reader steps through the points and stops at the last', async () => {
  await renderChart();

  await performAction('increment');
  await performAction('increment');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'March: — · year before $7.00',
  });
});

test.each([
  [0.124, '↑ 12%'],
  [-0.004, '↓ 0.4%'],
  [0, '0%'],
])('a growth rate of %d reads %s', async (growthRate, expected) => {
  await renderChart(growthRate);

  expect(screen.getByText(expected)).toBeVisible();
});
