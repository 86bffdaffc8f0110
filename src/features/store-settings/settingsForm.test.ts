import { settingsFormSchema } from './settingsForm';

const { taxRatePpm, paymentTermsDays } = settingsFormSchema.shape;

test.each([
  ['8.875', 88_750],
  ['8,875', 88_750],
  [' 7.7 % ', 77_000],
  ['1.005', 10_050],
  ['.0001', 1],
  ['٨٫٥', 85_000],
  ['0', 0],
  ['100', 1_000_000],
])('the tax rate "%s" is %i parts per million', (text, expected) => {
  expect(taxRatePpm.parse(text)).toBe(expected);
});

test.each(['', '.', '-1', '100.01', '8.87501', '1e1', '8.8.8'])(
  'the tax rate "%s" is rejected',
  (text) => {
    expect(taxRatePpm.safeParse(text).success).toBe(false);
  },
);

test.each(['', '1.5', '366'])('payment terms of "%s" days are rejected', (text) => {
  expect(paymentTermsDays.safeParse(text).success).toBe(false);
});
