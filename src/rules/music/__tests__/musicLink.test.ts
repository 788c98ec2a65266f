import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../limits';
import { parseMusicLink } from '..';
import { ID, SHORT, SPOTIFY, TRACK, VIDEO, WATCH, YOUTUBE } from './links';

describe('parseMusicLink', () => {
  test.each([
    [TRACK, 'spotify', 'track'],
    [`${SPOTIFY}/album/${ID}`, 'spotify', 'album'],
    [
      `${SPOTIFY}/album/${ID}?highlight=spotify%3Atrack%3A${ID}`,
      'spotify',
      'album',
    ],
    [`${SPOTIFY}/playlist/${ID}?pt=0a1b`, 'spotify', 'playlist'],
    [`${SPOTIFY}/artist/${ID}`, 'spotify', 'artist'],
    [`${SPOTIFY}/episode/${ID}`, 'spotify', 'podcast'],
    [`${SPOTIFY}/show/${ID}`, 'spotify', 'podcast'],
    [`${SPOTIFY}/s/aB3dE6g`, 'spotify', 'link'],
    [`${SPOTIFY}/constructor/1`, 'spotify', 'link'],
    ['https://spotify.link/aB3dE6g', 'spotify', 'link'],
    ['https://spotify.app.link/aB3dE6g', 'spotify', 'link'],
    ['https://spoti.fi/aB3dE6g', 'spotify', 'link'],
    [WATCH, 'youtube', 'video'],
    [SHORT, 'youtube', 'video'],
    [`${WATCH}&list=PL1&index=3`, 'youtube', 'video'],
    [`${YOUTUBE}/shorts/${VIDEO}`, 'youtube', 'video'],
    [`${YOUTUBE}/live/${VIDEO}`, 'youtube', 'video'],
    [`${YOUTUBE}/clip/Ug1`, 'youtube', 'video'],
    ['https://youtu.be/url-dE6-gH_', 'youtube', 'video'],
    [`https://music.youtube.com/watch?v=${VIDEO}`, 'youtube', 'video'],
    [`${YOUTUBE}/playlist?list=OLAK5uy_1`, 'youtube', 'playlist'],
    ['https://music.youtube.com/browse/MPRE1', 'youtube', 'link'],
    [`${YOUTUBE}/@studio`, 'youtube', 'link'],
    [`${YOUTUBE}/results?search_query=slow%20tango`, 'youtube', 'link'],
    [`${YOUTUBE}/a-future-page/1`, 'youtube', 'link'],
  ])('keeps %s as a %s %s', (url, kind, content) => {
    expect(parseMusicLink(url)).toMatchObject({
      url,
      kind,
      content,
      startSeconds: null,
    });
  });

  test.each([
    [`youtube.com/watch?v=${VIDEO}`, WATCH],
    [`http://m.youtube.com/watch?app=desktop&v=${VIDEO}`, WATCH],
    [`HTTPS://WWW.YouTube.COM/watch?v=${VIDEO}`, WATCH],
    [`${WATCH}&feature=share&utm_source=a&pp=b%3D`, WATCH],
    [`${YOUTUBE}/watch?feature=share&amp;v=${VIDEO}`, WATCH],
    [`www.youtube-nocookie.com/embed/${VIDEO}?rel=0`, WATCH],
    [`${YOUTUBE}/embed/videoseries?list=PL1`, `${YOUTUBE}/playlist?list=PL1`],
    [`${YOUTUBE}/embed/live_stream?channel=UC1`, `${YOUTUBE}/channel/UC1/live`],
    [`${YOUTUBE}/@ёж`, `${YOUTUBE}/@%D1%91%D0%B6`],
    [
      `${YOUTUBE}/attribution_link?a=b&u=/watch%3Fv%3D${VIDEO}%26feature%3Dshare`,
      WATCH,
    ],
    [`${YOUTUBE}/attribution_link?u=${encodeURIComponent(WATCH)}`, WATCH],
    [
      `consent.youtube.com/m?continue=${encodeURIComponent(`${WATCH}&t=42`)}&gl=DE`,
      `${WATCH}&t=42`,
    ],
    [`https://consent.youtube.com/m?continue=${WATCH}`, WATCH],
    [`youtube.com/?vi=${VIDEO}`, WATCH],
    [`youtube.com/watch?vi=${VIDEO}`, WATCH],
    [`youtube.com/?v=${VIDEO}`, WATCH],
    [`${YOUTUBE}/embed/${VIDEO}?origin=https://example.test`, WATCH],
    [`${TRACK}?context=spotify:playlist:${ID}`, TRACK],
    [`Youtu.be/${VIDEO}?si=a&is=b`, SHORT],
    [`${TRACK}/?si=a&context=b&pt=c`, TRACK],
    [`spotify:track:${ID}`, TRACK],
    [`Spotify:track:${ID}`, TRACK],
    [`${SPOTIFY}/intl-de/track/${ID}`, TRACK],
    [`${SPOTIFY}/embed/intl-pt-BR/track/${ID}`, TRACK],
    [`play.spotify.com/track/${ID}`, TRACK],
    [`https://embed.spotify.com/?uri=spotify%3Atrack%3A${ID}`, TRACK],
    [`${SPOTIFY}/user/coach/playlist/${ID}`, `${SPOTIFY}/playlist/${ID}`],
    [`spotify:user:coach:playlist:${ID}`, `${SPOTIFY}/playlist/${ID}`],
    [
      'https://spotify.link/aB3?$fallback_url=example.test',
      'https://spotify.link/aB3',
    ],
    [
      `${YOUTUBE}/onward?q=example.test&next=%2F%2Fexample.test`,
      `${YOUTUBE}/onward`,
    ],
  ])('stores %s as %s', (pasted, url) => {
    expect(parseMusicLink(pasted)?.url).toBe(url);
  });

  test.each([
    `  ${SHORT}\r\n`,
    `Hör dir „Tango“ an:\n${SHORT}?si=a`,
    `${SHORT} from 0:42, for the show`,
    `On YouTube.com: ${SHORT}`,
    `Song:${SHORT}`,
    `(${SHORT}).`,
    `«${SHORT}»`,
    `<${SHORT}>`,
    `[Tango](${SHORT})`,
    `🎵${SHORT}❤️`,
    `\u200e${SHORT}\u200b`,
    SHORT.replace('_', '_\u200b'),
    SHORT + SHORT,
    `https://example.test ${SHORT}`,
    `${SHORT} ${SHORT}?si=a`,
    `${SHORT} Get the app: https://spotify.com`,
  ])('finds the link in %j', (pasted) => {
    expect(parseMusicLink(pasted)?.url).toBe(SHORT);
  });

  test.each([
    [`${SHORT}?si=a&t=42`, `${SHORT}?t=42`, 42],
    [`${SHORT}&t=42s`, `${SHORT}?t=42`, 42],
    [`${WATCH}#t=1m30s`, `${WATCH}&t=90`, 90],
    [`${WATCH}?t=1:30`, `${WATCH}&t=90`, 90],
    [`${WATCH}&t=1h2m3s`, `${WATCH}&t=3723`, 3723],
    [`${YOUTUBE}/embed/${VIDEO}?start=7`, `${WATCH}&t=7`, 7],
    [`${WATCH}&t=0s`, WATCH, null],
    [`${WATCH}&t=soon`, WATCH, null],
    [`${SPOTIFY}/episode/${ID}?si=a&t=95`, `${SPOTIFY}/episode/${ID}?t=95`, 95],
    [`spotify:track:${ID}#1:05`, `${TRACK}#1:05`, 65],
  ])('reads the start time of %s', (pasted, url, startSeconds) => {
    expect(parseMusicLink(pasted)).toMatchObject({ url, startSeconds });
  });

  describe.each(
    Object.entries({
      'text with no link': ['', '  ', 'a slow tango', 'spotify', 'https://'],
      'another site': [
        'https://example.test/song',
        'https://example.test/@youtube.com',
        'https://example.test/ youtube.com',
        `https://example.test/?next=${WATCH}`,
        `example.test/${WATCH}`,
      ],
      'a look-alike host': [
        'https://notyoutube.com/watch?v=a',
        'https://youtube.com.example.test/watch?v=a',
        'https://open-spotify.com/track/a',
        'https://other.app.link/a',
        'https://link.tospotify.com/a',
        'https://youtube%2Ecom/watch?v=a',
        'https://youtube.com&.example.test/a',
      ],
      'a non-ASCII host': [
        'https://y\u043eutube.com/watch?v=a',
        'https://ｙoutube.com/watch?v=a',
        'https://you\u200btube.com/watch?v=a',
        'https://\u017fpoti.fi/a',
        'https://spotify.lin\u212a/a',
      ],
      'user info or a port': [
        'https://youtube.com@example.test/a',
        'https://coach:secret@youtube.com/a',
        'coach@youtube.com',
        'https://youtube.com:8080/a',
        'youtube.com:443/a',
      ],
      'another scheme': [
        'javascript://youtube.com/%0Aalert(1)',
        'ftp://youtube.com/a',
        `blob:${WATCH}`,
        'spotify:local:a',
        'spotify:search:tango',
      ],
      'a redirect page': [
        `${YOUTUBE}/redirect?q=https://example.test`,
        `${YOUTUBE}//Redirect/?q=example.test`,
        `${YOUTUBE}/%72edirect?q=example.test`,
        `${YOUTUBE}/watch/%2e%2e/redirect?q=example.test`,
        `${YOUTUBE}/attribution_link?u=a`,
        'https://consent.youtube.com/m?continue=a',
        'https://accounts.spotify.com/authorize?redirect_uri=a',
        `${SPOTIFY}/intl-de/redirect`,
        'https://spotify.link/content_linking?$fallback_url=a',
        'https://spotify.app.link/a/key?$ios_url=a',
      ],
      'a wrapper around anything but YouTube': [
        `${YOUTUBE}/attribution_link?u=https%3A%2F%2Fexample.test%2Fwatch`,
        `${YOUTUBE}/attribution_link?u=//example.test/watch`,
        `${YOUTUBE}/attribution_link?u=/redirect%3Fq%3Dexample.test`,
        `${YOUTUBE}/attribution_link?u=/attribution_link`,
        `https://consent.youtube.com/m?continue=${encodeURIComponent(TRACK)}`,
      ],
      'a damaged link': [
        'https://youtube.com\\@example.test',
        `${YOUTUBE}/\\example.test`,
        `${YOUTUBE}/a\0b`,
        `${YOUTUBE}/a\ud83db`,
        `${YOUTUBE}/%E0%A4a`,
      ],
    })
  )('refuses %s', (_, pastes) => {
    test.each(pastes)('such as %j', (pasted) => {
      expect(parseMusicLink(pasted)).toBeNull();
    });
  });

  test('takes a link at the limit and refuses one past it', () => {
    const longest = SHORT.padEnd(LIMITS.musicLink, 'a');
    expect(parseMusicLink(`${longest}?si=tracking`)?.url).toBe(longest);
    expect(parseMusicLink(`${longest}a`)).toBeNull();
  });

  test('refuses a huge paste, even with a link in it', () => {
    expect(parseMusicLink(`${SHORT} ${'a '.repeat(1e6)}`)).toBeNull();
  });
});
