import { LIMITS } from '../limits';
import type { RefusalCode } from '../refusals';
import type { Class } from '../schemas/class';
import type { SentShare, Verdict } from '../schemas/share';
import { judgeAddresses } from './addresses';
import { finishTyping, goodAddresses, NO_CHIPS, type Chips } from './chips';

export interface ShareForm extends Chips {
  classIds: string[];
  message: string;
  /** Why the last send left an address out, by address. */
  refused: Record<string, RefusalCode>;
}

export const BLANK_SHARE: ShareForm = {
  ...NO_CHIPS,
  classIds: [],
  message: '',
  refused: {},
};

interface Sender {
  email: string;
  classes: readonly Class[];
}

export interface Audience {
  /** The chosen classes' addresses and the field's good ones, each once. */
  recipients: string[];
  /** The classes' members whom this flow was revoked from. */
  leftOut: string[];
}

/** A class never undoes a revoke: that takes the address itself. Nor does it send to its own sender. */
export function audienceOf(
  form: ShareForm,
  sender: Sender,
  revoked: readonly string[]
): Audience {
  const members = sender.classes
    .filter(({ id }) => form.classIds.includes(id))
    .flatMap(({ emails }) => emails)
    .filter((email) => email !== sender.email);
  const recipients = goodAddresses([
    ...members.filter((email) => !revoked.includes(email)),
    ...finishTyping(form).chips,
  ]);
  const leftOut = revoked.filter(
    (email) => members.includes(email) && !recipients.includes(email)
  );
  return { recipients, leftOut };
}

/** Past the limit nobody is sent to, so that the owner chooses who is left out. */
export function whyNotSendable(
  recipients: readonly string[],
  shares: readonly SentShare[]
): RefusalCode | undefined {
  if (recipients.length === 0) return 'invalid_email';
  const all = new Set([
    ...recipients,
    ...shares.map((share) => share.recipient_email),
  ]);
  return all.size > LIMITS.recipientsPerFlow
    ? 'too_many_recipients'
    : undefined;
}

/** Whoever now has the flow leaves the form. The others stay as chips, and the message with them. */
export function afterSharing(
  form: ShareForm,
  sentTo: readonly string[],
  verdicts: readonly Verdict[]
): ShareForm {
  const refused: ShareForm['refused'] = {};
  for (const [index, address] of sentTo.entries()) {
    const verdict = verdicts[index];
    if (verdict && 'code' in verdict) refused[address] = verdict.code;
  }
  const unsent = judgeAddresses(form.chips)
    .filter(({ email }) => !email || !sentTo.includes(email))
    .map(({ text }) => text);
  const chips = [...Object.keys(refused), ...unsent];
  const message = chips.length > 0 ? form.message : '';
  return { ...BLANK_SHARE, chips, refused, message, typed: form.typed };
}
