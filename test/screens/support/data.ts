import type { NewFlow } from '@/rules/schemas/flow';
import type { Progress } from '@/rules/schemas/progress';
import type { TestUser } from '../../../server/test/api';

export const { api } = world;
export const { poses } = api;

export type Slug = keyof typeof poses;

export const poseRoute = (slug: Slug) => `/pose/${poses[slug].id}`;

export function addFlow(
  owner: TestUser,
  slugs: Slug[],
  fields?: Partial<NewFlow>
) {
  const items = world.itemsOf(...slugs.map((slug) => poses[slug]));
  return world.createFlow(owner, { title: 'Week 3', items, ...fields });
}

/** A coach shares a new flow with the student. */
export async function receiveShare(student: TestUser, title = 'Week 3') {
  const coach = await api.signIn('premium', { name: 'Coach' });
  const flow = await addFlow(coach, ['delilah', 'gazelle'], { title });
  return world.shareFlow(coach, flow.id, student.email);
}

/** As from the user's other phone. */
export function setProgress(
  user: TestUser,
  slug: Slug,
  fields: Partial<Progress>
) {
  return user.put('/progress', {
    pose_id: poses[slug].id,
    updated_at: new Date().toISOString(),
    ...fields,
  });
}

export async function progressOf(user: TestUser, slug: Slug) {
  const { body } = await user.get<{ progress: Progress[] }>('/progress');
  return body.progress.find(({ pose_id }) => pose_id === poses[slug].id);
}
