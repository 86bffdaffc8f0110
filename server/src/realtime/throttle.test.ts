import { expect, onTestFinished, test, vi } from 'vitest';
import { createThrottle } from './throttle.ts';

function createTestThrottle() {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });
  return createThrottle(1000);
}

test('a burst of 100 actions runs the first at once and the last after the interval', () => {
  const runThrottled = createTestThrottle();
  const runIndexes: number[] = [];

  for (let index = 0; index < 100; index++) runThrottled('store', () => runIndexes.push(index));
  expect(runIndexes).toEqual([0]);

  vi.runAllTimers();
  expect(runIndexes).toEqual([0, 99]);
});

test('keys do not delay each other', () => {
  const runThrottled = createTestThrottle();
  const action = vi.fn();

  runThrottled('first', action);
  runThrottled('second', action);

  expect(action).toHaveBeenCalledTimes(2);
});
