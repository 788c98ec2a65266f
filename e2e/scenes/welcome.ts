import { expect } from '../support/test';
import type { Scene } from './scene';

export const scenes: Record<string, Scene> = {
  welcome: {},
  'welcome-code': {
    async act({ phone, t }) {
      await phone.field(t.welcome.email).fill('trainee@example.com');
      await phone.tap(t.welcome.sendLink);
      await phone.tap(t.welcome.signIn);
      await expect(phone.text(t.refusals.invalid_code)).toBeVisible();
    },
  },
  'welcome-confirm-address': {
    switches: { providerSignIn: 'needs a code' },
    async act({ phone, t }) {
      await phone.tap(t.welcome.google);
      await phone.text(t.welcome.confirmOnce).waitFor();
    },
  },
  'link-expired': {
    route: '/sign-in?code=AAAABBBBCCCC',
    act: ({ phone, t }) => phone.text(t.signIn.failed).waitFor(),
  },
  'switch-account': {
    as: 'premium',
    route: '/pose/{gazelle}',
    async act({ phone, t }) {
      await phone.setOnline(false);
      await phone.page.getByRole('radio', { checked: false }).last().click();
      await phone.relaunch('/sign-in?code=AAAABBBBCCCC');
      await phone.text(t.settings.unsentBody).waitFor();
    },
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
};
