import type { DevBackend } from '../../dev/server/backend';
import { testEmail } from '../../dev/testLogins';
import type english from '../../src/i18n/locales/en.json';
import type { Scene } from '../scenes/scene';
import type { Fixtures } from './test';

const LONG_TITLE =
  'Winter showcase duet with the slow spinning opening and the double drop finales!';

/** Opens the scene on a fresh install, and waits until it has settled. */
export async function stageScene(
  scene: Scene,
  t: typeof english,
  { backend, newMember, newPhone }: Fixtures & { backend: DevBackend }
) {
  const email = scene.as && testEmail(scene.as);
  const firstId = async (sql: string, value: unknown) =>
    (await backend.pool.query(sql, [value])).rows[0].id;

  async function idOf(name: string) {
    if (name === 'long') {
      const slugs = Array(50)
        .fill(['delilah', 'man-in-the-moon', 'knee-hang-with-hands', 'amazon'])
        .flat();
      return (
        await (await newMember('premium', { email })).addFlow(LONG_TITLE, slugs)
      ).id;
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

  const [placeholder = '', name] = /{(.+)}/.exec(scene.route ?? '') ?? [];
  const route = scene.route?.replace(placeholder, name ? await idOf(name) : '');

  const phone = await newPhone(email ? { email } : undefined, scene.switches);
  if (route) await phone.relaunch(route);
  await phone.settle();
  await scene.act?.({ phone, t, backend });
  return phone;
}
