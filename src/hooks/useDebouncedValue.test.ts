import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('each change restarts the delay', async () => {
  const { result, rerender } = await renderHook((value: string) => useDebouncedValue(value, 200), {
    initialProps: 'a',
  });

  await rerender('ad');
  await act(() => jest.advanceTimersByTime(150));
  await rerender('ada');
  await act(() => jest.advanceTimersByTime(150));
  expect(result.current).toBe('a');

  await act(() => jest.advanceTimersByTime(50));
  expect(result.current).toBe('ada');
});
