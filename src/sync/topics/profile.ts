import * as z from 'zod';
import { i18n } from '@/i18n';
import {
  profileChangeSchema,
  type Entitlement,
  type Me,
  type Profile,
  type Settings,
} from '@/rules/schemas/account';
import { format } from '@/storage/format';
import { cachedRow } from '../cachedRow';
import { hasFieldsOf } from '../rows';
import type { Edit, EditRules, Topic } from '../topic';

const settingsEdit = z.object({
  kind: z.literal('profile'),
  change: profileChangeSchema,
});

/** A purchase that the store has confirmed, and the server has yet to hear of. */
const receiptEdit = z.object({
  kind: z.literal('receipt'),
  receipt: z.string(),
});

type ProfileEdit = z.output<typeof settingsEdit | typeof receiptEdit>;

interface ProfileActions {
  changeSettings: (fields: Partial<Settings>) => void;
  reportPurchase: (receipt: string) => void;
}

/** Version 2 has the switch for mail. */
function addMailSwitch(me: { profile: object }): object {
  return { ...me, profile: { mail_enabled: true, ...me.profile } };
}

const edits: EditRules<Me, ProfileEdit> = {
  formats: { profile: format(settingsEdit), receipt: format(receiptEdit) },
  // Premium starts when the server says so, never on the phone's word.
  show(me, waiting) {
    const profile = { ...me.profile };
    for (const edit of waiting)
      if (edit.kind === 'profile') Object.assign(profile, edit.change);
    return { ...me, profile };
  },
  send(edit, { api, keep }) {
    if (edit.kind === 'profile')
      return keep(api.put<Me>('/me', edit.change), (_, me) => me);
    return keep(api.reportReceipt(edit.receipt), (me, entitlement) => ({
      ...me,
      entitlement,
    }));
  },
  subjectOf: ({ kind }) => kind,
  describe(edit) {
    if (edit.kind === 'receipt')
      return { title: i18n.t('subscription.title'), lines: [] };
    const name = edit.change.display_name;
    const lines = name ? [name] : [];
    return { title: i18n.t('settings.title'), lines };
  },
  supersede(newer, older) {
    if (newer.kind === 'profile' && older.kind === 'profile')
      return hasFieldsOf(newer.change, older.change) ? newer : undefined;
    if (newer.kind === 'receipt' && older.kind === 'receipt')
      return newer.receipt === older.receipt ? newer : undefined;
    return undefined;
  },
  laneOf: ({ kind }) => (kind === 'receipt' ? 'receipts' : 'edits'),
};

export const profile: Topic<Me, ProfileEdit, ProfileActions> = {
  empty: {
    profile: {
      id: '',
      email: '',
      display_name: '',
      language: 'system',
      theme: 'system',
      push_enabled: false,
      mail_enabled: false,
      created_at: '',
      updated_at: '',
    },
    entitlement: { tier: 'free', premium: false, plan: null, expires_at: null },
  },
  format: format(
    z.object({
      profile: cachedRow<Profile>(),
      entitlement: cachedRow<Entitlement>(),
    }),
    [addMailSwitch]
  ),
  fetch: (api) => api.getList('/me'),
  edits,
  actions: ({ add, shown, clock }) => ({
    changeSettings(fields) {
      const updated_at = clock.stampAfter(shown().profile.updated_at);
      add({ kind: 'profile', change: { ...fields, updated_at } });
    },
    reportPurchase: (receipt) => add({ kind: 'receipt', receipt }),
  }),
};

export function changesName(edit: Edit): boolean {
  return settingsEdit.safeParse(edit).data?.change.display_name !== undefined;
}
