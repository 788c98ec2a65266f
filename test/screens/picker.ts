import { describe, expect, test } from '@jest/globals';
import { View } from 'react-native';
import { LIMITS } from '@/rules/limits';
import { api, poseRoute, poses } from './support/data';
import { editFlow, openFlow, stepsInEditor } from './support/flow';
import { layOut } from './support/layout';
import { setDisplay } from './support/phone';
import { doubleTap, find, see, tap, type, visit } from './support/user';

const FULL = 'A flow holds up to 200 steps.';

const pick = (name: string) => tap(new RegExp(`^${name}, `));

async function stepsAfter(button: 'Done' | 'Close') {
  await tap(button);
  await find('Save');
  return stepsInEditor();
}

describe('the pose picker', () => {
  test('takes a pose twice, and keeps its picks when it is closed', async () => {
    await editFlow([]);
    await tap('Add poses');
    for (const name of ['Mermaid', 'Delilah', 'Mermaid']) await pick(name);

    expect(await stepsAfter('Close')).toEqual([
      'Mermaid',
      'Delilah',
      'Mermaid',
    ]);
  });

  test('takes a double tap on a search result for one pick', async () => {
    await editFlow([]);
    await tap('Add poses');
    await type('Search poses', 'Mermaid');
    await doubleTap(/^Mermaid, /);

    expect(await stepsAfter('Done')).toEqual(['Mermaid']);
  });

  test('survives the late layout of a row that a search has removed', async () => {
    await editFlow([]);
    await tap('Add poses');
    let row = await find(/^Mermaid, /);
    while (row.type !== View || !row.props.onLayout) row = row.parent!;
    const { onLayout } = row.props;

    await type('Search poses', 'Qzxw');

    const layout = { x: 0, y: 0, width: 358, height: 200 };
    expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
  });

  test('takes a pick back from its tray', async () => {
    await editFlow(['mermaid']);
    await tap('Add poses');
    await pick('Mermaid');
    await pick('Delilah');
    await tap('Remove number 1: Mermaid');

    expect(await stepsAfter('Done')).toEqual(['Mermaid', 'Delilah']);
  });

  test('adds after a step, in the order picked', async () => {
    await editFlow(['delilah', 'gazelle']);
    await tap('Delilah');
    await tap('Add poses after this');
    await pick('Basic Sit');
    await pick('Mermaid');

    expect(await stepsAfter('Done')).toEqual([
      'Delilah',
      'Basic Sit',
      'Mermaid',
      'Gazelle',
    ]);
  });

  test("replaces a step's pose, and leaves its hold", async () => {
    const { save } = await editFlow(['delilah']);
    await tap('Delilah');
    await tap('Longer hold');
    await tap('Replace the pose');
    await pick('Mermaid');

    expect((await save()).items).toMatchObject([
      { pose_id: poses.mermaid.id, seconds: 5 },
    ]);
  });

  test('offers what the last step leads to', async () => {
    await api.pool.query('UPDATE poses SET leads_to = $2 WHERE id = $1', [
      poses['basic-sit'].id,
      [poses.mermaid.id],
    ]);
    await editFlow(['basic-sit']);
    await tap('Add poses');
    await tap('Add: Mermaid');

    expect(await stepsAfter('Done')).toEqual(['Basic Sit', 'Mermaid']);
  });

  test('keeps an offer with a long name narrower than the screen', async () => {
    setDisplay({ width: 320, height: 568, fontScale: 2 });
    await api.pool.query('UPDATE poses SET leads_to = $2 WHERE id = $1', [
      poses['basic-sit'].id,
      [poses['single-knee-hang'].id],
    ]);
    await editFlow(['basic-sit']);
    await tap('Add poses');
    await find('Add: Single Knee Hang');

    const offer = layOut(world.yoga.Errata.All).find(
      ({ name }) => name === 'Add: Single Knee Hang'
    );
    expect(offer?.width).toBeLessThan(320 - 32);
  });

  test('adds a name that the catalog lacks as a text step', async () => {
    await editFlow([]);
    await tap('Add poses');
    await type('Search poses', 'Qzxw');
    await tap('Add as a text step');

    expect(await stepsAfter('Done')).toEqual(['Qzxw']);
  });

  test('stops at 200 steps', async () => {
    const { save } = await editFlow(
      Array(LIMITS.flowItems - 1).fill('basic-sit')
    );
    await tap('Add poses');
    await pick('Mermaid');
    await pick('Delilah');
    await see(FULL);
    await tap('Done');

    expect((await save()).items).toHaveLength(LIMITS.flowItems);
  });
});

test('Add to flow stops at 200 steps', async () => {
  await openFlow(Array(LIMITS.flowItems).fill('basic-sit'));
  await visit(`${poseRoute('delilah')}/add`);
  await tap('Week 3');
  await see(FULL);
});
