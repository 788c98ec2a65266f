import { randomUUID } from 'node:crypto';
import { createFlow, shareFlow, uploadCover } from '../../test/flows';
import { createEntry } from '../../test/log';
import { atOnce } from '../../test/races';
import { createClass, sendReply, turnLinkOn } from '../../test/sharing';

/** A user on the plan who has one of everything, made while they had Premium. */
export async function memberOn(api, tier) {
  const [user, coach, pest] = await atOnce(3, () => api.signIn('premium'));
  const receiveFrom = async (sender) =>
    (await shareFlow(sender, (await createFlow(sender)).id, user.email)).id;

  const cover = await uploadCover(user);
  const flow = (await createFlow(user, { cover_key: cover })).id;
  const sent = (await shareFlow(user, flow, coach.email)).id;
  await user.post(`/shares/${await receiveFrom(pest)}/report`);
  await user.post('/device-token', { token: randomUUID(), platform: 'ios' });
  const received = await receiveFrom(coach);
  const block = (await user.get('/blocks')).body.blocks[0].id;
  const push = (await user.get('/pushes')).body.pushes[0].id;
  const reply = (await sendReply(coach, sent)).id;
  await sendReply(user, received);
  const link = await turnLinkOn(user, flow);
  const joinable = await turnLinkOn(coach, (await createFlow(coach)).id);
  const classId = (await createClass(user)).id;
  const snapshot = await uploadCover(user);
  const entry = (await createEntry(user, { photo_key: snapshot })).id;

  await api.setTier(user.id, tier);
  return {
    user,
    ids: {
      cover,
      flow,
      sent,
      received,
      block,
      push,
      reply,
      link,
      joinable,
      class: classId,
      entry,
      snapshot,
    },
  };
}
