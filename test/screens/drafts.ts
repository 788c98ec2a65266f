import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { LIMITS } from '@/rules/limits';
import { addFlow, api, poseRoute, poses } from './support/data';
import { editFlow, stepsInEditor } from './support/flow';
import { leaveAndReturn, openAs, quit, synced } from './support/phone';
import {
  doubleTap,
  field,
  find,
  pressAndroidBack,
  see,
  tap,
  type,
  until,
  visit,
} from './support/user';

const QUESTION = 'Keep your changes as a draft?';
const RESUMED = 'This is your draft from earlier. It is not saved yet.';

describe('leaving the editor', () => {
  test('by Android back asks first, and can go on editing', async () => {
    await editFlow([]);
    await type('Title', 'Week 4');
    await pressAndroidBack();
    await see(QUESTION);
    await tap('Keep editing');

    expect(await field('Title')).toHaveDisplayValue('Week 4');
  });

  test('can discard the changes', async () => {
    await editFlow([]);
    await type('Title', 'Week 4');
    await tap('Close');
    await tap('Discard');
    await tap('Edit');

    expect(await field('Title')).toHaveDisplayValue('Week 3');
  });

  test('can keep a draft, which says so when it is resumed', async () => {
    await editFlow([]);
    await type('Title', 'Week 4');
    expect(screen.queryByText(RESUMED)).not.toBeOnTheScreen();
    await tap('Close');
    await tap('Keep draft');
    await tap('Open draft');

    await see(RESUMED);
    expect(await field('Title')).toHaveDisplayValue('Week 4');
  });

  test('untouched, with a double tap, goes back one screen unasked', async () => {
    await editFlow([]);
    await doubleTap('Close');
    await find('Edit');
  });
});

describe('a draft', () => {
  test('keeps the poses that were added from the Catalog after a restart', async () => {
    const { user, save } = await editFlow(['basic-sit']);
    await tap('Basic Sit');
    await type('Cue', 'Sit ta');
    await quit();

    await openAs(user);
    for (const slug of ['mermaid', 'delilah'] as const) {
      await visit(`${poseRoute(slug)}/add`);
      await tap('Week 3');
    }
    await visit('/flows');
    await tap('Open draft');

    expect((await save()).items).toMatchObject([
      { cue: 'Sit ta' },
      { pose_id: poses.mermaid.id },
      { pose_id: poses.delilah.id },
    ]);
  });

  test("shows another phone's changes while it is open", async () => {
    const { flow, changeElsewhere } = await editFlow(['mermaid']);
    await type('Description', 'Mine');
    const items = [...flow.items, ...world.itemsOf(poses.delilah)];
    await changeElsewhere({ title: 'Theirs', items });
    await leaveAndReturn();

    await until(() =>
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Theirs')
    );
    expect(stepsInEditor()).toEqual(['Mermaid', 'Delilah']);
    expect(await field('Description')).toHaveDisplayValue('Mine');
  });

  test('that a merge takes past 200 steps is refused, and stays', async () => {
    const { changeElsewhere } = await editFlow([]);
    await tap('Text step');
    await tap('Drop');
    await tap('Close');
    const items = world.itemsOf(...Array(LIMITS.flowItems).fill(poses.mermaid));
    await changeElsewhere({ items });
    await leaveAndReturn();
    await see('201 steps');

    await tap('Save');

    await see('A flow holds up to 200 steps.');
    await tap('Close');
    await see(QUESTION);
  });

  test('whose flow was deleted elsewhere is saved as a new one', async () => {
    const { user, flow, save } = await editFlow(['mermaid']);
    await type('Title', 'Week 4');
    await user.delete(`/flows/${flow.id}`);
    await leaveAndReturn();
    await see(/Saving makes a new one/);

    expect(await save()).toMatchObject({ title: 'Week 4', items: [{}] });
  });

  test('goes with its flow when that is deleted here', async () => {
    await editFlow([]);
    await type('Title', 'Week 4');
    await tap('Close');
    await tap('Keep draft');
    await tap('More');
    await tap('Delete');
    await tap('Delete');
    await visit('/flows');

    await see('No flows yet');
    expect(screen.queryByText('Week 4')).not.toBeOnTheScreen();
  });

  test('holds a new flow that was opened from a pose and never touched', async () => {
    const user = await openAs('free', `${poseRoute('mermaid')}/add`);
    await tap('New flow');
    await field('Title');
    await quit();

    await openAs(user, '/flows');
    await tap('Open draft');

    await find('Move or remove: Mermaid');
  });
});

describe('a draft that the plan will not save', () => {
  async function saveSecondFlow() {
    const user = await api.signIn('free');
    await addFlow(user, []);
    await openAs(user, '/flows');
    await visit('/flow/new/edit');
    await type('Title', 'Second');
    await tap('Save');
    await see('The free plan holds one flow. Premium has no limit.');
    return user;
  }

  test('can be kept', async () => {
    await saveSecondFlow();
    await tap('Close');
    await find('Save');

    await tap('Close');
    await tap('Keep draft');

    await see('Second');
  });

  test('is saved after a purchase', async () => {
    const user = await saveSecondFlow();

    await tap('Buy');

    await find('Edit');
    await synced();
    expect(await world.flowsOf(user)).toMatchObject([{ title: 'Second' }, {}]);
  });
});
