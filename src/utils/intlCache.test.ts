import { getDateTimeFormat } from './intlCache';

test('a renamed timezone reaches Intl under the name that older phones know', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');

  const format = getDateTimeFormat('en-GB', { timeZone: 'Europe/Kyiv', hour: '2-digit' });

  expect(constructorSpy).toHaveBeenCalledWith('en-GB', {
    timeZone: 'Europe/Kiev',
    hour: '2-digit',
  });
  expect(format.format(new Date('2026-01-15T10:00:00Z'))).toBe('12');
});
