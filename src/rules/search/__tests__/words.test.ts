import { expect, test } from 'vitest';
import { readJson } from '../../../i18n/__tests__/texts';
import { createPoseSearch } from '..';
import { ids, pose } from '../../__tests__/fixtures';
import { LANGUAGES } from '../../languages';
import { DIFFICULTIES, POSE_KINDS } from '../../schemas/pose';
import { describedShape } from '../close/shapes';
import { SHAPE_TAGS } from '../filter';

test.each(LANGUAGES)(
  'in %s, each label of "Find by shape" can be typed',
  (language) => {
    const { shapes, kind } = readJson(`src/i18n/locales/${language}.json`);
    const labels = { ...shapes.tags, ...kind };
    const moves = POSE_KINDS.filter((each) => each !== 'pose');
    const misread = [...SHAPE_TAGS, ...moves].filter((choice) => {
      const shape = describedShape(labels[choice], language);
      return !shape || [...shape.tags, ...shape.kinds].join() !== choice;
    });
    expect(misread.map((choice) => `${choice}: ${labels[choice]}`)).toEqual([]);
  }
);

test.each(LANGUAGES)(
  'in %s, each level’s label lists its poses',
  (language) => {
    const labels = readJson(`src/i18n/locales/${language}.json`).difficulty;
    const poses = DIFFICULTIES.map((difficulty, at) =>
      pose(`Star ${at}`, { difficulty })
    );
    const search = createPoseSearch(poses, language);
    expect(DIFFICULTIES.map((level) => ids(search(labels[level])))).toEqual(
      poses.map(({ id }) => [id])
    );
  }
);
