import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { flowsOf, minutesFromNow } from '../../../server/test/flows';
import { openStudio } from './studio';

const { pose, member, shareWith } = await openStudio();

test.each([
  [
    'edits the flow',
    (coach, { flow }) =>
      coach.put(`/flows/${flow.id}`, {
        title: 'Changed',
        items: [],
        updated_at: minutesFromNow(0),
      }),
  ],
  ['revokes the share', (coach, { id }) => coach.delete(`/shares/${id}`)],
  ['deletes the flow', (coach, { flow }) => coach.delete(`/flows/${flow.id}`)],
  ['deletes their account', (coach) => coach.delete('/account')],
])(
  'a copy saved offline is what the user saw, though the sender then %s',
  async (_, act) => {
    const { user, phone } = await member('free');
    const { coach } = await shareWith(user);
    await phone.sync();
    phone.goOffline();
    const [share] = phone.shown.inbox.shares;
    phone.actions.flows.copyShare(share, randomUUID());

    expect((await act(coach, share)).status).toBeLessThan(300);
    await phone.sync();
    expect(await flowsOf(user)).toMatchObject([
      { title: 'Homework', items: [{ pose_id: pose }] },
    ]);
  }
);
