import { runSerially } from '../../functions/shared/runSerially.js';

test('a task that rejects does not block the next task with its key', async () => {
  const failedRun = runSerially('key', () => Promise.reject(new Error('Injected failure.')));
  const nextRun = runSerially('key', () => 'result');

  await expect(failedRun).rejects.toThrow('Injected failure.');
  expect(await nextRun).toBe('result');
});

test('a pending task does not block a task with another key', async () => {
  runSerially('pending', () => new Promise(() => {}));
  expect(await runSerially('other', () => 'result')).toBe('result');
});
