import type { Language } from '../../languages';
import type { Difficulty, PoseKind } from '../../schemas/pose';
import type { ShapeTag } from '../filter';
import { remember } from '../remember';
import cs from './cs.json';
import de from './de.json';
import el from './el.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import nl from './nl.json';
import {
  readPhrases,
  rephrase,
  toPhraseBook,
  type PhraseBook,
} from './phrases';
import pl from './pl.json';
import pt from './pt.json';
import ru from './ru.json';
import sk from './sk.json';
import uk from './uk.json';

/** What search knows of a language. Each text is a list of phrases, with commas between. */
interface LanguageWords {
  /** A singular's ending, and the endings of its plurals. */
  plurals: Record<string, string[]>;
  /** Words that add nothing to a name. */
  fillers: string;
  /** By what they mean in English, so that a query may mix the two languages. */
  synonyms: Record<string, string>;
  shapes: Record<ShapeTag | Exclude<PoseKind, 'pose'> | Difficulty, string>;
}

interface PhraseBooks {
  fillers: PhraseBook;
  /** These two also drop the fillers. */
  synonyms: PhraseBook;
  shapes: PhraseBook;
}

// prettier-ignore
export const WORDS: Record<Language, LanguageWords> = {
  cs, de, el, en, es, fr, it, nl, pl, pt, ru, sk, uk,
};

const SHORTEST_NOUN = 3;

/** English names are searched in every language, so its words always apply. */
function withEnglish(language: Language): LanguageWords[] {
  return language === 'en' ? [en] : [en, WORDS[language]];
}

const endingsOf = remember((language: Language) =>
  withEnglish(language)
    .flatMap(({ plurals }) => Object.entries(plurals))
    .flatMap(([singular, plurals]) =>
      plurals.flatMap((plural) => [
        { from: plural, to: singular },
        { from: singular, to: plural },
      ])
    )
);

/** The word first, then what its singular or plural might be. Most guesses are in no name. */
export function singularAndPlural(word: string, language: Language): string[] {
  if (word.length < SHORTEST_NOUN) return [word];
  const guesses = endingsOf(language)
    .filter(({ from }) => word.endsWith(from))
    .map(({ from, to }) => word.slice(0, word.length - from.length) + to);
  return [word, ...guesses];
}

export const phraseBooks = remember((language: Language): PhraseBooks => {
  const sources = withEnglish(language);
  const fillers = sources.flatMap((words) =>
    readPhrases({ '': words.fillers })
  );
  const synonyms = sources.flatMap((words) => readPhrases(words.synonyms));
  const shapes = sources.flatMap((words) => readPhrases(words.shapes));
  // Without its "on", "hands on" would find the poses called No-Hands.
  const keptWhole = synonyms.map(({ words }) => ({ words, meant: words }));
  return {
    fillers: toPhraseBook([...fillers, ...keptWhole]),
    synonyms: toPhraseBook([...fillers, ...synonyms]),
    shapes: toPhraseBook([...fillers, ...shapes]),
  };
});

export function isFiller(word: string, language: Language): boolean {
  return dropFillers([word], language).length === 0;
}

export function dropFillers(
  words: readonly string[],
  language: Language
): string[] {
  return rephrase(words, phraseBooks(language).fillers);
}

/** Without fillers or repeats, and with one word for each set of synonyms. */
export function meaningOf(
  words: readonly string[],
  language: Language
): string[] {
  return [...new Set(rephrase(words, phraseBooks(language).synonyms))];
}
