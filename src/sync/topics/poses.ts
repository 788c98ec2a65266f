import * as z from 'zod';
import type { Pose } from '@/rules/schemas/pose';
import { format } from '@/storage/format';
import { cachedRow } from '../cachedRow';
import type { Topic } from '../topic';

const catalogSchema = z.object({
  /** By id. It holds withdrawn poses too, since flows may still name them. */
  poses: z.record(z.string(), cachedRow<Pose>()),
  cursor: z.string().optional(),
});

export const poses: Topic<z.output<typeof catalogSchema>> = {
  empty: { poses: {} },
  format: format(catalogSchema),
  async fetch(api, known) {
    const { poses, cursor } = await api.poses(known.cursor);
    const changed = Object.fromEntries(poses.map((pose) => [pose.id, pose]));
    return { poses: { ...known.poses, ...changed }, cursor };
  },
  actions: () => ({}),
};
