import type { Language } from '@/rules/languages';
import { NoAnswer, Refusal } from '@/rules/refusals';
import type { Entitlement } from '@/rules/schemas/account';
import type { PushList, ReplyList } from '@/rules/schemas/answers';
import type {
  AppVersion,
  DeviceToken,
  PhonePlatform,
} from '@/rules/schemas/device';
import type { FlowLink, LinkPreview } from '@/rules/schemas/link';
import type { LogMonths, MonthRange } from '@/rules/schemas/log';
import type { CatalogChanges } from '@/rules/schemas/pose';
import type {
  Block,
  FlowShares,
  Inbox,
  ReceivedShare,
  ShareVerdicts,
} from '@/rules/schemas/share';
import type {
  ProviderName,
  ProviderSignIn,
  SignedIn,
} from '@/rules/schemas/signIn';
import {
  authorization,
  createTransport,
  isTimeout,
  type Connection,
} from './transport';

/** For the whole catalog, the whole log or a photo on a weak signal, and for held-open requests. */
const SLOW_TIMEOUT_MS = 90_000;

interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

export interface Api {
  /** These five are for `sync/topics/`, where each topic names its own routes. */
  get: <Answer>(url: string) => Promise<Answer>;
  getList: <Answer>(url: string) => Promise<Answer>;
  post: <Answer = void>(url: string, data?: object) => Promise<Answer>;
  put: <Answer>(url: string, data: object) => Promise<Answer>;
  remove: (url: string) => Promise<void>;

  requestMagicLink: (email: string, language: Language) => Promise<void>;
  signInWithCode: (code: string, language: Language) => Promise<SignedIn>;
  signInWithProvider: (
    provider: ProviderName,
    proof: ProviderSignIn
  ) => Promise<SignedIn>;
  signOut: () => Promise<void>;
  version: (platform: PhonePlatform) => Promise<AppVersion>;
  /** Rejects unless the database accepts writes. */
  health: () => Promise<void>;

  /** With `move`, it takes the purchase from the account that has it. */
  reportReceipt: (receipt: string, move?: boolean) => Promise<Entitlement>;
  reportLanguage: (language: Language) => Promise<void>;
  deleteAccount: () => Promise<void>;
  exportData: () => Promise<object>;

  poses: (since: string | undefined) => Promise<CatalogChanges>;
  logMonths: (range: MonthRange) => Promise<LogMonths>;
  uploadPhoto: (form: FormData) => Promise<{ key: string }>;
  media: (key: string) => MediaSource;

  flowShares: (flowId: string) => Promise<FlowShares>;
  shareFlow: (
    flowId: string,
    emails: string[],
    message?: string
  ) => Promise<ShareVerdicts>;
  endShare: (id: string) => Promise<void>;
  inbox: () => Promise<Inbox>;
  reportShare: (id: string) => Promise<void>;
  flowReplies: (flowId: string) => Promise<ReplyList>;
  reportReply: (id: string) => Promise<void>;
  blocks: () => Promise<{ blocks: Block[] }>;
  unblock: (id: string) => Promise<void>;

  flowLink: (flowId: string) => Promise<FlowLink>;
  /** With a share to revoke, the link is a new one. */
  turnLinkOn: (flowId: string, revoke?: string) => Promise<FlowLink>;
  turnLinkOff: (flowId: string) => Promise<FlowLink>;
  previewLink: (token: string) => Promise<LinkPreview>;
  joinLink: (token: string) => Promise<ReceivedShare>;

  registerDevice: (device: DeviceToken) => Promise<void>;
  /** With `wait`, the server holds the request until there is a push, the inbox's cursor is another, or 25 s pass. */
  pushes: (
    wait: boolean,
    signal?: AbortSignal,
    inbox?: string
  ) => Promise<PushList>;
  acknowledgePush: (id: string) => Promise<void>;

  /** From now on every request rejects with Abandoned, also one that is under way. */
  close: () => void;
}

/** For a write that is safe to repeat. Only its answer may have been lost, and then it has not failed. */
function againIfUnanswered<T>(request: () => Promise<T>): Promise<T> {
  return request().catch((error: unknown) => {
    // After a timeout, the user has waited long enough.
    if (error instanceof NoAnswer && !isTimeout(error)) return request();
    throw error;
  });
}

function passOverNotFound(error: unknown): void {
  if (!(error instanceof Refusal && error.code === 'not_found')) throw error;
}

export function createApi(connection: Connection): Api {
  const { send, getList, close } = createTransport(connection);
  const get = <T>(url: string): Promise<T> => send<T>({ url });
  const post = <T>(url: string, data?: object): Promise<T> =>
    send<T>({ method: 'POST', url, data: data ?? {} });
  const put = <T>(url: string, data: object): Promise<T> =>
    send<T>({ method: 'PUT', url, data });
  const remove = (url: string): Promise<void> =>
    send({ method: 'DELETE', url });
  const timeout = SLOW_TIMEOUT_MS;
  const headers = authorization(connection.token);

  return {
    close,
    get,
    getList,
    post,
    put,
    remove,

    requestMagicLink: (email, language) =>
      post('/auth/magic-link', { email, language }),
    signInWithCode: (code, language) =>
      post('/auth/verify', { code, language }),
    signInWithProvider: (provider, proof) => post(`/auth/${provider}`, proof),
    signOut: () => post('/auth/sign-out'),
    version: (platform) => get(`/version?platform=${platform}`),
    health: () => get('/health'),

    reportReceipt: (receipt, move) =>
      againIfUnanswered(() => post('/entitlement', { receipt, move })),
    reportLanguage: (phone_language) => put('/me', { phone_language }),
    deleteAccount: () => remove('/account'),
    exportData: () => send({ url: '/account/export', timeout }),

    poses: (since) => send({ url: '/poses', params: { since }, timeout }),
    logMonths: (params) => send({ url: '/log/months', params, timeout }),
    uploadPhoto: (data) =>
      send({ method: 'POST', url: '/media', data, timeout }),
    media: (key) => ({
      uri: `${connection.apiUrl}/media/${encodeURIComponent(key)}`,
      headers,
    }),

    flowShares: (flowId) => get(`/flows/${flowId}/shares`),
    shareFlow: (flowId, recipient_emails, message) =>
      againIfUnanswered(() =>
        post(`/flows/${flowId}/shares/batch`, { recipient_emails, message })
      ),
    endShare: (id) => againIfUnanswered(() => remove(`/shares/${id}`)),
    inbox: () => getList('/inbox'),
    reportShare: (id) => againIfUnanswered(() => post(`/shares/${id}/report`)),
    flowReplies: (flowId) => get(`/flows/${flowId}/replies`),
    reportReply: (id) => againIfUnanswered(() => post(`/replies/${id}/report`)),
    blocks: () => get('/blocks'),
    unblock: (id) =>
      againIfUnanswered(() => remove(`/blocks/${id}`)).catch(passOverNotFound),

    flowLink: (flowId) => get(`/flows/${flowId}/link`),
    turnLinkOn: (flowId, revoke) =>
      againIfUnanswered(() => put(`/flows/${flowId}/link`, { revoke })),
    async turnLinkOff(flowId) {
      await againIfUnanswered(() => remove(`/flows/${flowId}/link`));
      return { url: null };
    },
    previewLink: (token) => get(`/links/${encodeURIComponent(token)}`),
    joinLink: (token) =>
      againIfUnanswered(() => post(`/links/${encodeURIComponent(token)}/join`)),

    registerDevice: (device) => post('/device-token', device),
    pushes: (wait, signal, inbox) =>
      send({ url: '/pushes', params: { wait, inbox }, signal, timeout }),
    acknowledgePush: (id) => remove(`/pushes/${id}`),
  };
}
