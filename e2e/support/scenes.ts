import type { DevBackend } from '../../dev/server/backend';
import type { SwitchPositions } from '../../dev/switches';
import type { TestLogin } from '../../dev/testLogins';
import type english from '../../src/i18n/locales/en.json';
import type { Phone } from './phone';
import { expect } from './test';

interface Stage {
  phone: Phone;
  /** The strings of the language on show. */
  t: typeof english;
  backend: DevBackend;
}

export interface Scene {
  /** Signed out if absent. */
  as?: TestLogin;
  switches?: Partial<SwitchPositions>;
  /** `{gazelle}` stands for that pose's id; `{flow}`, `{long}` and `{share}` for one of the account's. */
  route?: string;
  act?: (stage: Stage) => Promise<unknown>;
}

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

/** Every screen in each of its states, for the screenshots and the accessibility check. */
export const SCENES: Record<string, Scene> = {
  welcome: {},
  'welcome-code': {
    async act({ phone, t }) {
      await phone.field(t.welcome.email).fill('trainee@example.com');
      await phone.tap(t.welcome.sendLink);
      await phone.tap(t.welcome.signIn);
      await expect(phone.text(t.refusals.invalid_code)).toBeVisible();
    },
  },
  'link-expired': {
    route: '/sign-in?code=AAAABBBBCCCC',
    act: ({ phone, t }) => phone.text(t.signIn.failed).waitFor(),
  },
  'update-required': {
    async act({ phone, t, backend }) {
      await backend.pool.query(
        `UPDATE app_versions SET latest = '2.0.0', min_supported = '2.0.0'`
      );
      await phone.relaunch();
      await phone.text(t.update.requiredTitle).waitFor();
    },
  },
  home: { as: 'premium' },
  'home-empty': { as: 'empty-premium' },
  'home-free': { as: 'free' },
  'home-lapsed': { as: 'lapsed' },
  'home-update-offline': {
    as: 'premium',
    async act({ phone, t, backend }) {
      await backend.pool.query(`UPDATE app_versions SET latest = '1.1.0'`);
      await phone.relaunch();
      await phone.button(t.update.action).waitFor();
      await phone.picturesLoaded();
      await phone.setOnline(false);
    },
  },
  status: { as: 'premium', route: '/status/competent' },
  'status-empty': { as: 'empty-premium', route: '/status/mastered' },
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
  pose: { as: 'premium', route: '/pose/{gazelle}' },
  'pose-free': {
    as: 'free',
    route: '/pose/{mermaid}',
    act: ({ phone, t }) =>
      phone.find('link', t.safety.reminder).scrollIntoViewIfNeeded(),
  },
  'pose-lapsed': { as: 'lapsed', route: '/pose/{amazon}' },
  'pose-video-offline': {
    as: 'premium',
    route: '/pose/{amazon}',
    async act({ phone, t }) {
      await phone.setOnline(false);
      await phone.tap(t.pose.video);
    },
  },
  'pose-zoom': { as: 'premium', route: '/pose/{amazon}/photos' },
  'add-to-flow': { as: 'lapsed', route: '/pose/{gazelle}/add' },
  flows: { as: 'coach', route: '/flows' },
  'flows-empty': { as: 'empty-free', route: '/flows' },
  'flows-lapsed': { as: 'lapsed', route: '/flows' },
  'flows-shared': {
    as: 'premium',
    route: '/flows',
    act: ({ phone, t }) => phone.find('radio', t.flows.sharedWithMe).click(),
  },
  flow: { as: 'premium', route: '/flow/{flow}' },
  'flow-long': { as: 'empty-premium', route: '/flow/{long}' },
  'flow-delete': {
    as: 'coach',
    route: '/flow/{flow}',
    act: ({ phone, t }) => phone.tap(t.common.delete),
  },
  editor: { as: 'premium', route: '/flow/{flow}/edit' },
  'editor-long': {
    as: 'empty-premium',
    route: '/flow/{long}/edit',
    act: ({ phone, t }) => phone.tap(t.editor.addPoses),
  },
  'editor-errors': {
    as: 'empty-free',
    route: '/flow/new/edit',
    async act({ phone, t }) {
      await phone.field(t.music.label).fill('https://music.example.com/song');
      await phone.tap(t.common.save);
    },
  },
  'editor-cue': {
    as: 'premium',
    route: '/flow/{flow}/edit',
    act: ({ phone }) => phone.tap(/^1 /),
  },
  'editor-photos-denied': {
    as: 'empty-free',
    switches: { photoAccess: 'denied' },
    route: '/flow/new/edit',
    act: ({ phone, t }) => phone.tap(t.cover.add),
  },
  'add-poses': {
    as: 'free',
    route: '/add-poses?room=200',
    async act({ phone, t }) {
      const cards = phone.button(new RegExp(`, ${t.difficulty.beginner}`));
      await cards.nth(1).click();
      await cards.nth(0).click();
    },
  },
  share: { as: 'coach', route: '/flow/{flow}/share' },
  'shared-flow': { as: 'free', route: '/shared/{share}' },
  'shared-flow-gone': {
    as: 'free',
    route: '/shared/gone',
    act: ({ phone, t }) => phone.text(t.shared.gone).waitFor(),
  },
  inbox: { as: 'premium', route: '/inbox' },
  'inbox-empty': { as: 'empty-free', route: '/inbox' },
  paywall: { as: 'free', route: '/paywall?pose={amazon}' },
  'paywall-offers': {
    as: 'free',
    route: '/paywall?lock=flows',
    act: ({ phone, t }) => phone.button(t.legal.terms).scrollIntoViewIfNeeded(),
  },
  settings: { as: 'premium', route: '/settings' },
  'settings-push-denied': {
    as: 'lapsed',
    switches: { notifications: 'denied' },
    route: '/settings',
  },
  'delete-account': {
    as: 'premium',
    route: '/settings',
    act: ({ phone, t }) => phone.tap(t.settings.delete),
  },
  language: { as: 'premium', route: '/language' },
  subscription: { as: 'premium', route: '/subscription' },
  blocked: { as: 'premium', route: '/blocked' },
  safety: { as: 'premium', route: '/safety' },
};
