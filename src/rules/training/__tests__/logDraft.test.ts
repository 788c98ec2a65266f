import { expect, test } from 'vitest';
import { posesOfSteps, problemsOf, withSubjects } from '../logDraft';
import { entry } from './entries';

test('a flow gives each of its poses once, with a side only if its steps agree', () => {
  const steps = [
    { pose_id: 'gazelle', side: 'left' },
    { pose_id: null, side: null },
    { pose_id: 'mermaid', side: 'right' },
    { pose_id: 'gazelle', side: 'right' },
    { pose_id: 'gazelle', side: 'right' },
  ];
  expect(posesOfSteps(steps)).toEqual([
    { pose_id: 'gazelle', side: null },
    { pose_id: 'mermaid', side: 'right' },
  ]);
});

test('a pose that is in the class already keeps what was typed for it', () => {
  const typed = entry('2027-01-04', { note: 'Slips' });
  expect(
    withSubjects(
      [typed],
      [{ pose_id: 'gazelle' }, { label: 'Roll' }],
      () => 'new'
    )
  ).toMatchObject([typed, { label: 'Roll', pose_id: null }]);
});

test.each([
  [{ note: '🤸'.repeat(500) }, {}],
  [{ note: 'a'.repeat(501) }, { note: 'entry_note_too_long' }],
  [{ pose_id: null, label: ' \u200b' }, { label: 'lineRequired' }],
  [{ pose_id: null, label: 'a'.repeat(61) }, { label: 'lineTooLong' }],
])('case %# of an entry’s text has its problems named', (fields, problems) => {
  expect(problemsOf(entry('2027-01-04', fields))).toEqual(problems);
});
