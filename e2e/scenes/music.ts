import type { Scene } from './scene';

export const scenes: Record<string, Scene> = {
  'music-sheet': {
    as: 'premium',
    route: '/flow/{flow}/edit',
    act: ({ phone, t }) => phone.tap(t.music.edit),
  },
  'music-replace': {
    as: 'premium',
    route: '/flow/{flow}/edit',
    async act({ phone, t }) {
      await phone.tap(t.music.edit);
      await phone.confirm(t.music.replace);
      await phone.field(t.music.label).fill('https://music.example.com/song');
    },
  },
  'music-removed': {
    as: 'premium',
    route: '/flow/{flow}/edit',
    async act({ phone, t }) {
      await phone.tap(t.music.edit);
      await phone.confirm(t.music.remove);
    },
  },
  'music-cut-off': {
    as: 'empty-free',
    route: '/flow/new/edit',
    async act({ phone, t }) {
      await phone.field(t.music.label).fill('https://youtu.be/a1B2c');
      await phone.field(t.music.label).blur();
    },
  },
};
