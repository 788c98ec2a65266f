import type { Scene } from './scene';

export const scenes: Record<string, Scene> = {
  pose: { as: 'premium', route: '/pose/{gazelle}' },
  'pose-free': {
    as: 'free',
    route: '/pose/{mermaid}',
    act: ({ phone, t }) =>
      phone.find('link', t.safety.reminder).scrollIntoViewIfNeeded(),
  },
  'pose-move': { as: 'premium', route: '/pose/{pullover}' },
  'pose-mirrored': {
    as: 'premium',
    route: '/pose/{top-bar-sit}',
    act: ({ phone, t }) => phone.find('checkbox', t.pose.mirror).click(),
  },
  'pose-own-name': {
    as: 'premium',
    route: '/pose/{gazelle}',
    act: ({ phone, t }) => phone.tap(t.pose.ownName),
  },
  'pose-video': {
    as: 'premium',
    route: '/pose/{amazon}',
    async act({ phone, t }) {
      await phone.tap(t.pose.video);
      await phone.settle();
      await phone.tap(t.pose.pause);
    },
  },
  'pose-lapsed': { as: 'lapsed', route: '/pose/{amazon}' },
  'pose-video-offline': {
    as: 'premium',
    route: '/pose/{amazon}',
    async act({ phone, t }) {
      await phone.setOnline(false);
      await phone.tap(t.pose.video);
    },
  },
  'pose-zoom': { as: 'premium', route: '/pose/{amazon}/photos' },
};
