import { SCENES } from './scenes';
import { accessFaults } from './support/axe';
import { test } from './support/stageScene';
import { expect } from './support/test';

const USUAL = { width: 390, height: 844 };
const SMALLEST = { width: 320, height: 568 };

const SET = {
  language: 'en',
  colorScheme: 'dark',
  viewport: USUAL,
  fontScale: 1,
} as const;

/** The languages with the longest words get the smallest phone. */
const SETS = {
  'en-dark': SET,
  'en-light': { ...SET, colorScheme: 'light' },
  'en-large': { ...SET, colorScheme: 'light', fontScale: 2 },
  'de-light': {
    ...SET,
    language: 'de',
    colorScheme: 'light',
    viewport: SMALLEST,
  },
  'el-dark': { ...SET, language: 'el', viewport: SMALLEST },
  'ru-dark': { ...SET, language: 'ru', viewport: SMALLEST },
} as const;

test.use({ overlay: false, deviceScaleFactor: 2, reducedMotion: 'reduce' });

for (const [set, look] of Object.entries(SETS)) {
  const { language, colorScheme, viewport, fontScale } = look;

  test.describe(set, () => {
    test.use({ locale: language, colorScheme, viewport, isMobile: true });

    for (const [name, scene] of Object.entries(SCENES)) {
      test(name, async ({ backend, stageScene }) => {
        await backend.pool.query(`UPDATE profiles SET language = 'system'`);
        const strings = require(`../src/i18n/locales/${language}.json`);
        const switches = { ...scene.switches, fontScale };
        const phone = await stageScene({ ...scene, switches }, strings);
        await phone.picturesLoaded();
        await phone.page.screenshot({
          path: `out/screenshots/${set}/${name}.png`,
        });

        const width = await phone.page.evaluate(
          () => document.documentElement.scrollWidth
        );
        expect(width).toBe(viewport.width);
        expect(await accessFaults(phone.page)).toEqual([]);
      });
    }
  });
}
