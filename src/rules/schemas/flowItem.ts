import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, line, listUpTo, secondsUpTo, textOrNull } from './fields';

export const SIDES = ['left', 'right'] as const;

/** One step of a flow. Comparing, merging, storing and copying all follow this shape. */
export const flowItemSchema = z.object({
  id,
  /** Null in a text step, which has a label instead. */
  pose_id: id.nullable(),
  label: z.string().nullable(),
  side: z.enum(SIDES).nullable(),
  /** How long the step is held. */
  seconds: z.number().nullable(),
  cue: z.string().nullable(),
});

export type FlowItem = z.output<typeof flowItemSchema>;

export const ITEM_FIELDS = flowItemSchema.omit({ id: true }).keyof().options;

export const BLANK_ITEM: Omit<FlowItem, 'id'> = {
  pose_id: null,
  label: null,
  side: null,
  seconds: null,
  cue: null,
};

/** An item that is within the limits. A draft's may not be. */
export const checkedItemSchema = flowItemSchema.extend({
  label: textOrNull(line(LIMITS.stepLabel, 'label_too_long')),
  seconds: secondsUpTo(LIMITS.holdSeconds, 'invalid_hold').nullable(),
  cue: textOrNull(line(LIMITS.cue, 'cue_too_long')),
});

/** In a request, a field that an item leaves out stays as it is. */
export const sentItemSchema = checkedItemSchema
  .partial()
  .required({ id: true, pose_id: true });

export type SentItem = z.output<typeof sentItemSchema>;

export function itemList<Item extends { id: string }, Sent>(
  item: z.ZodType<Item, Sent>
): z.ZodType<Item[], Sent[]> {
  return listUpTo(LIMITS.flowItems, 'too_many_items', item).refine(
    (list) => new Set(list.map(({ id }) => id)).size === list.length
  );
}
