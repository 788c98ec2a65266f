import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { VideoView } from 'expo-video';
import { api, poseRoute } from './support/data';
import { openAs } from './support/phone';
import { field, find, tap } from './support/user';

describe('a pose', () => {
  test('a new status is felt once, and Mastered differently', async () => {
    await openAs('premium', poseRoute('mermaid'));
    await tap('Learning', 'radio');
    await tap('Learning', 'radio');
    await tap('Mastered', 'radio');
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test("its video loops without stopping the user's music", async () => {
    const user = await openAs('free', poseRoute('mermaid'));
    await tap('Video');
    await field('Mermaid, video');
    expect(screen.UNSAFE_getByType(VideoView).props.player).toMatchObject({
      playing: true,
      loop: true,
      audioMixingMode: 'mixWithOthers',
      source: { headers: { Authorization: `Bearer ${user.token}` } },
    });
  });

  test('with one photo and no video, it offers just the photo', async () => {
    await api.pool.query(
      `UPDATE poses SET photo_keys = photo_keys[1:1], video_key = NULL WHERE slug = 'basic-sit'`
    );
    await openAs('free', poseRoute('basic-sit'));
    await find('Basic Sit, picture 1 of 1');
    expect(screen.queryByText('Video')).not.toBeOnTheScreen();
  });
});
