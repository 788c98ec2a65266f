import * as z from 'zod';
import { LIMITS } from '../limits';
import { isSameSong, NO_MUSIC } from '../music/song';
import { flowContentSchema, type FlowContent } from '../schemas/flow';
import { flowItemSchema } from '../schemas/flowItem';
import { countCharacters, firstCharacters } from '../text';
import { changesBetween, mergeItems } from './merge';

export const flowFieldSchema = flowContentSchema.keyof();

export type FlowField = keyof FlowContent;

/** It holds the whole flow, in case that is gone by the time the draft is opened. */
export const flowDraftSchema = flowContentSchema.extend({
  changed: z.array(flowFieldSchema),
  /** The list that the draft's items started from. Without it, they replace the flow's. */
  base_items: z.array(flowItemSchema).optional(),
});

export type FlowDraft = z.output<typeof flowDraftSchema>;

export const MUSIC_FIELDS = flowFieldSchema.options.filter(
  (field) => field in NO_MUSIC
);

export const BLANK_FLOW: FlowContent = {
  title: '',
  type: 'training',
  description: '',
  cover_key: null,
  ...NO_MUSIC,
  items: [],
};

/** Stamps what a copy starts with, so that a late one outranks none of its edits. */
export const BEFORE_ANY_EDIT = new Date(0).toISOString();

export function changedFlowFields(
  before: FlowContent,
  after: FlowContent
): FlowField[] {
  // A new song starts with no name, so having none overwrites none that another phone gave it.
  const start = isSameSong(before.music_url, after.music_url)
    ? before
    : { ...before, music_title: null, music_seconds: null };
  return flowFieldSchema.options.filter((field) =>
    field === 'items'
      ? changesBetween(start.items, after.items).length > 0
      : start[field] !== after[field]
  );
}

export function pickFlowFields(
  content: FlowContent,
  fields: readonly FlowField[]
): Partial<FlowContent> {
  return Object.fromEntries(fields.map((field) => [field, content[field]]));
}

/** What `content` changes in the flow, as a draft. */
export function draftOf(flow: FlowContent, content: FlowContent): FlowDraft {
  const changed = changedFlowFields(flow, content);
  return { ...content, changed, base_items: flow.items };
}

/** The draft's changes on the flow as it is now, so that other changes made since stay. */
export function applyDraft<Content extends FlowContent>(
  flow: Content,
  draft: FlowDraft
): Content {
  const changes = pickFlowFields(draft, draft.changed);
  if (changes.items && draft.base_items)
    changes.items = mergeItems(draft.base_items, draft.items, flow.items);
  if (isSameSong(flow.music_url, draft.music_url))
    return { ...flow, ...changes };
  // Of two songs, the one that stays keeps its own name and length.
  const song = draft.changed.includes('music_url') ? draft : flow;
  return { ...flow, ...changes, ...pickFlowFields(song, MUSIC_FIELDS) };
}

/** Marks a title as a copy's. A long one is shortened, so that the mark fits the limit. */
export function titleOfCopy(
  title: string,
  mark: (title: string) => string
): string {
  const room = LIMITS.flowTitle - countCharacters(mark(''));
  return mark(firstCharacters(title, room).trimEnd());
}
