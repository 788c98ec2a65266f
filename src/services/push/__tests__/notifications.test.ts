import { expect, test, vi } from 'vitest';
import { i18n } from '@/i18n';
import { APPEARANCE } from '@/storage/preferences';
import { phoneShelf } from '@/storage/shelf';
import { disk, phone, runBackgroundTasks, tap } from './fakePhone';
import { openStudio } from './studio';

const studio = await openStudio();

test('a notification goes to a channel that exists', async () => {
  await studio.share('Showcase');
  await runBackgroundTasks();
  expect(phone.channels.has(phone.shown[0].trigger.channelId)).toBe(true);
});

test.each([
  ['el', 'de-DE', 'el'],
  ['system', 'pt-BR', 'pt'],
])(
  'with the setting %s on a %s phone, a notification is in %s',
  async (language, tag, lng) => {
    await APPEARANCE.write(phoneShelf(disk), { language, theme: 'system' });
    phone.languageTag = tag;
    await studio.share('Showcase');

    await runBackgroundTasks();

    expect(i18n.language).toBe(lng);
    expect(phone.shown[0].content.title).toBe(
      i18n.t('push.title', { name: 'Coach', lng })
    );
  }
);

test.each(["Coach's <studio> & co", '{{name}} $t(push.channel)', '$& $1'])(
  'the name %s is shown as typed',
  async (name) => {
    await studio.coach.put('/me', { display_name: name });
    await studio.share('Showcase');

    await runBackgroundTasks();

    expect(phone.shown[0].content.title).toBe(`${name} shared a flow`);
  }
);

test('after a background check the badge counts the unread shares', async () => {
  const read = await studio.share('Read');
  await studio.share('Unread');
  await runBackgroundTasks();
  await studio.student.post('/inbox/seen', { ids: [read.id] });
  await studio.share('New');

  await runBackgroundTasks();

  expect(phone.badge).toBe(2);
});

test('the tap that launched the app opens its share once', async () => {
  const { id } = await studio.share('Showcase');
  await runBackgroundTasks();
  const opened = vi.fn();

  tap(phone.tray[0]);
  const unsubscribe = studio.push.onOpen(opened);
  // The system may also tell the listener.
  tap(phone.tray[0]);
  unsubscribe();
  studio.push.onOpen(opened);

  expect(opened.mock.calls).toEqual([[{ shareId: id }]]);
});

test("a reply's notification holds its words, counts on the badge and leads to the flow's replies", async () => {
  const { id } = await studio.share('Showcase');
  const [{ flow }] = (await studio.student.inbox()).shares;
  await studio.launchAs(studio.coach);
  await studio.student.post(`/shares/${id}/replies`, {
    id: crypto.randomUUID(),
    text: 'Hard on the left',
  });

  await runBackgroundTasks();

  expect(phone.badge).toBe(1);
  expect(phone.shown.map(({ content }) => content)).toMatchObject([
    { body: 'Hard on the left', data: { repliesTo: flow.id } },
  ]);
});
