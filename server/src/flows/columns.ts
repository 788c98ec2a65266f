import { flowContentSchema } from '@/rules/schemas/flow';
import { ITEM_FIELDS } from '@/rules/schemas/flowItem';

/** The columns of `flows` that its owner writes. Each has a stamp beside it. */
export const FLOW_COLUMNS = flowContentSchema
  .omit({ items: true })
  .keyof().options;

export const ITEM_COLUMNS = ['id', 'position', ...ITEM_FIELDS];
