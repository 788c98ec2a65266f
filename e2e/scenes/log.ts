import type { Scene } from './scene';

type Stage = Parameters<NonNullable<Scene['act']>>[0];

const LOG = { as: 'premium', route: '/log' } as const;
const GAZELLE = { as: 'premium', route: '/pose/{gazelle}' } as const;

async function logAFlow({ phone, t }: Stage) {
  await phone.tap(t.log.logClass);
  await phone.tap(t.log.fromFlow);
  await phone.button(/·/).first().click();
  await phone.button(t.common.save).waitFor();
}

async function openLatestPhoto({ phone, t }: Stage) {
  await phone.tap(new RegExp(`^${t.log.photo.latest}`));
  await phone.find('heading', t.log.entry).waitFor();
}

export const scenes: Record<string, Scene> = {
  log: LOG,
  'log-empty': { ...LOG, as: 'empty-premium' },
  'log-picker': { ...LOG, act: ({ phone, t }) => phone.tap(t.log.logClass) },
  'log-flows': { ...LOG, route: '/log/flows' },
  'log-photo': {
    ...GAZELLE,
    async act({ phone, t }) {
      await phone.tap(t.log.logIt);
      await phone.tap(new RegExp(`^${t.log.photo.add}`));
    },
  },
  'log-class': { ...LOG, act: logAFlow },
  'log-line': {
    ...GAZELLE,
    async act({ phone, t }) {
      await phone.tap(t.log.logIt);
      await phone.tap(t.log.typeLine);
    },
  },
  'log-calendar': {
    ...GAZELLE,
    async act({ phone, t }) {
      await phone.tap(t.log.logIt);
      await phone.find('radio', t.log.otherDay).click();
    },
  },
  'log-entry': { ...GAZELLE, act: openLatestPhoto },
  'log-entry-lapsed': {
    as: 'lapsed',
    route: '/pose/{mermaid}',
    act: openLatestPhoto,
  },
  'log-pose': {
    ...GAZELLE,
    act: ({ phone, t }) =>
      phone
        .find('heading', t.log.history)
        .evaluate((heading) => heading.scrollIntoView({ block: 'center' })),
  },
};
