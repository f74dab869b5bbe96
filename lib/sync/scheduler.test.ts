import { RetryScheduler } from './scheduler';

test('a failing task is retried with growing delays', async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startTime = Date.now();
  const attemptTimes = [];
  const scheduler = new RetryScheduler(async () => {
    attemptTimes.push(Date.now() - startTime);
    throw new Error('unreachable');
  });

  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(8000);
  scheduler.stop();
  jest.useRealTimers();

  expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
});
