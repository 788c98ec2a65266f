import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../../limits';
import { parseMusicLink } from '..';
import { anyText, SEEDED } from '../../__tests__/fixtures';

const STORED_HOSTS = {
  spotify: [
    'open.spotify.com',
    'spotify.com',
    'www.spotify.com',
    'spotify.link',
    'spotify.app.link',
    'spoti.fi',
  ],
  youtube: ['www.youtube.com', 'music.youtube.com', 'youtu.be'],
};

const oneOf = (words) => fc.constantFrom(...words.split(' '));
const noise = fc.oneof(
  anyText,
  oneOf('@ \\ . .. %2e %2F %25 %40 %20 : # ? & ) ~ + \u200b \t ё')
);
const mostly = (usual) => fc.oneof({ arbitrary: usual, weight: 5 }, noise);

const host = fc.oneof(
  fc.constantFrom(...Object.values(STORED_HOSTS).flat()),
  oneOf('m.youtube.com youtube-nocookie.com embed.spotify.com example.test')
);
const segment = mostly(
  oneOf(
    'watch embed v videoseries live_stream shorts search redirect track playlist user intl-de aB3_-'
  )
);
const parameter = fc
  .tuple(
    oneOf('v list index t start si q pt uri highlight channel'),
    mostly(
      oneOf('aB3_- 42 1m30s 99:59:99 spotify:track:aB3 https://example.test')
    )
  )
  .map((pair) => pair.join('='));
const link = fc
  .tuple(
    fc.constantFrom('https://', 'http://', 'Listen: https://', 'ftp://', ''),
    host,
    fc.array(segment, { maxLength: 4 }),
    fc.array(parameter, { maxLength: 4 }),
    fc.constantFrom('', '#t=5', '#1:05', '#999:99')
  )
  .map(
    ([scheme, name, path, query, fragment]) =>
      `${scheme}${name}/${path.join('/')}?${query.join('&')}${fragment}`
  );
const damagedLink = fc
  .tuple(link, fc.nat(40), noise)
  .map(([text, at, extra]) => text.slice(0, at) + extra + text.slice(at));
const accepted = fc
  .oneof(link, damagedLink)
  .filter((text) => parseMusicLink(text) !== null);

const MANY = { ...SEEDED, numRuns: 2000 };

test('whatever is accepted leads a browser to an allowed host', () => {
  fc.assert(
    fc.property(accepted, (text) => {
      const { url, kind } = parseMusicLink(text);
      const opened = new URL(url);
      expect(STORED_HOSTS[kind]).toContain(opened.host);
      expect(opened).toMatchObject({
        href: url,
        protocol: 'https:',
        username: '',
      });
      expect(opened.pathname.split('/')[1]).not.toBe('redirect');
    }),
    MANY
  );
});

test('whatever is accepted is unchanged by a second pass', () => {
  fc.assert(
    fc.property(accepted, (text) => {
      const first = parseMusicLink(text);
      expect(parseMusicLink(first.url)).toEqual(first);
    }),
    MANY
  );
});

test('whatever is accepted is stored as plain ASCII within the limit', () => {
  fc.assert(
    fc.property(accepted, (text) => {
      const { url } = parseMusicLink(text);
      expect(url).toMatch(/^[!-~]+$/);
      expect(url.length).toBeLessThanOrEqual(LIMITS.musicLink);
    }),
    MANY
  );
});
