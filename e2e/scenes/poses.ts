import type { Scene } from './scene';

export const scenes: Record<string, Scene> = {
  pose: { as: 'premium', route: '/pose/{gazelle}' },
  'pose-free': {
    as: 'free',
    route: '/pose/{mermaid}',
    act: ({ phone, t }) =>
      phone.find('link', t.safety.reminder).scrollIntoViewIfNeeded(),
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
