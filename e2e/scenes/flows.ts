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
};
