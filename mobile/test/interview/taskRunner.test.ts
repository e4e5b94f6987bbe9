import { createTaskRunner } from '@/uploads/createTaskRunner';

beforeEach(() => void jest.useFakeTimers());

test('merges the requests made during a run into one more run', async () => {
  const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const runTask = createTaskRunner(task, new AbortController().signal);

  runTask();
  runTask();
  runTask();
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

test('reruns after increasing delays', async () => {
  const startMs = Date.now();
  const runSeconds: number[] = [];
  const task = async () => runSeconds.push((Date.now() - startMs) / 1000) > 0;

  createTaskRunner(task, new AbortController().signal)();
  await jest.advanceTimersByTimeAsync(90_000);

  expect(runSeconds).toEqual([0, 2, 7, 22, 52, 82]);
});

test('does not rerun once aborted', async () => {
  const controller = new AbortController();
  const task = jest.fn(async () => true);
  createTaskRunner(task, controller.signal)();
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(task).toHaveBeenCalledTimes(1);
});
