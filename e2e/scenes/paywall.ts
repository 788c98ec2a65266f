import type { Scene } from './scene';

export const scenes: Record<string, Scene> = {
  paywall: { as: 'free', route: '/paywall?pose={amazon}' },
  'paywall-offers': {
    as: 'free',
    route: '/paywall?lock=flows',
    act: ({ phone, t }) => phone.button(t.legal.terms).scrollIntoViewIfNeeded(),
  },
  subscription: { as: 'premium', route: '/subscription' },
};
