import type { CatalogChanges, Pose } from '@/rules/schemas/pose';
import type { TestUser } from '../../../test/api';

export async function refresh(
  user: TestUser,
  since = ''
): Promise<CatalogChanges> {
  return (await user.get<CatalogChanges>(`/poses?since=${since}`)).body;
}

/** The poses that reach a phone which was up to date before the change. */
export async function changedBy(
  user: TestUser,
  change: () => Promise<unknown>
): Promise<Pose[]> {
  const { cursor } = await refresh(user);
  await change();
  return (await refresh(user, cursor)).poses;
}
