import type { Services } from '@/services/types';
import { addFlow, api, type Slug } from './data';
import { openAs, synced } from './phone';
import { find, tap } from './user';

export async function openFlow(slugs: Slug[], services?: Partial<Services>) {
  const user = await api.signIn('premium');
  const flow = await addFlow(user, slugs, {
    cover_key: await world.uploadCover(user),
  });
  await openAs(user, `/flow/${flow.id}`, services);

  async function save() {
    await tap('Save');
    await find('Edit');
    await synced();
    return (await world.flowsOf(user))[0];
  }
  return { user, flow, save };
}

export async function editFlow(slugs: Slug[], services?: Partial<Services>) {
  const opened = await openFlow(slugs, services);
  await tap('Edit');
  return opened;
}
