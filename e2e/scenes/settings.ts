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
  'not-saved': {
    as: 'empty-premium',
    route: '/pose/{gazelle}',
    async act({ phone, t }) {
      await phone.page.route('**/progress', (route) =>
        route.request().method() === 'PUT'
          ? route.continue({ postData: { pose_id: 'unknown' } })
          : route.continue()
      );
      await phone.find('radio', t.status.competent).click();
      await phone.field(t.pose.note).fill('Press the long leg down');
      await phone.tap(t.common.back);
      await phone.tap(t.notSaved.count_one.replace(/{{.*}}/, '1'));
    },
  },
  language: { as: 'premium', route: '/language' },
  safety: { as: 'premium', route: '/safety' },
};
