import fc from 'fast-check';
import { createInstance } from 'i18next';
import { encode } from 'uqr';
import { expect, it } from 'vitest';
import en from '@/i18n/locales/en.json';
import { BLANK_ITEM } from '../../../schemas/flowItem';
import { flowSheet } from '..';

const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});

function sheetOf({ items = [], ...flow }, more = {}) {
  return flowSheet({
    flow: {
      title: 'Week 4',
      type: 'training',
      description: '',
      ...flow,
      items: items.map((item) => ({ ...BLANK_ITEM, ...item })),
    },
    ownerName: 'Coach',
    poses: {
      gazelle: { name: 'Gazelle', picture: 'data:image/webp;base64,AA==' },
    },
    language: 'en',
    t,
    fonts: { regular: 'a.ttf', semibold: 'b.ttf', display: 'c.ttf' },
    colors: { light: {}, dark: {} },
    ...more,
  });
}

const linesOf = (html) =>
  html
    .slice(html.indexOf('<main>'), html.indexOf('</main>'))
    .split(/<[^>]*>|\n/)
    .filter(Boolean);
const tagsOf = (html) => html.match(/<[^>]*>/g);

it('shows the music, and each step’s times, side and cue', () => {
  const html = sheetOf({
    music_url: 'https://youtu.be/abcdefghijk?t=42',
    music_title: 'Moonrise',
    items: [
      { label: 'Floor intro', seconds: 65 },
      { pose_id: 'gazelle', side: 'right', seconds: 20, cue: 'Hold' },
    ],
  });
  expect(linesOf(html).join(' | ')).toBe(
    'Week 4 | Training set by Coach · 2 steps · 1:25 | Moonrise, starts at 0:42 | ' +
      '1 | 0:00 · 65 s | Floor intro | 2 | 1:05 · 20 s | Gazelle, right | Hold'
  );
  expect(html).toContain('src="data:image/webp;base64,AA=="');
});

it('shows no times for a flow without holds', () => {
  const lines = linesOf(sheetOf({ items: [{ pose_id: 'gazelle' }] }));
  expect(lines).toEqual([
    'Week 4',
    'Training set by Coach · 1 step',
    '1',
    'Gazelle',
  ]);
});

it('keeps the place of a withdrawn pose', () => {
  expect(linesOf(sheetOf({ items: [{ pose_id: 'gone' }] }))).toContain(
    en.pose.unavailable
  );
});

it('names unnamed music by its address', () => {
  const html = sheetOf({ music_url: 'https://youtu.be/abcdefghijk' });
  expect(linesOf(html)).toContain('youtu.be/abcdefghijk');
});

it('has a QR code only when it is given an address', () => {
  const qrUrl = 'https://api.lyrid.test/f/token';
  const squares = (html) => html.match(/h1v1h-1z/g) ?? [];
  const dark = encode(qrUrl, { ecc: 'M' }).data.flat().filter(Boolean);
  expect(squares(sheetOf({}, { qrUrl }))).toHaveLength(dark.length);
  expect(squares(sheetOf({}))).toEqual([]);
});

it('keeps whatever people write as text', () => {
  const withText = (text) =>
    sheetOf(
      {
        title: text,
        description: text,
        music_title: text,
        items: [{ label: text, cue: text, side: 'left' }],
      },
      { ownerName: text }
    );
  const markup = fc.string({
    minLength: 1,
    unit: fc.constantFrom('<', '>', '"', '&', '</title>', '<script>', 'a'),
  });
  fc.assert(
    fc.property(markup, (text) => {
      expect(tagsOf(withText(text))).toEqual(tagsOf(withText('a')));
    }),
    { seed: 18 }
  );
});
