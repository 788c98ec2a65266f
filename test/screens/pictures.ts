import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createPictures } from '@/services/pictures';
import { addFlow, api, poseRoute, poses } from './support/data';
import { leaveAndReturn, openAs, setSystem } from './support/phone';
import { takeNextReport } from './support/reports';
import { find, gone, see, tap, until, visit } from './support/user';

const [PHOTO] = poses.gazelle.photo_keys;

function imageOf(key: string) {
  return screen
    .UNSAFE_getAllByType(Image)
    .find(({ props }) => props.recyclingKey === key)!;
}

async function withKeptPhoto() {
  const user = await api.signIn('premium');
  await addFlow(user, ['gazelle']);
  const pictures = createPictures();
  await openAs(user, undefined, { pictures });
  await until(() => expect(pictures.keys()).toContain(PHOTO));
}

describe('a picture', () => {
  test("of a flow's pose is drawn from the phone's own file", async () => {
    await withKeptPhoto();
    await setSystem({ online: false });
    await visit(poseRoute('gazelle'));
    expect(imageOf(PHOTO).props.source).toMatch(/^file:.*\/document\//);
  });

  test('that failed is asked for again by itself', async () => {
    await openAs('premium', poseRoute('gazelle'));
    const failed = imageOf(PHOTO);
    await act(async () => failed.props.onError());
    await until(() => expect(imageOf(PHOTO) === failed).toBe(false));
  });

  test('whose file cannot be drawn is asked of the server', async () => {
    await withKeptPhoto();
    await visit(poseRoute('gazelle'));
    await act(async () => imageOf(PHOTO).props.onError());
    expect(imageOf(PHOTO).props.source.uri).toBe(`${api.url}/media/${PHOTO}`);
  });

  test('outlasts a sign-out only if it is a thumbnail', async () => {
    await withKeptPhoto();
    await visit('/settings');
    await tap('Sign out');
    await find('Email me a sign-in link');
    expect(new Set(createPictures().keys())).toEqual(
      new Set(Object.values(poses).map((pose) => pose.thumb_key))
    );
  });
});

describe('pictures that could not be kept', () => {
  const MISSING = /^Pictures not saved for offline use: \d+$/;

  function emptyFolder() {
    const pictures = createPictures();
    pictures.remove(pictures.keys());
    return pictures;
  }

  test('are counted in Settings, until they arrive', async () => {
    const pictures = emptyFolder();
    const download = jest.spyOn(pictures, 'download').mockResolvedValue(false);
    await openAs('free', '/settings', { pictures });
    await see(MISSING);

    download.mockRestore();
    await leaveAndReturn();
    await gone(MISSING);
  });

  test('are counted above the tabs if the disk is full, and Settings says why', async () => {
    const report = takeNextReport();
    const pictures = emptyFolder();
    jest.spyOn(pictures, 'download').mockRejectedValue(new Error('ENOSPC'));
    await openAs('free', undefined, { pictures });
    await see(MISSING);

    await visit('/settings');
    await see(/Lyrid could not read or save data on this phone/);
    expect(report()).toMatchObject({ during: 'keeping pictures' });
  });
});
