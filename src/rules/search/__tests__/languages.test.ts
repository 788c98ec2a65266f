import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../languages';
import { createPoseSearch } from '..';
import { pose } from '../../__tests__/fixtures';
import { byName } from './support';

/** A name, then ways to type it. */
const TYPED = {
  en: [['Man in the Moon', 'MOON MAN', 'maninthemoon']],
  cs: [
    ['Muž na měsíci', 'muz na mesici'],
    ['Mořská panna', 'MORSKA'],
  ],
  de: [
    ['Grätsche', 'gratsche', 'graetsche', 'grae', 'GRÄTSCHE'],
    ['Fußhang', 'fusshang', 'FUẞHANG'],
    ['Rückwärtsrolle', 'rueckwa', 'ruckwaerts', 'rückwaerts', 'waerts'],
  ],
  es: [
    ['Ángel', 'angel', '¿ÁNGEL?'],
    ['Araña', 'arana'],
    ['Cigüeña', 'ciguena'],
  ],
  fr: [
    ['Nid d’oiseau', "nid d'oiseau", 'nid doiseau', 'nid d oiseau'],
    ['Cœur de sirène', 'coeur sirene', 'CŒUR'],
    ['Ex æquo', 'aequo'],
  ],
  it: [
    ['Verticale a metà', 'meta', "meta'"],
    ["Volo dell'angelo", 'dell’angelo'],
  ],
  nl: [
    ['Vrije zeemeermin', 'vrĳe', 'VRĲE'],
    ['Zĳwaartse knieën', 'zijwaartse knieen'],
  ],
  pl: [
    ['Człowiek na księżycu', 'czlowiek na ksiezycu'],
    ['Anioł', 'ANIOŁ', 'aniol'],
  ],
  pt: [
    ['Escorpião', 'escorpiao'],
    ['Balanço', 'BALANCO'],
  ],
  sk: [
    ['Šnúra', 'snura'],
    ['Ľahký vis na pätách', 'lahky patach'],
  ],
  el: [
    ['Άγγελος', 'αγγελοσ', 'ΑΓΓΕΛΟΣ'],
    ['Κρέμασμα', 'ΚΡΕΜΑΣ', 'κρεμας'],
    ['Πλαϊνό', 'πλαινο'],
  ],
  ru: [
    ['Гнёздышко', 'гнездышко', 'ГНЁЗДЫШКО'],
    ['Обратный ангел', 'обратныи'],
  ],
  uk: [
    ['Ґудзик', 'гудзик'],
    ['Газель', 'ґазель'],
    ['Їжачок', 'іжачок'],
    ['Вис на пʼятах', "п'ятах", 'пятах'],
  ],
};

describe.each(LANGUAGES)('in %s', (language) => {
  const named = TYPED[language].map(([name]) =>
    pose('Pose', { names: { [language]: name } })
  );
  const cases = TYPED[language].flatMap(([name, ...queries]) =>
    queries.map((query) => [query, name])
  );

  test.each(cases)('%s finds %s', (query, name) => {
    const found = byName(createPoseSearch(named, language)(query));
    expect(found.map((match) => match.matchedName)).toEqual([name]);
  });
});

test.each([
  ['toe', 'Top Bar'],
  ['ecke', 'Rücken'],
])('spelling out umlauts does not make %s find %s', (query, name) => {
  expect(byName(createPoseSearch([pose(name)], 'de')(query))).toEqual([]);
});
