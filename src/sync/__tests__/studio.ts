import { afterAll, afterEach, beforeEach, onTestFinished, vi } from 'vitest';
import type { Tier } from '@/rules/schemas/account';
import type { FlowContent } from '@/rules/schemas/flow';
import type { Progress } from '@/rules/schemas/progress';
import { errorLog } from '@/services/reportError';
import { startTestApi, type TestUser } from '../../../server/test/api';
import { createFlow, itemsOf, shareFlow } from '../../../server/test/flows';
import { startPhone, type PhoneOptions } from './phone';
import { receipts } from './receipts';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const aMinutePasses = () => vi.setSystemTime(Date.now() + MINUTE_MS);

/** The real API for one test file, and phones that last for one test. */
export async function openStudio() {
  const api = await startTestApi({ services: { receipts } });
  afterAll(() => api.close());
  // Tests read the log itself.
  vi.spyOn(console, 'error').mockImplementation(() => {});
  beforeEach(() => errorLog.setState([], true));
  afterEach(() => void vi.useRealTimers());

  async function phoneOf(user: TestUser, options?: PhoneOptions) {
    const phone = await startPhone(api.url, user, options);
    onTestFinished(() => phone.close());
    return phone;
  }

  async function member(tier: Tier = 'premium', options?: PhoneOptions) {
    const user = await api.signIn(tier);
    return { user, phone: await phoneOf(user, options) };
  }

  /** One user's two phones, both offline with the same flow. The options are the first's. */
  async function twoPhones(
    flow?: Partial<FlowContent>,
    options?: PhoneOptions
  ) {
    const user = await api.signIn('premium');
    const { id: flowId } = await createFlow(user, flow);
    const [first, second] = await Promise.all([
      phoneOf(user, options),
      phoneOf(user),
    ]);
    first.goOffline();
    second.goOffline();
    return { user, first, second, flowId };
  }

  async function shareWith({ email }: TestUser, fields?: Partial<FlowContent>) {
    const coach = await api.signIn('premium', { name: 'Coach' });
    const items = itemsOf(api.poses.mermaid);
    const flow = await createFlow(coach, {
      title: 'Homework',
      items,
      ...fields,
    });
    return { coach, flow, share: await shareFlow(coach, flow.id, email) };
  }

  /** The account has one flow, and the phone has yet to hear that Premium ran out. */
  async function lapsedOffline() {
    const { user, phone } = await member();
    const flowId = phone.createFlow();
    await phone.settled();
    phone.goOffline();
    await api.setTier(user.id, 'lapsed');
    return { user, phone, flowId };
  }

  const pose = api.poses.mermaid.id;

  async function offlineWithNote(note: string) {
    const { user, phone } = await member();
    phone.goOffline();
    phone.actions.progress.change(pose, { note });
    await phone.settled();
    return { user, phone };
  }

  return {
    api,
    pose,
    phoneOf,
    member,
    twoPhones,
    shareWith,
    lapsedOffline,
    offlineWithNote,
  };
}

/** The server's rows, by pose. */
export async function progressOf(user: TestUser) {
  const { body } = await user.get<{ progress: Progress[] }>('/progress');
  return Object.fromEntries(body.progress.map((row) => [row.pose_id, row]));
}
