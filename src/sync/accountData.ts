import type { Me } from '@/rules/schemas/account';
import type { Flow } from '@/rules/schemas/flow';
import type { Pose } from '@/rules/schemas/pose';
import type { ProgressByPose } from '@/rules/schemas/progress';
import type { ReceivedShare } from '@/rules/schemas/share';

/** All that the phone keeps of the server, one query to a field. */
export interface AccountData {
  me: Me;
  /** Holds unpublished poses too, since flows may still name them. */
  catalog: { poses: Record<string, Pose>; cursor?: string };
  progress: ProgressByPose;
  /** Newest first. */
  flows: Flow[];
  /** Newest first. */
  inbox: ReceivedShare[];
}

export type Topic = keyof AccountData;

export const TOPICS: readonly Topic[] = [
  'me',
  'catalog',
  'progress',
  'flows',
  'inbox',
];

/** Stands in for a topic that has not been loaded yet. */
export const NO_DATA: AccountData = {
  me: {
    profile: {
      id: '',
      email: '',
      display_name: '',
      language: 'system',
      theme: 'system',
      push_enabled: false,
      created_at: '',
      updated_at: '',
    },
    entitlement: { tier: 'free', premium: false, plan: null, expires_at: null },
  },
  catalog: { poses: {} },
  progress: {},
  flows: [],
  inbox: [],
};

/** The flows with this one in its place, or first if it is new. */
export function withFlow(flows: readonly Flow[], flow: Flow): Flow[] {
  return flows.some(({ id }) => id === flow.id)
    ? flows.map((other) => (other.id === flow.id ? flow : other))
    : [flow, ...flows];
}

export function without<Row extends { id: string }>(
  rows: readonly Row[],
  id: string
): Row[] {
  return rows.filter((row) => row.id !== id);
}

/** The share's own time stands in until the server tells when it was seen. */
export function withSeen(
  inbox: readonly ReceivedShare[],
  ids: readonly string[]
): ReceivedShare[] {
  return inbox.map((share) =>
    !share.seen_at && ids.includes(share.id)
      ? { ...share, seen_at: share.created_at }
      : share
  );
}
