import { expect, test, vi } from 'vitest';
import { NoAnswer } from '@/rules/refusals';
import { PATIENCE } from '../../../../server/test/races';
import { errorLog } from '../../reportError';
import { notifications, phone, runBackgroundTasks } from './fakePhone';
import { openStudio } from './studio';

const studio = await openStudio();

test('a push shows once, though the server and the app restart', async () => {
  await studio.share('Showcase');
  await studio.server.restart();

  await runBackgroundTasks();
  await studio.launchAs(studio.student);
  await runBackgroundTasks();

  expect(phone.shown).toMatchObject([
    { content: { title: 'Coach shared a flow', body: 'Showcase' } },
  ]);
  expect(await studio.student.pushes(false)).toEqual({ pushes: [] });
});

test('a background check with no signal tells the system that it failed', async () => {
  vi.spyOn(studio.student, 'pushes').mockRejectedValue(new NoAnswer());
  expect(await runBackgroundTasks()).toEqual(['failed']);
});

test('a background check that breaks is reported', async () => {
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  vi.spyOn(notifications, 'getPermissionsAsync').mockRejectedValueOnce(
    new Error('No answer from the system')
  );

  await runBackgroundTasks();

  expect(errorLog.getState()).toMatchObject([
    { during: 'the background check' },
  ]);
});

test('an open app hears a share, which the background check then leaves alone', async () => {
  const heard = vi.fn();
  const unsubscribe = studio.push.onReceive(heard);

  const { id } = await studio.share('Showcase');
  await vi.waitFor(() => expect(heard).toHaveBeenCalled(), PATIENCE);
  unsubscribe();
  await runBackgroundTasks();

  expect(heard.mock.calls).toMatchObject([[{ share_id: id }]]);
  expect(phone.shown).toEqual([]);
});

test('signing out empties the tray and the badge', async () => {
  await studio.share('Showcase');
  await runBackgroundTasks();

  await studio.push.unregister();

  expect(phone).toMatchObject({ tray: [], badge: 0 });
});

test('signing out ends the background check', async () => {
  await studio.push.unregister();
  expect(await runBackgroundTasks()).toEqual([]);
});

test('the next person gets nothing meant for someone who signed out offline', async () => {
  await studio.share('Waiting for the last');
  await studio.push.unregister();

  const next = await studio.signIn('free');
  await studio.launchAs(next);
  await studio.share('Sent later to the last');
  await studio.share('For the next', next);
  await runBackgroundTasks();

  expect(phone.shown).toMatchObject([{ content: { body: 'For the next' } }]);
});

test('a phone that has never been asked gets a token only after the prompt', async () => {
  phone.permission = { status: 'denied', canAskAgain: true };
  expect(await studio.push.register()).toBeNull();
  expect(await studio.push.permission()).toBe('askable');

  expect(await studio.push.requestPermission()).toBe('granted');
  expect(await studio.push.register()).toMatchObject({ platform: 'android' });
});

test('with permission withdrawn a share reaches only the inbox', async () => {
  phone.permission = { status: 'denied', canAskAgain: false };
  await studio.share('Showcase');

  await runBackgroundTasks();

  expect(await studio.push.permission()).toBe('denied');
  expect(phone.shown).toEqual([]);
  expect((await studio.student.inbox()).shares).toHaveLength(1);
});
