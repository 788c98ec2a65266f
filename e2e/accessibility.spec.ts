import { AxeBuilder } from '@axe-core/playwright';
import english from '../src/i18n/locales/en.json';
import { SCENES } from './scenes';
import { test } from './support/stageScene';
import { expect } from './support/test';

// Scenes take turns in light and dark: they share one kit, so both palettes get checked.
for (const [index, [name, scene]] of Object.entries(SCENES).entries()) {
  test.describe(() => {
    test.use({
      colorScheme: index % 2 ? 'light' : 'dark',
      reducedMotion: 'reduce',
    });

    test(`axe finds nothing serious in ${name}`, async ({ stageScene }) => {
      const { page } = await stageScene(scene, english);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .exclude('[data-testid="dev-overlay"]')
        .analyze();

      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect(serious).toEqual([]);
    });
  });
}
