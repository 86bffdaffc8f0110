import { getInitials, joinMetadata } from './text';

test.each([
  ['Ada Tools', 'AT'],
  ['Birch & Stone', 'BS'],
  [' łukasz ', 'Ł'],
  ['🔨 Pier (Marine)', 'PM'],
  ['', '?'],
])('the initials of "%s" are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('a metadata line omits absent parts', () => {
  expect(joinMetadata('SO-1126', null, '', false, 'Today')).toBe('SO-1126 · Today');
});
