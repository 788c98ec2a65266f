import type { Scene } from './scene';

export const scenes: Record<string, Scene> = {
  share: { as: 'coach', route: '/flow/{flow}/share' },
  'shared-flow': { as: 'free', route: '/shared/{share}' },
  'shared-flow-gone': {
    as: 'free',
    route: '/shared/gone',
    act: ({ phone, t }) => phone.text(t.shared.gone).waitFor(),
  },
  inbox: { as: 'premium', route: '/inbox' },
  'inbox-empty': { as: 'empty-free', route: '/inbox' },
  blocked: { as: 'premium', route: '/blocked' },
};
