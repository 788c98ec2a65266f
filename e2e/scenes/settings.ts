import type { Scene } from './scene';

export const scenes: Record<string, Scene> = {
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
  safety: { as: 'premium', route: '/safety' },
};
