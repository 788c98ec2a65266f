import { synced } from './phone';
import { doubleTap, see } from './user';

export async function saveToLog(user) {
  await doubleTap('Save');
  await see('Saved to your log');
  await synced();
  return world.entriesOf(user);
}
