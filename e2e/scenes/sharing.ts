import { testEmail } from '../../dev/testLogins';
import type { Scene } from './scene';

const SHEET = { as: 'coach', route: '/flow/{flow}/share' } as const;
const SHARED = { as: 'free', route: '/shared/{share}' } as const;
const TOKEN = '0123456789abcdef'.repeat(2);

const LINK_NEWEST_SHARED_FLOW = `
  INSERT INTO flow_links SELECT flow_id, '${TOKEN}' FROM flow_shares
  ORDER BY created_at DESC LIMIT 1 ON CONFLICT DO NOTHING`;

export const scenes: Record<string, Scene> = {
  share: {
    ...SHEET,
    async act({ phone, t }) {
      await phone.find('checkbox', /^Monday/).click();
      await phone
        .field(t.share.addresses)
        .fill('Name,Email\nAda,ada@gmial.com\nDan,dan@school');
    },
  },
  'share-revoke': {
    ...SHEET,
    act: ({ phone, t }) =>
      phone.tap(t.share.revokeFor.replace('{{address}}', testEmail('free'))),
  },
  'share-lapsed': { ...SHEET, as: 'lapsed' },
  'share-link-off': {
    as: 'premium',
    route: SHEET.route,
    async act({ phone, t }) {
      await phone.find('radio', t.share.linkAndPrint).click();
      await phone.text(t.link.offTitle).waitFor();
    },
  },
  'share-link': {
    ...SHEET,
    async act({ phone, t }) {
      await phone.find('radio', t.share.linkAndPrint).click();
      await phone.tap(t.link.turnOn);
      await phone.button(t.link.send).waitFor();
    },
  },
  join: {
    as: 'empty-free',
    async act({ phone, t, backend }) {
      await backend.pool.query(LINK_NEWEST_SHARED_FLOW);
      await phone.relaunch(`/f/${TOKEN}`);
      await phone.button(t.link.join).waitFor();
    },
  },
  classes: { as: 'coach', route: '/classes' },
  'class-sheet': {
    as: 'coach',
    route: '/classes',
    act: ({ phone }) => phone.tap(/Monday/),
  },
  'shared-flow': SHARED,
  'reply-sheet': {
    ...SHARED,
    act: ({ phone, t }) => phone.tap(t.replies.reply),
  },
  print: {
    ...SHARED,
    async act({ phone, t }) {
      await phone.tap(t.common.more);
      await phone.tap(t.print.title);
      await phone.button(t.print.savePdf).waitFor();
    },
  },
  'shared-flow-gone': {
    as: 'free',
    route: '/shared/gone',
    act: ({ phone, t }) => phone.text(t.shared.gone).waitFor(),
  },
  'flow-answered': { as: 'coach', route: '/flow/{flow}' },
  replies: { as: 'coach', route: '/flow/{flow}/replies' },
  inbox: { as: 'premium', route: '/inbox' },
  'inbox-replies': { as: 'coach', route: '/inbox' },
  'inbox-empty': { as: 'empty-free', route: '/inbox' },
  blocked: { as: 'premium', route: '/blocked' },
};
