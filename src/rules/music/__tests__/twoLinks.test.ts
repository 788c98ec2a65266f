import { describe, expect, test } from 'vitest';
import { musicLinksIn, parseMusicLink } from '..';
import { checkedContentSchema } from '../../schemas/flow';
import { afterPaste } from '../song';
import { ID, SHORT, TRACK, VIDEO, WATCH } from './links';

const NEW_VIDEO = 'https://youtu.be/zY9_xW6-vU3';
const NEW_TRACK = 'https://open.spotify.com/track/9zY8xW7vU6tS5rQ4pO3nM2';

const stored = (text) => checkedContentSchema.shape.music_url.safeParse(text);

describe.each([
  SHORT,
  `youtu.be/${VIDEO}`,
  `${SHORT}?si=aB3`,
  `${WATCH}&t=42`,
  `${WATCH}&pp=aB3=`,
  `${TRACK}#1:05`,
  `spotify:track:${ID}?si=aB3`,
  'https://spotify.link/aB3dE6g',
])('after %s', (old) => {
  test.each([
    [NEW_VIDEO, NEW_VIDEO],
    [NEW_VIDEO.replace('https://', ''), NEW_VIDEO],
    [`${NEW_TRACK}?si=a`, NEW_TRACK],
    [NEW_TRACK.replace('https://', ''), NEW_TRACK],
    [`spotify:track:${NEW_TRACK.slice(-22)}`, NEW_TRACK],
  ])('%s with no space is the one that is stored', (pasted, url) => {
    expect(stored(old + pasted).data).toBe(url);
  });

  test("another site's link with no space is refused", () => {
    expect(stored(`${old}https://example.test/a`).success).toBe(false);
  });

  test.each([`Here’s a song for you… ${NEW_TRACK}`, ` ${NEW_VIDEO}`])(
    '%j makes two links, and neither is stored',
    (pasted) => {
      expect(musicLinksIn(old + pasted)).toHaveLength(2);
      expect(stored(old + pasted).success).toBe(false);
    }
  );
});

test('a link with a word stuck to it is not called good', () => {
  expect(parseMusicLink(`youtu.be/${VIDEO}Here’s`).fault).toBe('extraText');
});

describe('a paste into a field that has text', () => {
  const shareText = `Here’s a song for you… ${NEW_TRACK}`;

  test.each([
    ['after', SHORT + shareText],
    ['before', shareText + SHORT],
  ])('replaces it, when a link is pasted %s it', (_, text) => {
    expect(afterPaste(SHORT, text)).toBe(shareText);
  });

  test('completes it, when only an id is pasted', () => {
    expect(afterPaste('https://youtu.be/', SHORT)).toBe(SHORT);
  });
});

test.each([
  `${SHORT}Here%E2%80%99s`,
  `${SHORT}youtu.be/zY9_xW6-vU3`,
  `${SHORT}youtube.com/attribution_link`,
  `${WATCH}youtu`,
  `${TRACK}spotify%3Atrack%3A${ID}`,
  `https://www.youtube.com/?v=${VIDEO}`,
  'https://www.youtube.com/',
])('%s, as 1.0.0 stored it, is still accepted', (url) => {
  expect(stored(url).data).toMatch(/^https:/);
});
