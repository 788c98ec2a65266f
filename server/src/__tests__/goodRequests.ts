import { randomUUID } from 'node:crypto';
import { blankPicture, itemsOf, minutesFromNow } from '../../test/flows';
import { newAddress } from '../../test/users';

const photo = await blankPicture(160, 90).jpeg().toBuffer();
const updated_at = minutesFromNow(0);

const fullItems = (pose) =>
  itemsOf({ id: pose }).map((item) => ({
    ...item,
    label: 'Finale',
    side: 'left',
    seconds: 8,
    cue: 'Hold',
  }));

const song = {
  music_url: 'youtu.be/abcdefghijk',
  music_title: 'Clair de lune',
  music_seconds: 210,
};

const flowFields = ({ cover, pose }) => ({
  title: 'Showcase',
  type: 'routine',
  description: 'Slowly',
  cover_key: cover,
  ...song,
  items: fullItems(pose),
  updated_at,
});

const page = () => ({
  open: true,
  query: { code: '7K2M9XQ4B8TD', lang: 'el' },
});

const unsubscribing = ({ unsubscribe }) => ({
  open: true,
  param: unsubscribe,
  ignoresBody: true,
});

const providerSignIn = () => ({
  open: true,
  body: {
    identity_token: 'genuine',
    nonce: randomUUID(),
    name: 'Coach',
    authorization_code: 'abc',
    language: 'el',
  },
});

/**
 * For each route, a request with every field that it takes, given the caller's
 * ids. An `open` route needs no token. Routes that delete come last.
 */
export const GOOD_REQUESTS = {
  'GET /health': page,
  'GET /sign-in': page,
  'GET /terms': page,
  'GET /privacy': page,
  'GET /delete-account': page,
  'GET /open': page,
  'GET /.well-known/apple-app-site-association': page,
  'GET /.well-known/assetlinks.json': page,
  'GET /fonts/:name': () => ({ open: true, param: 'display.ttf' }),
  'GET /f/:token': ({ link }) => ({ open: true, param: link }),
  'GET /f/:token/:key': ({ link, cover }) => ({
    open: true,
    param: link,
    secondParam: cover,
  }),
  'GET /unsubscribe/:token': unsubscribing,
  'POST /unsubscribe/:token': unsubscribing,
  'GET /version': () => ({ open: true, query: { platform: 'ios' } }),
  'POST /auth/magic-link': () => ({
    open: true,
    body: { email: newAddress(), language: 'el' },
  }),
  'POST /auth/verify': ({ code }) => ({
    open: true,
    body: { code, language: 'el' },
  }),
  'POST /auth/apple': providerSignIn,
  'POST /auth/google': providerSignIn,
  'GET /me': () => ({}),
  'PUT /me': () => ({
    body: {
      display_name: 'Coach',
      language: 'el',
      theme: 'dark',
      push_enabled: true,
      mail_enabled: true,
      phone_language: 'de',
      updated_at,
    },
  }),
  'POST /entitlement': () => ({ body: { receipt: 'genuine', move: true } }),
  'POST /app-store/notifications': () => ({
    open: true,
    body: { signedPayload: 'genuine' },
  }),
  'GET /poses': () => ({ query: { since: '10' } }),
  'GET /progress': () => ({}),
  'PUT /progress': ({ pose }) => ({
    body: {
      pose_id: pose,
      status: 'learning',
      is_favorite: true,
      note: 'Hips up',
      own_name: 'Fish',
      weak_side: 'left',
      updated_at,
    },
  }),
  'GET /log': () => ({}),
  'GET /log/digests': () => ({}),
  'GET /log/months': () => ({ query: { from: '2026-03', to: '2026-04' } }),
  'PUT /log/:id': ({ entry, pose, snapshot }) => ({
    param: entry,
    body: {
      day: '2026-03-09',
      pose_id: pose,
      label: 'Roll',
      side: 'left',
      note: 'Hips up',
      photo_key: snapshot,
      created_at: updated_at,
      updated_at,
    },
  }),
  'GET /account/export': () => ({}),
  'GET /flows': () => ({}),
  'GET /flows/:id': ({ flow }) => ({ param: flow }),
  'POST /flows': (ids) => ({ body: { id: randomUUID(), ...flowFields(ids) } }),
  'PUT /flows/:id': (ids) => ({
    param: ids.flow,
    body: { ...flowFields(ids), song },
  }),
  'PUT /flows/:id/items': (ids) => ({
    param: ids.flow,
    body: {
      items: fullItems(ids.pose),
      base_items: fullItems(ids.pose),
      updated_at,
    },
  }),
  'GET /flows/:id/shares': ({ flow }) => ({ param: flow }),
  'POST /flows/:id/shares': ({ flow }) => ({
    param: flow,
    body: { recipient_email: newAddress(), message: 'Both sides' },
  }),
  'POST /flows/:id/shares/batch': ({ flow }) => ({
    param: flow,
    body: { recipient_emails: [newAddress()], message: 'Both sides' },
  }),
  'GET /flows/:id/link': ({ flow }) => ({ param: flow }),
  'GET /links/:token': ({ joinable }) => ({ param: joinable }),
  'POST /links/:token/join': ({ joinable }) => ({ param: joinable }),
  'GET /flows/:id/replies': ({ flow }) => ({ param: flow }),
  'POST /shares/:id/replies': ({ received }) => ({
    param: received,
    body: { id: randomUUID(), text: 'Lovely', item_id: randomUUID() },
  }),
  'POST /shares/:id/opened': ({ received }) => ({
    param: received,
    body: { revision: 1 },
  }),
  'GET /classes': () => ({}),
  'PUT /classes/:id': (ids) => ({
    param: ids.class,
    body: {
      name: 'Monday',
      emails: [newAddress()],
      base_emails: [newAddress()],
      updated_at,
    },
  }),
  'GET /inbox': () => ({}),
  'POST /inbox/seen': ({ received, reply }) => ({
    body: { ids: [received], reply_ids: [reply] },
  }),
  'POST /shares/:id/copy': (ids) => ({
    param: ids.received,
    body: { id: randomUUID(), ...flowFields(ids), copy_proof: 'c0ffee' },
  }),
  'GET /blocks': () => ({}),
  'GET /pushes': () => ({ query: { wait: 'false', inbox: 'c0ffee' } }),
  'POST /device-token': () => ({
    body: { token: randomUUID(), platform: 'ios' },
  }),
  'POST /media': () => ({ file: photo }),
  'GET /media/:key': ({ cover }) => ({ param: cover }),
  'POST /shares/:id/report': ({ received }) => ({ param: received }),
  'POST /replies/:id/report': ({ reply }) => ({ param: reply }),
  'DELETE /classes/:id': (ids) => ({ param: ids.class }),
  'PUT /flows/:id/link': ({ flow, sent }) => ({
    param: flow,
    body: { revoke: sent },
  }),
  'DELETE /flows/:id/link': ({ flow }) => ({ param: flow }),
  'DELETE /log/:id': ({ entry }) => ({ param: entry, query: { updated_at } }),
  'DELETE /pushes/:id': ({ push }) => ({ param: push }),
  'DELETE /blocks/:id': ({ block }) => ({ param: block }),
  'DELETE /shares/:id': ({ sent }) => ({ param: sent }),
  'DELETE /flows/:id': ({ flow }) => ({ param: flow }),
  'POST /auth/sign-out': () => ({}),
  'DELETE /account': () => ({}),
};
