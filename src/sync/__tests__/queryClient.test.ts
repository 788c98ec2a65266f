import { MutationObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createQueryClient } from '../queryClient';

test('an action that outlives its screen does not keep the phone busy', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const mutationFn = () => new Promise(() => {});
  const action = new MutationObserver(createQueryClient(), { mutationFn });
  const leaveScreen = action.subscribe(() => {});
  void action.mutate();
  leaveScreen();

  const start = Date.now();
  for (let wake = 0; wake < 10; wake++)
    await vi.advanceTimersToNextTimerAsync();
  expect(Date.now() - start).toBeGreaterThan(1000);
});
