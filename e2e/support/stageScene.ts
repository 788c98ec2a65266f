import { testEmail } from '../../dev/testLogins';
import { startSession } from '../../server/src/auth/sessions';
import type english from '../../src/i18n/locales/en.json';
import type { Scene } from '../scenes/scene';
import type { Phone } from './phone';
import { test as base } from './test';

const LONG_TITLE =
  'Winter showcase duet with the slow spinning opening and the double drop finales!';
const LONG_STEPS = Array(50)
  .fill(['delilah', 'man-in-the-moon', 'knee-hang-with-hands', 'amazon'])
  .flat();

interface SceneFixtures {
  /** Opens the scene on a fresh install, and waits until it has settled. */
  stageScene: (scene: Scene, t: typeof english) => Promise<Phone>;
}

export const test = base.extend<SceneFixtures>({
  async stageScene({ backend, newMember, blankPhone }, provide) {
    const firstId = async (sql: string, value: unknown) =>
      (await backend.pool.query(sql, [value])).rows[0].id;

    async function idOf(name: string, email?: string) {
      if (name === 'long') {
        const member = await newMember('premium', { email });
        return (await member.addFlow(LONG_TITLE, LONG_STEPS)).id;
      }
      if (name === 'share')
        return firstId(
          'SELECT id FROM flow_shares WHERE recipient_email = $1 ORDER BY created_at DESC',
          email
        );
      if (name === 'flow')
        return firstId(
          'SELECT f.id FROM flows f JOIN profiles p ON p.id = f.owner_id WHERE p.email = $1 ORDER BY f.created_at DESC',
          email
        );
      return firstId('SELECT id FROM poses WHERE slug = $1', name);
    }

    /** Leaves the phone as an earlier sign-in would have, which spares the scene a launch. */
    async function remember(phone: Phone, email: string) {
      const id = await firstId(
        'SELECT id FROM profiles WHERE email = $1',
        email
      );
      await phone.store('lyrid/session-user', id);
      await phone.store(
        'lyrid.session-token',
        await startSession(backend.pool, id)
      );
    }

    await provide(async (scene, t) => {
      const email = scene.as && testEmail(scene.as);
      const [placeholder = '', name] = /{(.+)}/.exec(scene.route ?? '') ?? [];
      const id = name ? await idOf(name, email) : '';

      const phone = await blankPhone(scene.switches);
      if (email) await remember(phone, email);
      await phone.relaunch(scene.route?.replace(placeholder, id));
      await phone.settle();
      await scene.act?.({ phone, t, backend });
      return phone;
    });
  },
});
