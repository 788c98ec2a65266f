import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

/** A file of the preview that shares its storage and runs no code. */
const SWITCHED_OFF = '/metadata.json';

/** What a browser window cannot change once it is open. */
export type Model = Pick<
  BrowserContextOptions,
  'locale' | 'deviceScaleFactor' | 'isMobile'
>;

/**
 * Lends out browser windows, each with storage of its own. They are wiped and
 * used again, because a new window costs more than most journeys do.
 */
export function createHandsets(browser: Browser, previewUrl: string) {
  const handsets: { page: Page; model: string; isLent: boolean }[] = [];

  async function open(model: Model) {
    const context = await browser.newContext(model);
    await context.addInitScript(actAsPhone);
    const page = await context.newPage();
    await page.goto(previewUrl + SWITCHED_OFF);
    const handset = { page, model: JSON.stringify(model), isLent: false };
    handsets.push(handset);
    return handset;
  }

  return {
    async lend(model: Model) {
      const spare = handsets.find(
        (handset) => !handset.isLent && handset.model === JSON.stringify(model)
      );
      const handset = spare ?? (await open(model));
      handset.isLent = true;
      return handset.page;
    },

    async takeAllBack() {
      for (const handset of handsets.filter(({ isLent }) => isLent)) {
        const { page } = handset;
        await page.goto(previewUrl + SWITCHED_OFF);
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        await page.evaluate(() => localStorage.clear());
        page.removeAllListeners('pageerror');
        handset.isLent = false;
      }
    },
  };
}

/** Runs in the page before the app: lets a test cut the signal, and keeps links from leaving this computer. */
function actAsPhone() {
  Object.defineProperty(navigator, 'onLine', {
    get: () => localStorage.offline !== 'true',
  });
  const openedLinks: unknown[] = [];
  Object.assign(window, {
    openedLinks,
    open: (url: string) => void openedLinks.push(url),
  });
}
