import type { Phone } from '../support/phone';
import { expect } from '../support/test';
import type { Scene } from './scene';

/** Forgets the cached catalog, and answers each request for it as `answer` does. */
async function withoutCatalog(
  { page }: Phone,
  answer: Parameters<Phone['page']['route']>[1]
) {
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.route('**/poses*', answer);
  await page.evaluate(() =>
    localStorage.removeItem(
      `lyrid/user/${localStorage['lyrid/session-user']}/cache/catalog`
    )
  );
  await page.reload();
}

const chooseShape: NonNullable<Scene['act']> = async ({ phone, t }) => {
  await phone.tap(t.shapes.title);
  await phone.find('checkbox', t.shapes.tags.inverted).click();
  await phone.find('checkbox', t.shapes.tags.knees).click();
};

export const scenes: Record<string, Scene> = {
  catalog: { as: 'premium', route: '/catalog' },
  'catalog-search': {
    as: 'premium',
    route: '/catalog',
    act: ({ phone }) => phone.search('gazelle'),
  },
  'catalog-locked': {
    as: 'free',
    route: '/catalog',
    async act({ phone, t }) {
      await phone.find('checkbox', t.difficulty.beginner).click();
      await phone.find('checkbox', t.difficulty.advanced).click();
      await phone.search('gazelle');
    },
  },
  'catalog-close': {
    as: 'premium',
    route: '/catalog',
    act: ({ phone }) => phone.search('lyra hocks'),
  },
  'catalog-long-words': {
    as: 'lapsed',
    route: '/catalog',
    async act({ phone, t }) {
      await phone.find('checkbox', t.difficulty.advanced).click();
      await phone.search('al split');
    },
  },
  'catalog-shapes': { as: 'premium', route: '/catalog', act: chooseShape },
  'catalog-filtered': {
    as: 'premium',
    route: '/catalog',
    async act(stage) {
      await chooseShape(stage);
      await stage.phone.tap(stage.t.common.close);
    },
  },
  'catalog-recent': {
    as: 'premium',
    route: '/catalog',
    async act({ phone, t }) {
      for (const query of ['mitm', 'gazelle', 'hocks']) {
        await phone.search(query);
        await phone.page.keyboard.press('Enter');
      }
      await phone.tap(t.common.clear);
    },
  },
  'catalog-no-match': {
    as: 'free',
    route: '/catalog',
    act: ({ phone }) => phone.search('xyzzy'),
  },
  'catalog-loading': {
    as: 'free',
    route: '/catalog',
    act: ({ phone }) => withoutCatalog(phone, () => {}),
  },
  'catalog-error': {
    as: 'free',
    route: '/catalog',
    async act({ phone, t }) {
      await withoutCatalog(phone, (route) => route.abort());
      await phone.button(t.common.retry).waitFor();
    },
  },
};
