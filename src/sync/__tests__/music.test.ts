import { describe, expect, test } from 'vitest';
import { editedContent } from '@/rules/flows/drafts';
import { flowsOf, minutesFromNow } from '../../../server/test/flows';
import { aMinutePasses, openStudio } from './studio';

const { member, twoPhones, shareWith } = await openStudio();

const OLD_SONG = {
  music_url: 'https://www.youtube.com/watch?v=aaaaaaaaaaa',
  music_title: 'Nocturne',
  music_seconds: 200,
};
const NEW_SONG = {
  music_url: 'https://www.youtube.com/watch?v=bbbbbbbbbbb',
  music_title: 'Tango',
  music_seconds: 180,
};
const UNNAMED = { music_title: null, music_seconds: null };

test.each(['name', 'song'])(
  'a later name for a replaced song does not land on the new one, when the %s syncs first',
  async (early) => {
    const { user, first, second, flowId } = await twoPhones(OLD_SONG);
    first.changeFlow(flowId, NEW_SONG);
    aMinutePasses();
    second.changeFlow(flowId, { music_title: 'Nocturne, slow' });

    for (const phone of early === 'song' ? [first, second] : [second, first])
      await phone.sync();
    expect(await flowsOf(user)).toMatchObject([NEW_SONG]);
  }
);

test('a later start time brings the old song back with its own name', async () => {
  const { first, second, flowId } = await twoPhones(OLD_SONG);
  const music_url = `${OLD_SONG.music_url}&t=30`;
  first.changeFlow(flowId, NEW_SONG);
  aMinutePasses();
  second.changeFlow(flowId, { music_url });
  await first.sync();
  await second.sync();
  expect(second.shown.flows).toMatchObject([{ ...OLD_SONG, music_url }]);
});

test.each(['named', 'unnamed'])(
  'a song chosen on two phones keeps the name that one gave it, when the %s syncs first',
  async (early) => {
    const { user, first, second, flowId } = await twoPhones(OLD_SONG);
    first.changeFlow(flowId, NEW_SONG);
    aMinutePasses();
    second.changeFlow(flowId, { ...NEW_SONG, ...UNNAMED });

    for (const phone of early === 'named' ? [first, second] : [second, first])
      await phone.sync();
    expect(await flowsOf(user)).toMatchObject([NEW_SONG]);
  }
);

test("a new song with no name does not take the old one's, before or after it is sent", async () => {
  const { user, first, flowId } = await twoPhones(OLD_SONG);
  first.changeFlow(flowId, { ...NEW_SONG, ...UNNAMED });
  expect(first.shown.flows).toMatchObject([UNNAMED]);
  await first.sync();
  expect(await flowsOf(user)).toMatchObject([UNNAMED]);
});

test('a name on one phone and a start time on another both stay', async () => {
  const { first, second, flowId } = await twoPhones(OLD_SONG);
  const music_url = `${OLD_SONG.music_url}&t=30`;
  first.changeFlow(flowId, { music_url });
  second.changeFlow(flowId, { music_title: 'Slow' });
  await first.sync();
  await second.sync();
  expect(second.shown.flows).toMatchObject([
    { ...OLD_SONG, music_url, music_title: 'Slow' },
  ]);
});

test("a draft's name does not land on a song that was replaced since", async () => {
  const { first, second, flowId } = await twoPhones(OLD_SONG);
  second.actions.flows.changeDraft(flowId, { music_title: 'Nocturne, slow' });
  first.changeFlow(flowId, NEW_SONG);
  await first.sync();
  await second.sync();
  expect(
    editedContent(second.shown.flows[0], second.flowDrafts[flowId])
  ).toMatchObject(NEW_SONG);
});

describe('after a 1.0.0 phone has changed the song', () => {
  const changeSong = (owner, flowId) =>
    owner.put(`/flows/${flowId}`, {
      music_url: NEW_SONG.music_url,
      updated_at: minutesFromNow(1),
    });

  async function ownFlow() {
    const { user, phone } = await member();
    const flowId = phone.createFlow(OLD_SONG);
    await phone.settled();
    await changeSong(user, flowId);
    await phone.refetch('flows');
    return { user, phone, flowId };
  }

  test('the API still has the name and the length', async () => {
    const { user } = await ownFlow();
    expect(await flowsOf(user)).toMatchObject([
      { ...OLD_SONG, music_url: NEW_SONG.music_url },
    ]);
  });

  test('its owner sees neither', async () => {
    const { phone } = await ownFlow();
    expect(phone.shown.flows).toMatchObject([UNNAMED]);
  });

  test('a recipient sees neither', async () => {
    const { user, phone } = await member();
    const { coach, flow } = await shareWith(user, OLD_SONG);
    await changeSong(coach, flow.id);
    await phone.refetch('inbox');
    expect(phone.shown.inbox.shares).toMatchObject([{ flow: UNNAMED }]);
  });

  test("the flow's page does not name the old song", async () => {
    const { user, flowId } = await ownFlow();
    const { body: link } = await user.put(`/flows/${flowId}/link`, {});
    const { body: page } = await user.get(new URL(link.url).pathname);
    expect(String(page)).toContain('bbbbbbbbbbb');
    expect(String(page)).not.toContain('Nocturne');
  });

  test('a new name does not bring back the old length', async () => {
    const { phone, flowId } = await ownFlow();
    phone.changeFlow(flowId, { music_title: 'Tango' });
    await phone.sync();
    expect(phone.shown.flows).toMatchObject([
      { music_title: 'Tango', music_seconds: null },
    ]);
  });
});
