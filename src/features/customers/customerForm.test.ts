import {
  customerFormSchema,
  parseSearchText,
  toCustomerFormValues,
  toCustomerInput,
} from './customerForm';

test.each([
  ['Ada Tools ', { name: 'Ada Tools' }],
  ['Pier 9', { name: 'Pier 9' }],
  ['ada@example.com', { email: 'ada@example.com' }],
  ['(503) 555-0110', { phone: '(503) 555-0110' }],
])('the search text %j prefills %j', (searchText, expectedFields) => {
  expect(parseSearchText(searchText)).toEqual(expectedFields);
});

test.each([
  { shippingAddress: '1 Mill Road', billingAddress: '1 Mill Road' },
  { shippingAddress: '1 Mill Road', billingAddress: 'PO Box 7' },
  { shippingAddress: '1 Mill Road', billingAddress: null },
  { shippingAddress: null, billingAddress: 'PO Box 7' },
])('an unedited form keeps %j', (addresses) => {
  expect(toCustomerInput(toCustomerFormValues(addresses))).toMatchObject(addresses);
});

test('a phone number from an Arabic keypad is accepted', () => {
  const values = toCustomerFormValues({ name: 'Ada', phone: '١٢٣ ٤٥ ٦٧٨' });

  expect(customerFormSchema.parse(values).phone).toBe('123 45 678');
});
