import type { Phone } from '../support/phone';
import type { Scene } from './scene';

/** Spoils each edit on its way, so that the API refuses it. */
function refuseEdits({ page }: Phone, url: string) {
  return page.route(url, (route) =>
    route.request().postData()
      ? route.continue({ postData: { pose_id: 'unknown' } })
      : route.continue()
  );
}

export const scenes: Record<string, Scene> = {
  settings: { as: 'premium', route: '/settings' },
  'settings-end': {
    as: 'premium',
    route: '/settings',
    act: ({ phone, t }) =>
      phone.button(t.settings.signOut).scrollIntoViewIfNeeded(),
  },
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
      await refuseEdits(phone, '**/progress');
      await phone.find('radio', t.status.competent).click();
      await phone.field(t.pose.note).fill('Press the long leg down');
      await phone.tap(t.common.back);
      await phone.tap(t.notSaved.count_one.replace(/{{.*}}/, '1'));
    },
  },
  'not-saved-flow': {
    as: 'free',
    route: '/flow/{flow}/edit',
    async act({ phone, t }) {
      await refuseEdits(phone, '**/flows/**');
      await phone.tap(/^2 /);
      await phone.field(t.editor.cue).fill('Start the spin first');
      await phone.confirm(t.common.close);
      await phone.tap(t.common.save);
      await phone.tap(t.common.back);
      await phone.tap(t.notSaved.count_one.replace(/{{.*}}/, '1'));
    },
  },
  language: { as: 'premium', route: '/language' },
  safety: { as: 'premium', route: '/safety' },
};
