import { fireEvent, screen } from '@testing-library/react-native';
import type { FlowChange } from '@/rules/schemas/flow';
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

  /** As from the user's other phone. */
  function changeElsewhere(change: Partial<FlowChange>) {
    const updated_at = new Date().toISOString();
    return user.put(`/flows/${flow.id}`, { ...change, updated_at });
  }

  return { user, flow, save, changeElsewhere };
}

export async function editFlow(slugs: Slug[], services?: Partial<Services>) {
  const opened = await openFlow(slugs, services);
  await tap('Edit');
  return opened;
}

const HANDLE = 'Move or remove: ';

/** The names on the editor's rows, in order. */
export function stepsInEditor() {
  return screen
    .queryAllByLabelText(new RegExp(`^${HANDLE}`))
    .map(({ props }) => props.accessibilityLabel.slice(HANDLE.length));
}

/** One of the gestures of an editor's row, as a screen reader does it. */
export async function speakAction(name: string, actionName: string) {
  fireEvent(await find(HANDLE + name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
