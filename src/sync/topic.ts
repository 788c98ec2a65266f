import type { Api } from '@/api/client';
import type { FlowItem } from '@/rules/schemas/flowItem';
import type { Format } from '@/storage/format';
import type { Clock } from './clock';
import type { AllDrafts } from './drafts';

/** One thing the user did that the server has yet to accept. Kinds are unique across topics. */
export interface Edit {
  kind: string;
}

/** Each lane sends its edits in order, and none waits for another. Only the queue puts edits in the last. */
export const LANES = ['edits', 'photos', 'receipts', 'stuck'] as const;

export type LaneName = (typeof LANES)[number];

/** An edit in the user's words, for the Not saved list. */
export interface Description {
  poseId?: string;
  /** Left out where the pose's name will do. */
  title?: string;
  /** What it changed, a line each. */
  lines: string[];
  /** The steps of a flow that it wrote on. */
  steps?: FlowItem[];
}

export interface SendTools<Data, Own extends Edit = Edit> {
  api: Api;
  /** Waits for the request, and merges its answer into the topic's cache. */
  keep: <Answer>(
    request: Promise<Answer>,
    merge: (data: Data, answer: Answer) => Data
  ) => Promise<void>;
  /** Uploads a photo that only this phone has, and gives the server's key for it. */
  upload: (unsentKey: string) => Promise<string>;
  /** Lists words on a lost step under Not saved. Resolves once they are on disk. */
  keepLostWords: (words: Own) => Promise<void>;
  /** Takes them off the list again. */
  dropLostWords: (words: Own) => void;
  /** Queues an edit that follows from this one. Resolves once it is on disk. */
  add: (edit: Own) => Promise<void>;
  /** The data with all that the user has done since: the topic's waiting edits. */
  withWaiting: (data: Data) => Data;
}

/**
 * A deletion that shows at once, and is sent once it is confirmed or the app is launched again.
 * The server never hears of an undone one, so it keeps what this phone has not seen.
 */
export interface Undoable {
  undo: () => void;
  /** Does nothing after `undo`. */
  confirm: () => void;
}

export interface ActionTools<Data, Own extends Edit> {
  /** Shows the edits at once, and sends them when it can. */
  add: (...edits: Own[]) => void;
  addUndoable: (deletion: Own) => Undoable;
  /** Lists words on a lost step under Not saved. */
  keepLostWords: (words: Own) => void;
  /** Makes an unsent photo of a picture, if the phone has kept it, and gives its key. */
  copyPicture: (key: string) => string | undefined;
  shown: () => Data;
  clock: Clock;
  drafts: AllDrafts;
}

/** One kind of data that the phone keeps in step with the server. */
export interface Topic<Data, Own extends Edit = Edit, Actions = object> {
  /** Stands in until the data has loaded. */
  empty: Data;
  /**
   * For a record that may grow to megabytes. Each of its fields is stored by itself,
   * and the disk is read only once the first screen is up.
   */
  isLarge?: boolean;
  format: Format<Data>;
  fetch(api: Api, known: Data): Promise<Data>;
  /** Absent where the app only reads. */
  edits?: EditRules<Data, Own>;
  /** What a user can do with no connection. */
  actions(tools: ActionTools<Data, Own>): Actions;
}

export interface EditRules<Data, Own extends Edit> {
  formats: Record<Own['kind'], Format<Own>>;
  /** What the user sees while the edits wait. The data may hold some of them already. */
  show(data: Data, edits: Own[]): Data;
  /** Sending an edit twice must be harmless. It may resolve to an edit that takes its place. */
  send(edit: Own, tools: SendTools<Data>): Promise<Own | void>;
  /** The id of the pose, flow or other thing that the edit is about. Within a lane, a subject's edits never overtake each other. */
  subjectOf(edit: Own): string;
  describe(edit: Own): Description;
  /** The kind that deletes its subject, and with it the subject's other edits. */
  deletion?: Own['kind'];
  /** The one edit that stands for both, if `newer` rewrites all that `older` does. */
  supersede?(newer: Own, older: Own): Own | undefined;
  /** Whether `later` is pointless without `earlier`, and so is refused along with it. */
  buildsOn?(later: Own, earlier: Own): boolean;
  laneOf?(edit: Own): LaneName;
}
