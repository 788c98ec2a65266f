import { SCENES } from './scenes';
import { stageScene } from './support/stageScene';
import { expect, test } from './support/test';

const USUAL = { width: 390, height: 844 };
const SMALLEST = { width: 320, height: 568 };

/** The languages with the longest words get the smallest phone. */
const SETS = [
  { language: 'en', colorScheme: 'dark', viewport: USUAL },
  { language: 'en', colorScheme: 'light', viewport: USUAL },
  { language: 'de', colorScheme: 'light', viewport: SMALLEST },
  { language: 'el', colorScheme: 'dark', viewport: SMALLEST },
  { language: 'ru', colorScheme: 'dark', viewport: SMALLEST },
] as const;

test.use({ overlay: false, deviceScaleFactor: 2, reducedMotion: 'reduce' });

for (const { language, colorScheme, viewport } of SETS) {
  const set = `${language}-${colorScheme}`;

  test.describe(set, () => {
    test.use({ locale: language, colorScheme, viewport });

    for (const [name, scene] of Object.entries(SCENES)) {
      test(name, async ({ backend, newMember, newPhone }) => {
        await backend.pool.query(`UPDATE profiles SET language = 'system'`);
        const strings = require(`../src/i18n/locales/${language}.json`);
        const phone = await stageScene(scene, strings, {
          backend,
          newMember,
          newPhone,
        });
        await phone.picturesLoaded();
        await phone.page.screenshot({
          path: `out/screenshots/${set}/${name}.png`,
        });

        const width = await phone.page.evaluate(
          () => document.documentElement.scrollWidth
        );
        expect(width).toBe(viewport.width);
      });
    }
  });
}
