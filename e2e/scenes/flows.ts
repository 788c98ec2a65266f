import type { Scene } from './scene';

export const scenes: Record<string, Scene> = {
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
  'flow-untimed': {
    as: 'premium',
    route: '/flows',
    act: ({ phone }) => phone.tap(/^Grip and core/),
  },
  'flow-more': {
    as: 'coach',
    route: '/flow/{flow}',
    act: ({ phone, t }) => phone.tap(t.common.more),
  },
  'flow-delete': {
    as: 'coach',
    route: '/flow/{flow}',
    async act({ phone, t }) {
      await phone.tap(t.common.more);
      await phone.tap(t.common.delete);
      await phone.text(t.flows.deleteTitle).waitFor();
    },
  },
  editor: { as: 'premium', route: '/flow/{flow}/edit' },
  'editor-long': {
    as: 'empty-premium',
    route: '/flow/{long}/edit',
  },
  'editor-errors': {
    as: 'empty-free',
    route: '/flow/new/edit',
    async act({ phone, t }) {
      await phone.field(t.music.label).fill('https://music.example.com/song');
      await phone.tap(t.common.save);
    },
  },
  'editor-step': {
    as: 'premium',
    route: '/flow/{flow}/edit',
    act: ({ phone }) => phone.tap(/^2 /),
  },
  'editor-text-step': {
    as: 'free',
    route: '/flow/{flow}/edit',
    act: ({ phone, t }) => phone.tap(t.steps.textStep),
  },
  'editor-over': {
    as: 'premium',
    route: '/flow/{flow}/edit',
    async act({ phone, t }) {
      await phone.tap(/^1 /);
      await phone.field(t.editor.hold).fill('1:10');
      await phone.confirm(t.common.close);
      await phone.page.reload();
      await phone.tap(/^2 /);
      await phone.confirm(t.common.remove);
    },
  },
  'editor-leave': {
    as: 'free',
    route: '/flow/{flow}/edit',
    async act({ phone, t }) {
      await phone.find('radio', t.flowType.routine).click();
      await phone.tap(t.common.close);
    },
  },
  'flows-draft': {
    as: 'free',
    route: '/flows',
    async act({ phone, t }) {
      await phone.tap(/^My first sequence/);
      await phone.tap(t.flows.edit);
      await phone.find('radio', t.flowType.routine).click();
      await phone.tap(t.common.close);
      await phone.confirm(t.editor.keepDraft);
      await phone.tap(t.common.back);
    },
  },
  'editor-photos-denied': {
    as: 'empty-free',
    switches: { photoAccess: 'denied' },
    route: '/flow/new/edit',
    act: ({ phone, t }) => phone.tap(t.cover.add),
  },
  'add-poses': {
    as: 'free',
    route: '/flow/{flow}/poses',
    async act({ phone, t }) {
      const cards = phone.button(new RegExp(`, ${t.difficulty.beginner}`));
      await cards.nth(1).click();
      await cards.nth(0).click();
    },
  },
};
