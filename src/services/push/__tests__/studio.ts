import { afterAll, afterEach, beforeEach, vi } from 'vitest';
import { createApi } from '@/api/client';
import { phoneShelf } from '@/storage/shelf';
import { startTestApi } from '../../../../server/test/api';
import { newFlow } from '../../../../server/test/flows';
import { createPush } from '../push';
import { disk, resetPhone } from './fakePhone';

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

/** A real API for the file. Each test gets a coach, and a student whose phone is registered. */
export async function openStudio() {
  const server = await startTestApi();
  const studio = {
    server,
    async signIn(tier, name?) {
      const { token, email } = await server.signIn(tier, { name });
      return { ...createApi({ apiUrl: server.url, token }), email };
    },
    async launchAs(user) {
      studio.push = createPush({
        platform: 'android',
        shelf: phoneShelf(disk),
        connect: async () => user,
      });
      await user.registerDevice(await studio.push.register());
    },
    async share(title, { email } = studio.student) {
      const flow = await studio.coach.post('/flows', newFlow({ title }));
      return (await studio.coach.shareFlow(flow.id, [email])).verdicts[0].share;
    },
  };

  beforeEach(async () => {
    studio.coach = await studio.signIn('premium', 'Coach');
    studio.student = await studio.signIn('free');
    await studio.launchAs(studio.student);
  });
  afterEach(resetPhone);
  afterAll(server.close);
  return studio;
}
