import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseMusicLink } from '..';
import { SEEDED } from '../../__tests__/fixtures';
import { NO_MUSIC, startingAt, withLink } from '../song';
import { LATEST_START } from '../startTime';
import { ID, SHORT, SPOTIFY, TRACK, VIDEO, WATCH, YOUTUBE } from './links';

const EPISODE = `${SPOTIFY}/episode/${ID}`;
const LIST = `PL${ID}`;

describe('an accepted link', () => {
  test.each([
    ['youtube.com', 'noSong'],
    ['youtube.com/watch?v=', 'noSong'],
    ['youtu.be/', 'noSong'],
    [`${YOUTUBE}/@studio`, 'noSong'],
    [`${YOUTUBE}/results?search_query=tango`, 'noSong'],
    ['open.spotify.com/track/', 'noSong'],
    ['spotify.com/premium', 'noSong'],
    ['spotify.link', 'noSong'],
    [WATCH.slice(0, -1), 'cutOff'],
    [`${SHORT.slice(0, -3)}…`, 'cutOff'],
    [TRACK.slice(0, -1), 'cutOff'],
    [`${YOUTUBE}/playlist?list=PL1`, 'cutOff'],
    [`${TRACK}Listen`, 'extraText'],
  ])('such as %s has the fault %s', (text, fault) => {
    expect(parseMusicLink(text).fault).toBe(fault);
  });

  test.each([
    WATCH,
    SHORT,
    TRACK,
    `${YOUTUBE}/playlist?list=${LIST}`,
    `${YOUTUBE}/clip/Ug1`,
    'https://music.youtube.com/browse/MPRE1',
    'https://spotify.link/aB3dE6g',
    `${SPOTIFY}/s/aB3dE6g`,
  ])('such as %s has no fault', (text) => {
    expect(parseMusicLink(text).fault).toBeNull();
  });

  test.each([
    TRACK,
    `${SPOTIFY}/show/${ID}`,
    'https://spotify.link/aB3dE6g',
    `${YOUTUBE}/playlist?list=${LIST}`,
    `${YOUTUBE}/clip/Ug1`,
    WATCH.slice(0, -1),
  ])('such as %s takes no start', (text) => {
    expect(parseMusicLink(text).takesStart).toBe(false);
  });
});

describe('a new start', () => {
  test.each([
    [SHORT, 67, `${SHORT}?t=67`],
    [`${WATCH}&t=42`, 67, `${WATCH}&t=67`],
    [`${WATCH}&t=42`, 0, WATCH],
    [`${YOUTUBE}/shorts/${VIDEO}`, 7, `${WATCH}&t=7`],
    [`${EPISODE}#1:05`, 95, `${EPISODE}?t=95`],
  ])('of %s at %i is %s', (url, seconds, started) => {
    expect(startingAt(parseMusicLink(url), seconds)).toBe(started);
  });

  test('is stored as it is, and reads back as that second', () => {
    const urls = [SHORT, `${WATCH}&list=${LIST}&index=2&t=9`, EPISODE];
    fc.assert(
      fc.property(
        fc.constantFrom(...urls),
        fc.integer({ min: 1, max: LATEST_START }),
        (text, startSeconds) => {
          const url = startingAt(parseMusicLink(text), startSeconds);
          expect(parseMusicLink(url)).toMatchObject({
            url,
            startSeconds,
            takesStart: true,
          });
        }
      ),
      SEEDED
    );
  });
});

describe('another link', () => {
  const music = { music_url: SHORT, music_title: 'Tango', music_seconds: 150 };

  test("drops the old song's name and length", () => {
    expect(withLink(music, TRACK)).toEqual({ ...NO_MUSIC, music_url: TRACK });
  });

  test.each([`${SHORT}?t=42`, WATCH, `${WATCH}&list=${LIST}`])(
    'to the same song keeps them: %s',
    (music_url) => {
      expect(withLink(music, music_url)).toEqual({ ...music, music_url });
    }
  );
});
