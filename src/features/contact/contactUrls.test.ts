import { buildEmailUrl, buildPhoneUrl } from './contactUrls';

test.each([
  ['(503) 555-0110', 'tel:5035550110'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['503.555.0110 ext. 12', 'tel:5035550110,12'],
])('the phone number %j dials %j', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('reserved characters of an e-mail address are escaped', () => {
  expect(buildEmailUrl('ada+tools?cc=x@example.com')).toBe(
    'mailto:ada%2Btools%3Fcc%3Dx@example.com',
  );
});
