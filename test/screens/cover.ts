import { describe, expect, test } from '@jest/globals';
import { editFlow, openFlow } from './support/flow';
import { openAs, quit, setSystem, synced } from './support/phone';
import { phoneWith, photoOf, seePicture, staysOpen } from './support/photos';
import { find, see, tap, type, until, visit } from './support/user';

async function changeCover() {
  await tap('Change cover');
  await tap('Choose another photo');
}

describe('a cover', () => {
  test('picked offline shows at once, and is uploaded later', async () => {
    const photo = await photoOf();
    const { user, flow } = await editFlow(
      [],
      phoneWith(async () => photo)
    );
    await setSystem({ online: false });
    await changeCover();
    await tap('Save');
    await find('Edit');
    await seePicture(photo.uri);

    await setSystem({ online: true });
    await synced();

    const [{ cover_key }] = await world.flowsOf(user);
    expect([flow.cover_key, null]).not.toContain(cover_key);
  });

  test('that the server refuses leaves the old one, and the rest is saved', async () => {
    const photo = await photoOf(Buffer.from('No picture'));
    const { user, flow } = await editFlow(
      [],
      phoneWith(async () => photo)
    );
    await type('Title', 'Week 4');
    await changeCover();
    await tap('Save');

    await see('That file is not a photo Lyrid can read.');
    await until(async () =>
      expect(await world.flowsOf(user)).toMatchObject([
        { title: 'Week 4', cover_key: flow.cover_key },
      ])
    );
  });

  test('picked while the system killed the app returns to its own flow, not to another draft', async () => {
    const photo = await photoOf();
    const { user, flow, save } = await openFlow([], phoneWith(staysOpen));
    await visit('/flow/new/edit');
    await type('Title', 'Another draft');
    await tap('Close');
    await tap('Keep draft');
    await tap('Edit');
    await changeCover();
    await quit();

    await openAs(user, undefined, phoneWith(staysOpen, photo));
    await tap('Open');
    await seePicture(photo.uri);

    const { id, cover_key } = await save();
    expect(id).toBe(flow.id);
    expect([flow.cover_key, null]).not.toContain(cover_key);
  });
});
