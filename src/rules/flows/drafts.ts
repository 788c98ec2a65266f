import type * as z from 'zod';
import { isRefusalCode, type RefusalCode } from '../refusals';
import { checkedContentSchema, type FlowContent } from '../schemas/flow';
import { checkedItemSchema, type FlowItem } from '../schemas/flowItem';
import { toSingleLine } from '../text';
import {
  applyDraft,
  BLANK_FLOW,
  changedFlowFields,
  draftOf,
  flowFieldSchema,
  pickFlowFields,
  type FlowDraft,
  type FlowField,
} from './edits';
import { byId, withoutSteps } from './merge';

const TYPED_STEP_FIELDS = ['label', 'seconds', 'cue'] as const;

/** What stops a draft from being saved, and where it is. */
export interface Problem {
  code: RefusalCode;
  field: FlowField;
  itemId?: string;
}

/** What the editor shows. `saved` is undefined for a flow that is new or deleted. */
export function editedContent(
  saved: FlowContent | undefined,
  draft: FlowDraft | undefined
): FlowContent {
  if (!saved || !draft) return draft ?? saved ?? BLANK_FLOW;
  const content = applyDraft(saved, draft);
  // A refused edit that is accepted after all may bring a step that the draft adds too.
  const added = byId(
    withoutSteps(draft.items, draft.base_items ?? draft.items)
  );
  const items = content.items.map((item) => added.get(item.id) ?? item);
  return { ...content, items };
}

/** The draft after one more change, or undefined once it changes nothing. */
export function redraft(
  saved: FlowContent | undefined,
  draft: FlowDraft | undefined,
  change: Partial<FlowContent>
): FlowDraft | undefined {
  const content = { ...editedContent(saved, draft), ...change };
  const next = draftOf(saved ?? BLANK_FLOW, content);
  if (next.changed.length === 0) return undefined;
  // A refused flow comes back on renewal, and the draft must still fit it then.
  if (draft && !saved) {
    const changed = [...draft.changed, ...changedFlowFields(draft, content)];
    return { ...draft, ...change, changed: [...new Set(changed)] };
  }
  const keepsSteps = draft && !change.items && next.changed.includes('items');
  if (keepsSteps)
    return { ...next, items: draft.items, base_items: draft.base_items };

  // A removed step stays in the base as it was last seen, so that later words on it
  // are noticed, and are there when Undo brings it back.
  const removed = byId(
    withoutSteps(draft?.base_items ?? [], draft?.items ?? [])
  );
  const base_items = next.base_items?.map(
    (item) => removed.get(item.id) ?? item
  );
  return { ...next, base_items };
}

/**
 * The content as it will be stored, or its first problem. Only changed fields are
 * checked, so that a value stored under older rules never blocks another edit.
 */
export function checkEdit(
  saved: FlowContent | undefined,
  content: FlowContent
): { content: FlowContent } | { problem: Problem } {
  const fields = saved
    ? changedFlowFields(saved, content)
    : flowFieldSchema.options;
  const changes = pickFlowFields(content, fields);

  for (const item of changes.items ?? []) {
    const code = stepProblem(item);
    if (code) return { problem: { code, field: 'items', itemId: item.id } };
  }

  const { data, error } = checkedContentSchema.partial().safeParse(changes);
  if (!error)
    return { content: { ...(saved ? content : BLANK_FLOW), ...data } };
  const field = flowFieldSchema.parse(error.issues[0]?.path[0]);
  return { problem: { code: codeOf(error), field } };
}

/** What is wrong with one field of a step, if anything. */
export function stepFieldProblem(
  item: FlowItem,
  field: (typeof TYPED_STEP_FIELDS)[number]
): RefusalCode | undefined {
  if (field === 'label' && !item.pose_id && !toSingleLine(item.label ?? ''))
    return 'label_required';
  const { error } = checkedItemSchema.shape[field].safeParse(item[field]);
  return error && codeOf(error);
}

export function stepProblem(item: FlowItem): RefusalCode | undefined {
  return TYPED_STEP_FIELDS.map((field) => stepFieldProblem(item, field)).find(
    Boolean
  );
}

function codeOf({ issues: [issue] }: z.ZodError): RefusalCode {
  return isRefusalCode(issue?.message) ? issue.message : 'invalid_request';
}
