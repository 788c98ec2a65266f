import { beforeEach, expect, test, vi } from 'vitest';
import { NoAnswer, Refusal } from '@/rules/refusals';
import { errorLog, reportError } from '../reportError';

const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
beforeEach(() => {
  logged.mockClear();
  errorLog.setState([], true);
});

test('an unexpected error is kept with its kind, its code and where it was thrown', () => {
  reportError(
    Object.assign(new TypeError('Oops'), { code: 'ERR_DISK' }),
    'saving'
  );
  const [report] = errorLog.getState();
  expect(report).toMatchObject({
    during: 'saving',
    kind: 'TypeError ERR_DISK',
  });
  expect(report.frames[0]).toContain('reportError.test.ts');
});

test('what is kept is also logged', () => {
  reportError(new Error('Oops'), 'saving');
  expect(logged).toHaveBeenCalledExactlyOnceWith(errorLog.getState()[0]);
});

test.each([
  ['message', new Error('Cannot store "private words"')],
  ['message of several lines', new Error('Hold\n  at private words')],
  ['text', 'private words'],
])("an error's %s is left out", (_, error) => {
  reportError(error, 'saving');
  expect(errorLog.getState()).toHaveLength(1);
  expect(JSON.stringify(errorLog.getState())).not.toContain('private words');
});

test.each([new NoAnswer(), new Refusal('flow_limit')])(
  '%o is ordinary, and is not kept',
  (error) => {
    reportError(error, 'saving');
    expect(errorLog.getState()).toEqual([]);
  }
);

test('an error that two callers catch is kept once', () => {
  const error = new Error('Oops');
  reportError(error, 'saving');
  reportError(error, 'an action');
  expect(errorLog.getState()).toHaveLength(1);
});

test('only the last 20 are kept', () => {
  const steps = Array.from({ length: 25 }, (_, number) => `step ${number}`);
  for (const step of steps) reportError(new Error('Oops'), step);
  expect(errorLog.getState().map(({ during }) => during)).toEqual(
    steps.slice(5)
  );
});
