import * as z from 'zod';
import { catalogChangesSchema, type Pose } from '@/rules/schemas/pose';
import { format } from '@/storage/format';
import { cachedRow } from '../cachedRow';
import type { Topic } from '../topic';

const catalogSchema = z.object({
  /** By id. It holds withdrawn poses too, since flows may still name them. */
  poses: z.record(z.string(), cachedRow<Pose>()),
  cursor: z.string().optional(),
});

/** Version 2 has kinds, tags, contacts and links. With no cursor, the next fetch brings them. */
function addShapesAndLinks(catalog: { poses: Record<string, object> }): object {
  const defaults = {
    kind: 'pose',
    tags: [],
    contacts: [],
    learn_first: [],
    leads_to: [],
    description_withheld: false,
  };
  const upgraded = Object.entries(catalog.poses).map(([id, pose]) => [
    id,
    { ...pose, ...defaults },
  ]);
  return { poses: Object.fromEntries(upgraded) };
}

export const poses: Topic<z.output<typeof catalogSchema>> = {
  empty: { poses: {} },
  format: format(catalogSchema, [addShapesAndLinks]),
  async fetch(api, known) {
    const answer = await api.poses(known.cursor);
    const { poses, cursor } = catalogChangesSchema.parse(answer);
    const changed = Object.fromEntries(poses.map((pose) => [pose.id, pose]));
    return { poses: { ...known.poses, ...changed }, cursor };
  },
  actions: () => ({}),
};
