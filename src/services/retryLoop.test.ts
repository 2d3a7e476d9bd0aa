import { startRetryLoop } from './retryLoop';

let controller: AbortController;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  controller = new AbortController();
});

afterEach(() => {
  controller.abort();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function startLoop(task: () => Promise<void>, intervalMs?: number) {
  const runTimes: number[] = [];
  const recordRun = () => {
    runTimes.push(Date.now());
    return task();
  };
  return { runTimes, ...startRetryLoop(recordRun, { intervalMs, maxRetryDelayMs: 5000, signal: controller.signal }) };
}

const failTask = () => Promise.reject(new Error('offline'));

it('doubles the delay after each failure, up to the maximum', async () => {
  const { runTimes } = startLoop(failTask);
  await jest.advanceTimersByTimeAsync(17_000);
  expect(runTimes).toEqual([0, 1000, 3000, 7000, 12_000, 17_000]);
});

it('runs at the interval after each success', async () => {
  const { runTimes } = startLoop(async () => {}, 30_000);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(runTimes).toEqual([0, 30_000, 60_000]);
});

it('is not postponed by repeated requests', async () => {
  const { runTimes, requestRun } = startLoop(async () => {});
  await jest.advanceTimersByTimeAsync(1000);
  requestRun(100);
  await jest.advanceTimersByTimeAsync(60);
  requestRun(100);
  await jest.advanceTimersByTimeAsync(1000);
  expect(runTimes).toEqual([0, 1100]);
});

it('runs once more for the requests made during a run', async () => {
  const { runTimes, requestRun } = startLoop(() => new Promise((resolve) => setTimeout(resolve, 500)));
  await jest.advanceTimersByTimeAsync(100);
  requestRun(100);
  requestRun(100);
  await jest.advanceTimersByTimeAsync(5000);
  expect(runTimes).toEqual([0, 600]);
});

it('shortens a backoff for runNow and not for requestRun', async () => {
  const { runTimes, requestRun, runNow } = startLoop(failTask);
  await jest.advanceTimersByTimeAsync(100);
  requestRun(100);
  await jest.advanceTimersByTimeAsync(400);
  runNow();
  await jest.advanceTimersByTimeAsync(1);
  expect(runTimes).toEqual([0, 500]);
});

it('needs no timer for runNow, as in the Android background', async () => {
  const { runTimes, runNow } = startLoop(async () => {});
  await jest.advanceTimersByTimeAsync(100);
  runNow();
  expect(runTimes).toEqual([0, 100]);
});

it('stops when its signal aborts', async () => {
  const { runTimes, runNow } = startLoop(failTask);
  await jest.advanceTimersByTimeAsync(100);
  controller.abort();
  runNow();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(runTimes).toEqual([0]);
});
