import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { addFlow, api, poseRoute, poses, progressOf } from './support/data';
import { editFlow } from './support/flow';
import { layoutFaults } from './support/layoutFaults';
import {
  leaveAndReturn,
  openAs,
  setDisplay,
  setSystem,
  synced,
} from './support/phone';
import { MONDAY } from './support/sharing';
import { gone, see, tap, type, until, visit } from './support/user';

const BANNER = '1 change not saved';

/** Premium ends unnoticed, the user writes a note, and goes back to the tabs. */
async function refuseNote() {
  const user = await openAs('premium', poseRoute('mermaid'));
  await api.setTier(user.id, 'lapsed');
  await type('Your note', 'Left side');
  await see('A change was not saved');
  await tap('Back');
  return user;
}

/** Premium ends while the phone is offline, where a flow has gained a Premium pose. */
async function refuseStep() {
  const user = await api.signIn('premium');
  const flow = await addFlow(user, ['delilah']);
  await openAs(user, poseRoute('gazelle'));
  await setSystem({ online: false });
  await tap('Add to flow');
  await tap(/Week 3/);
  await api.setTier(user.id, 'lapsed');
  await setSystem({ online: true });
  await see('A change was not saved');
  return { user, flow };
}

describe('the Not saved list', () => {
  test('names the pose, the change and the reason', async () => {
    await refuseNote();
    await tap(BANNER);
    for (const text of ['Mermaid', 'Note: Left side', 'That needs Premium.'])
      expect(await see(text)).toBeOnTheScreen();
  });

  test('fits a small phone at 200% text', async () => {
    setDisplay({ width: 320, height: 568, fontScale: 2 });
    await refuseNote();
    await tap(BANNER);
    await see('Note: Left side');
    expect(layoutFaults()).toEqual([]);
  });

  test('keeps Settings from saying that all is synced', async () => {
    await refuseNote();
    await visit('/settings');
    await see(/^Lyrid .*1 change not saved$/);
    expect(screen.queryByText(/All changes synced/)).not.toBeOnTheScreen();
  });

  test('leads through the Paywall to a saved edit', async () => {
    const user = await refuseNote();
    await visit('/settings');
    await tap(/^Not saved/);
    await tap('Try again');
    await tap('Buy');
    await until(async () =>
      expect(await progressOf(user, 'mermaid')).toMatchObject({
        note: 'Left side',
      })
    );
  });

  test('opens a refused edit of a flow in the editor, under a later draft', async () => {
    const { user, flow } = await refuseStep();
    await visit(`/flow/${flow.id}/edit`);
    await type('Title', 'Finals');
    await tap('Close');
    await tap('Keep draft');

    await visit('/not-saved');
    await tap('Open draft');
    await see('Gazelle');
    await tap('Save');
    await tap('Buy');
    await until(async () =>
      expect(await world.flowsOf(user)).toMatchObject([
        {
          title: 'Finals',
          items: [{ pose_id: poses.delilah.id }, { pose_id: poses.gazelle.id }],
        },
      ])
    );
  });

  test('discards only after asking', async () => {
    await refuseNote();
    await tap(BANNER);
    await tap('Discard');
    await see('Discard your changes?');
    await tap('Discard');
    await gone('Note: Left side');
  });

  test('makes a new flow of an edit whose flow was deleted', async () => {
    const user = await api.signIn('premium');
    const flow = await addFlow(user, ['gazelle']);
    await openAs(user, poseRoute('mermaid'));
    await setSystem({ online: false });
    await tap('Add to flow');
    await tap(/Week 3/);
    await user.delete(`/flows/${flow.id}`);
    await setSystem({ online: true });

    await visit('/not-saved');
    await tap('Save as a new flow');
    await synced();
    expect(await world.flowsOf(user)).toMatchObject([
      {
        title: 'Week 3',
        items: [{ pose_id: poses.gazelle.id }, { pose_id: poses.mermaid.id }],
      },
    ]);
  });

  test('makes a new log entry of a note whose entry was deleted', async () => {
    const user = await api.signIn('premium');
    const entry = await world.createEntry(user, { label: 'Roll' });
    await openAs(user, `/log/${entry.id}`);
    await type('Note: Roll', 'Less dizzy');
    await user.delete(`/log/${entry.id}`);
    await tap('Save');
    await see('A change was not saved');

    await visit('/not-saved');
    await tap('Save as new');
    await synced();
    expect(await world.entriesOf(user)).toMatchObject([{ note: 'Less dizzy' }]);
  });

  test('makes a new class of an edit whose class was deleted', async () => {
    const user = await api.signIn('premium');
    const { id } = await world.createClass(user, MONDAY);
    await openAs(user, '/classes');
    await tap('Edit: Monday · 2');
    await setSystem({ online: false });
    await type('Name of the class', 'Tuesday');
    await tap('Save');
    await user.delete(`/classes/${id}`);
    await setSystem({ online: true });

    await visit('/not-saved');
    await tap('Save as new');
    await synced();
    expect((await user.get('/classes')).body.classes).toMatchObject([
      { ...MONDAY, name: 'Tuesday' },
    ]);
  });

  test('does not offer to resend a reply to a revoked flow', async () => {
    const coach = await api.signIn('premium');
    const student = await api.signIn('free', { name: 'Student' });
    const flow = await addFlow(coach, []);
    const share = await world.shareFlow(coach, flow.id, student.email);
    await openAs(student, `/shared/${share.id}`);
    await setSystem({ online: false });
    await tap('Got it');
    await coach.delete(`/shares/${share.id}`);
    await setSystem({ online: true });
    await see('No longer shared');

    await visit('/not-saved');
    await see('Reply to “Week 3”');
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });

  test("keeps a draft's cue whose step another phone removed, and brings it back", async () => {
    const { flow, save, changeElsewhere } = await editFlow([
      'mermaid',
      'delilah',
    ]);
    await tap('Mermaid');
    await type('Cue', 'Hips up');
    await changeElsewhere({ items: flow.items.slice(1) });
    await leaveAndReturn();
    await gone('Mermaid');
    await tap('Save');

    await visit('/not-saved');
    await see('Mermaid · Hips up');
    await tap('Open draft');
    expect((await save()).items).toMatchObject([
      { cue: 'Hips up' },
      { cue: null },
    ]);
  });
});
