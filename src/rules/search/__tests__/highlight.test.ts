import fc from 'fast-check';
import { expect, test } from 'vitest';
import { highlightMatch } from '../highlight';
import { anyText, SEEDED } from '../../__tests__/fixtures';

test.each([
  ['knee', 'Single [Knee] Hang'],
  ['nee', 'Single K[nee] Hang'],
  ['knee hang', 'Single [Knee Hang]'],
  ['hang single', '[Single] Knee [Hang]'],
  ['ang', 'Hanging [Ang]el'],
  ['knee', 'Hock Needle Over[knee]'],
  ['stand s', '[Stand]ing [S]plit'],
  ['birdsn', "[Bird's N]est"],
  ['bird', "[Bird]'s Nest"],
  ['oiseau', 'Nid d’[oiseau]'],
  ['hands', 'Gazelle ([Hands])'],
  ['fuss', '[Fuß]hang'],
  ['fus', '[Fuß]hang'],
  ['hang', 'Großer Fuß[hang]'],
  ['graet', '[Grät]sche'],
  ['graetsche', 'Rücken[grätsche] oben'],
  ['cigue', '[Cigüe]ña'],
  ['sire', '[Sire\u0300]ne'],
  ['coeu', '[Cœu]r'],
  ['ΑΓΓΕΛΟΣ', '[Άγγελος]'],
  ['star', '⭐️🌙 [Star]'],
  ['knee hangs', 'Single [Knee Hang]'],
  ['splits', 'Gazelle [Split]'],
  ['split', '[Split]s Away'],
  ['feet', 'Gazelle [Foot] Grab'],
  ['', 'Gazelle'],
  ['*', 'Gazelle'],
  ['gazelle split', 'Gazelle'],
])('%j highlights %s', (query, marked) => {
  const parts = highlightMatch(marked.replace(/[[\]]/g, ''), query, 'en');
  expect(
    parts.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('')
  ).toBe(marked);
});

test('the parts always spell the name', () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, (before, query, after) => {
      const name = before + query + after;
      expect(
        highlightMatch(name, query, 'en')
          .map((part) => part.text)
          .join('')
      ).toBe(name);
    }),
    SEEDED
  );
});
