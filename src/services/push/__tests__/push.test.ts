import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
  vi,
} from 'vitest';
import { createApi } from '@/api/client';
import { i18n } from '@/i18n';
import { writeAppearance } from '@/storage/appearance';
import { phoneShelf } from '@/storage/shelf';
import { createTestDatabase } from '../../../../server/test/database';
import { newFlow } from '../../../../server/test/flows';
import { startMailbox } from '../../../../server/test/mailbox';
import { startServerProcess } from '../../../../server/test/process';
import { signInDirectly } from '../../../../server/test/users';
import { errorLog } from '../../reportError';
import { createPush } from '../push';
import {
  disk,
  notifications,
  phone,
  resetPhone,
  runBackgroundTasks,
  tap,
} from './fakePhone';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('react-native', async () => (await import('./fakePhone')).reactNative);
vi.mock(
  'expo-localization',
  async () => (await import('./fakePhone')).localization
);
vi.mock(
  'expo-task-manager',
  async () => (await import('./fakePhone')).taskManager
);
vi.mock(
  'expo-background-task',
  async () => (await import('./fakePhone')).backgroundTask
);
vi.mock(
  'expo-notifications',
  async () => (await import('./fakePhone')).notifications
);

const PATIENTLY = { timeout: 50_000 };

let database, mailbox, apiUrl, server, coach, student, push;

async function startServer() {
  server = await startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    PORT: apiUrl ? new URL(apiUrl).port : '0',
  });
  apiUrl = server.url;
}

async function signIn(tier, name?) {
  const { token, profile } = await signInDirectly(database.pool, tier, {
    name,
  });
  return { ...createApi({ apiUrl, token }), email: profile.email };
}

function launchApp() {
  push = createPush({
    platform: 'android',
    shelf: phoneShelf(disk),
    connect: async () => student,
  });
}

async function share(title, email = student.email) {
  const flow = await coach.post('/flows', newFlow({ title }));
  return (await coach.shareFlow(flow.id, [email])).verdicts[0].share;
}

const shownTitles = () => phone.shown.map(({ content }) => content.body);

beforeAll(async () => {
  database = await createTestDatabase();
  mailbox = await startMailbox();
  await startServer();
});

afterAll(async () => {
  await server.stop();
  await mailbox.close();
  await database.drop();
});

beforeEach(async () => {
  coach = await signIn('premium', 'Coach');
  student = await signIn('free');
  launchApp();
  await student.registerDevice(await push.register());
});

afterEach(resetPhone);

test('a push shows once when the server restarts between the share and its collection', async () => {
  await share('Showcase');
  await server.stop();
  expect(await runBackgroundTasks()).toEqual(['failed']);
  await startServer();

  await runBackgroundTasks();
  launchApp();
  await runBackgroundTasks();

  expect(phone.shown).toMatchObject([
    { content: { title: 'Coach shared a flow', body: 'Showcase' } },
  ]);
  expect(await student.pushes(false)).toEqual({ pushes: [] });
});

test('a notification goes to a channel that exists', async () => {
  await share('Showcase');
  await runBackgroundTasks();
  expect(phone.channels.has(phone.shown[0].trigger.channelId)).toBe(true);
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
  const unsubscribe = push.onReceive(heard);

  const { id } = await share('Showcase');
  await vi.waitFor(() => expect(heard).toHaveBeenCalled(), PATIENTLY);
  unsubscribe();
  await runBackgroundTasks();

  expect(heard.mock.calls).toMatchObject([[{ share_id: id }]]);
  expect(phone.shown).toEqual([]);
});

test.each([
  ['el', 'de-DE', 'el'],
  ['system', 'pt-BR', 'pt'],
])(
  'with the setting %s on a %s phone, a notification is in %s',
  async (language, tag, lng) => {
    await writeAppearance(phoneShelf(disk), { language, theme: 'system' });
    phone.languageTag = tag;
    await share('Showcase');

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
    await coach.put('/me', { display_name: name });
    await share('Showcase');

    await runBackgroundTasks();

    expect(phone.shown[0].content.title).toBe(`${name} shared a flow`);
  }
);

test('after a background check the badge counts the unread shares', async () => {
  const read = await share('Read');
  await share('Unread');
  await runBackgroundTasks();
  await student.post('/inbox/seen', { ids: [read.id] });
  await share('New');

  await runBackgroundTasks();

  expect(phone.badge).toBe(2);
});

test('the tap that launched the app opens its share once', async () => {
  const { id } = await share('Showcase');
  await runBackgroundTasks();
  const opened = vi.fn();

  tap(phone.tray[0]);
  const unsubscribe = push.onOpen(opened);
  // The system may also tell the listener.
  tap(phone.tray[0]);
  unsubscribe();
  push.onOpen(opened);

  expect(opened.mock.calls).toEqual([[{ shareId: id }]]);
});

test("a reply's notification holds its words, counts on the badge and leads to the flow's replies", async () => {
  const { id } = await share('Showcase');
  const [{ flow }] = (await student.inbox()).shares;
  const writer = student;
  // From here on, this is the owner's phone.
  student = coach;
  await coach.registerDevice(await push.register());
  await writer.post(`/shares/${id}/replies`, {
    id: crypto.randomUUID(),
    text: 'Hard on the left',
  });

  await runBackgroundTasks();

  expect(phone.badge).toBe(1);
  expect(phone.shown.map(({ content }) => content)).toMatchObject([
    { body: 'Hard on the left', data: { repliesTo: flow.id } },
  ]);
});

test('signing out empties the tray and the badge', async () => {
  await share('Showcase');
  await runBackgroundTasks();

  await push.unregister();

  expect(phone).toMatchObject({ tray: [], badge: 0 });
});

test('signing out ends the background check', async () => {
  await push.unregister();
  expect(await runBackgroundTasks()).toEqual([]);
});

test('the next person gets nothing meant for someone who signed out offline', async () => {
  const last = student;
  await share('Waiting for the last');
  await push.unregister();

  student = await signIn('free');
  await student.registerDevice(await push.register());
  await share('Sent later to the last', last.email);
  await share('For the next');
  await runBackgroundTasks();

  expect(shownTitles()).toEqual(['For the next']);
});

test('a phone that has never been asked gets a token only after the prompt', async () => {
  phone.permission = { status: 'denied', canAskAgain: true };
  expect(await push.register()).toBeNull();
  expect(await push.permission()).toBe('askable');

  expect(await push.requestPermission()).toBe('granted');
  expect(await push.register()).toMatchObject({ platform: 'android' });
});

test('with permission withdrawn a share reaches only the inbox', async () => {
  phone.permission = { status: 'denied', canAskAgain: false };
  await share('Showcase');

  await runBackgroundTasks();

  expect(await push.permission()).toBe('denied');
  expect(phone.shown).toEqual([]);
  expect((await student.inbox()).shares).toHaveLength(1);
});
