import type { DevBackend } from '../../dev/server/backend';
import greek from '../../src/i18n/locales/el.json';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

test.describe('10. Advanced poses unlock', () => {
  /** Unlocked is more than the pose's screen, whose name and thumbnail anyone may see. */
  async function expectToUnlock(
    phone: Phone,
    button: string,
    { pool }: DevBackend
  ) {
    const { rows } = await pool.query(`
      SELECT names->>'en' AS name, description->>'en' AS description, photo_keys[1] AS photo
      FROM poses WHERE published AND difficulty = 'advanced' ORDER BY sort_order LIMIT 2`);
    const [tapped, other] = rows;
    await phone.openPose(tapped.name);
    const photo = phone.page.waitForResponse(
      (response) =>
        response.url().includes(tapped.photo) && response.status() === 200
    );
    await phone.tap(button);

    await photo;
    await expect(phone.text(tapped.description)).toBeVisible();
    await phone.tap('Back');
    await phone.search(other.name);
    await expect(phone.poseCard(other.name)).not.toHaveAccessibleName(
      /Premium/
    );
    await phone.poseCard(other.name).click();
    await expect(phone.text(other.description)).toBeVisible();
  }

  test('after a purchase, without a restart', async ({
    backend,
    newMember,
    newPhone,
  }) => {
    await expectToUnlock(
      await newPhone(await newMember('free')),
      'Buy',
      backend
    );
  });

  test('after Restore on a fresh install', async ({
    backend,
    newMember,
    newPhone,
  }) => {
    await expectToUnlock(
      await newPhone(await newMember('free')),
      'Restore',
      backend
    );
  });
});

test('11. the update banner shows on Home, and stays dismissed for that version only', async ({
  backend,
  newMember,
  newPhone,
}) => {
  await backend.pool.query(`UPDATE app_versions SET latest = '1.9.0'`);
  const phone = await newPhone(await newMember('free'));
  await phone.tap('Dismiss: Lyrid 1.9.0 is here');

  const checked = phone.page.waitForResponse(/\/version/);
  await phone.relaunch();
  await (await checked).finished();
  await phone.openTab('Flows');
  await phone.openTab('Home');
  await expect(phone.find('heading', 'Start here')).toBeVisible();
  await expect(phone.text(/is here$/)).toBeHidden();

  await backend.pool.query(`UPDATE app_versions SET latest = '1.10.0'`);
  await phone.relaunch();
  await expect(phone.text('Lyrid 1.10.0 is here')).toBeVisible();
});

test('12. Greek and dark apply at once, and a pose with no Greek name keeps its English one', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('premium'));
  await phone.openTab('Catalog');
  await phone.openTab('Settings');
  await phone.find('radio', 'Dark').click();
  await phone.tap(/^Language/);
  await phone.find('radio', 'Ελληνικά').click();
  await phone.tap(greek.common.back);

  await expect(phone.find('heading', greek.settings.title)).toHaveCSS(
    'color',
    'rgb(246, 243, 234)'
  );
  await phone.openTab('Home');
  await expect(phone.find('heading', greek.home.byLevel)).toBeVisible();
  await phone.openTab('Catalog');
  await phone.search('γοργονα');
  await expect(phone.field(greek.catalog.search)).toHaveCSS(
    'color',
    'rgb(246, 243, 234)'
  );
  await expect(phone.poseCard('Γοργόνα')).toBeVisible();
  await phone.search('delilah');
  await expect(phone.poseCard('Delilah')).toBeVisible();
});
