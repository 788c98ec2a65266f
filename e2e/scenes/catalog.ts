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
  'catalog-no-match': {
    as: 'free',
    route: '/catalog',
    act: ({ phone }) => phone.search('delilha'),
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
