import { LIMITS } from '../limits';
import { flowContentSchema, type FlowContent } from '../schemas/flow';
import { countCharacters, firstCharacters } from '../text';

export type FlowField = keyof FlowContent;

/** The whole flow, in case it is gone by the time the draft is opened. */
export interface FlowDraft extends FlowContent {
  changed: FlowField[];
}

const FLOW_FIELDS = flowContentSchema.keyof().options;

export function changedFlowFields(
  before: FlowContent,
  after: FlowContent
): FlowField[] {
  return FLOW_FIELDS.filter(
    (field) => comparable(before[field]) !== comparable(after[field])
  );
}

export function pickFlowFields(
  content: FlowContent,
  fields: readonly FlowField[]
): Partial<FlowContent> {
  return Object.fromEntries(fields.map((field) => [field, content[field]]));
}

/** The draft's changes on the flow as it is now, so that other changes made since stay. */
export function applyDraft(
  flow: FlowContent | undefined,
  draft: FlowDraft
): FlowContent {
  return flow ? { ...flow, ...pickFlowFields(draft, draft.changed) } : draft;
}

/** Marks a title as a copy's. A long one is shortened, so that the mark fits the limit. */
export function titleOfCopy(
  title: string,
  mark: (title: string) => string
): string {
  const room = LIMITS.flowTitle - countCharacters(mark(''));
  return mark(firstCharacters(title, room).trimEnd());
}

/** The listed keys make items compare alike, whatever else the server adds to them. */
function comparable(value: FlowContent[FlowField]): string {
  return JSON.stringify(value, ['id', 'pose_id', 'cue']);
}
