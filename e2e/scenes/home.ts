import type { Scene } from './scene';

export const scenes: Record<string, Scene> = {
  home: { as: 'premium' },
  'home-empty': { as: 'empty-premium' },
  'home-free': { as: 'free' },
  'home-lapsed': { as: 'lapsed' },
  'home-update-offline': {
    as: 'premium',
    async act({ phone, t, backend }) {
      await backend.pool.query(`UPDATE app_versions SET latest = '2.0.0'`);
      await phone.relaunch();
      await phone.button(t.update.action).waitFor();
      await phone.picturesLoaded();
      await phone.setOnline(false);
    },
  },
  status: { as: 'premium', route: '/status/competent' },
  'status-empty': { as: 'empty-premium', route: '/status/mastered' },
};
