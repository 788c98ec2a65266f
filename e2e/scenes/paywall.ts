import type { Scene } from './scene';

export const scenes: Record<string, Scene> = {
  paywall: { as: 'free', route: '/paywall?pose={amazon}' },
  'paywall-offers': {
    as: 'free',
    route: '/paywall?lock=flows',
    act: ({ phone, t }) => phone.button(t.legal.terms).scrollIntoViewIfNeeded(),
  },
  'paywall-pending': {
    as: 'free',
    switches: { purchase: 'pending' },
    route: '/paywall',
    act: ({ phone, t }) => phone.tap(t.paywall.buy),
  },
  'paywall-move': {
    as: 'free',
    route: '/paywall',
    async act({ phone, t }) {
      await phone.page.route('**/entitlement', async (route) => {
        const response = await route.fetch({ postData: { receipt: 'none' } });
        const json = { code: 'purchase_of_other_account' };
        await route.fulfill({ response, status: 409, json });
      });
      await phone.tap(t.paywall.restore);
      await phone.button(t.paywall.move).waitFor();
    },
  },
  'subscription-unconfirmed': {
    as: 'free',
    route: '/subscription',
    async act({ phone, t }) {
      await phone.page.route('**/entitlement', (route) => route.abort());
      await phone.tap(t.upgrade.free.action);
      await phone.tap(t.paywall.buy);
      await phone.tap(t.common.close);
    },
  },
  subscription: { as: 'premium', route: '/subscription' },
};
