import english from '../src/i18n/locales/en.json';
import { SCENES } from './scenes';
import { accessFaults } from './support/axe';
import { test } from './support/stageScene';
import { expect } from './support/test';

/** Together these have every screen, kind of control and pair of colours. The screenshots check all scenes. */
const CHECKED = [
  ['welcome', 'switch-account', 'home-lapsed', 'status'],
  ['catalog-loading', 'catalog-locked', 'catalog-shapes'],
  ['pose-mirrored', 'pose-move', 'pose-video', 'pose-zoom', 'add-to-flow'],
  ['flows-lapsed', 'flow-answered', 'editor-errors', 'editor-step'],
  ['add-poses', 'music-sheet'],
  ['practice-step', 'practice-summary', 'practice-timing'],
  ['log-empty', 'log-picker', 'log-flows', 'log-calendar', 'log-entry'],
  ['share', 'share-link', 'share-lapsed', 'classes', 'join'],
  ['inbox-replies', 'replies', 'reply-sheet', 'blocked'],
  ['paywall', 'subscription', 'settings', 'not-saved', 'language', 'safety'],
].flat();

// Scenes take turns in light and dark: they share one kit, so both palettes get checked.
for (const [index, name] of CHECKED.entries()) {
  test.describe(() => {
    test.use({
      colorScheme: index % 2 ? 'light' : 'dark',
      reducedMotion: 'reduce',
    });

    test(`axe finds nothing serious in ${name}`, async ({ stageScene }) => {
      const { page } = await stageScene(SCENES[name], english);
      expect(await accessFaults(page)).toEqual([]);
    });
  });
}
