import { expect, test } from 'vitest';
import { sweep } from '../../../server/src/database/sweep';
import { blankPicture, flowsOf, uploadCover } from '../../../server/test/flows';
import { uriOfJpeg } from './memoryPhotos';
import { hang } from './network';
import { flowContent, type Phone } from './phone';
import { openStudio } from './studio';

const { api, member } = await openStudio();
const JPEG = await blankPicture(160, 90).jpeg().toBuffer();

function pickPhoto(phone: Phone, bytes = JPEG) {
  return phone.photos.add(uriOfJpeg(bytes));
}

async function coverPickedOffline() {
  const { user, phone } = await member();
  phone.goOffline();
  const cover_key = await pickPhoto(phone);
  return { user, phone, cover_key, flowId: phone.createFlow({ cover_key }) };
}

test('a cover picked offline shows at once', async () => {
  const { phone, cover_key } = await coverPickedOffline();
  expect(phone.shown.flows).toMatchObject([{ cover_key }]);
});

test('a cover picked offline is uploaded after a restart', async () => {
  const { user, phone } = await coverPickedOffline();
  await phone.restart();
  await phone.sync();
  const [flow] = await flowsOf(user);
  expect((await user.get(`/media/${flow.cover_key}`)).status).toBe(200);
});

test('an uploaded photo leaves the phone at the next launch', async () => {
  const { phone } = await coverPickedOffline();
  await phone.sync();
  await phone.restart();
  expect(phone.photos.files.size).toBe(0);
});

test("a draft's photo outlasts a restart", async () => {
  const { phone } = await member();
  const cover_key = await pickPhoto(phone);
  await phone.account.drafts.flows.keep('new', {
    ...flowContent({ cover_key }),
    changed: ['cover_key'],
  });
  await phone.restart();
  expect([...phone.photos.files.keys()]).toEqual([cover_key]);
});

test('a stalled upload holds up no other edit', async () => {
  const { user, phone } = await member();
  phone.network.next('POST /media', hang);
  const id = phone.createFlow({ cover_key: await pickPhoto(phone) });
  phone.changeFlow(id, { title: 'Showcase' });
  await phone.account.send();
  expect(await flowsOf(user)).toMatchObject([{ title: 'Showcase' }]);
});

test('a cover that is removed during its upload stays removed', async () => {
  const { user, phone } = await member();
  const uploading = phone.network.holdReply('POST /media');
  const id = phone.createFlow({ cover_key: await pickPhoto(phone) });
  const release = await uploading;
  phone.changeFlow(id, { cover_key: null });
  release();
  await phone.settled();
  expect(await flowsOf(user)).toMatchObject([{ cover_key: null }]);
});

test('a refused photo leaves the old cover, and the rest of the edit is saved', async () => {
  const { user, phone } = await member();
  const cover_key = await uploadCover(user);
  const id = phone.createFlow({ cover_key });
  await phone.settled();

  const photo = await pickPhoto(phone, Buffer.from('No picture'));
  phone.changeFlow(id, { title: 'Showcase', cover_key: photo });
  await phone.settled();
  expect(phone.shown.flows).toMatchObject([{ title: 'Showcase', cover_key }]);
  expect(phone.notSaved).toMatchObject([{ reason: 'invalid_image' }]);
});

test('a cover that needed Premium arrives with a renewal months later', async () => {
  const { user, phone } = await member();
  phone.createFlow();
  await phone.settled();
  await api.setTier(user.id, 'lapsed');
  phone.createFlow({ cover_key: await pickPhoto(phone) });
  await phone.settled();
  await phone.restart();
  await api.pool.query(
    "UPDATE media SET used_at = now() - interval '3 months' WHERE owner_id = $1",
    [user.id]
  );
  await sweep(api.pool);

  await api.setTier(user.id, 'premium');
  await phone.sync();
  const [flow] = await flowsOf(user);
  expect((await user.get(`/media/${flow.cover_key}`)).status).toBe(200);
});
