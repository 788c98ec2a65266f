import { withoutInvisibles } from '../text';

const LONGEST_TIME = 40;
/** Far past any limit. A larger number is not meant as a time. */
const MOST_SECONDS = 999_999;

/** Each unit as the app's languages write or shorten it. */
const UNIT_WORDS = {
  h: /^(h|hrs?|ho[udr]\p{L}*|heures?|std|stunden?|or[ae]|u|uur|godz\p{L}*|ч|час\p{L}*|год\p{L}*|[ώω](ρ\p{L}*)?)$/u,
  m: /^(m|mn|min\p{L}*|м|мин\p{L}*|хв\p{L}*|λ|λεπ\p{L}*)$/u,
  s: /^(s|se[ckg]\p{L}*|с|сек\p{L}*|δ|δλ|δευτ\p{L}*)$/u,
};

/** "1:30", "1.30", "1 30", ":30", "3:30 m" or "1:02:03". */
const ON_A_CLOCK = /^(?:(\d+)[:., ](?=[0-5]\d\D))?(\d*)[:., ]([0-5]\d)[ms]?$/;
/** "90", "20s", "1m30" or "1h2m3s". */
const WITH_UNITS = /^(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?$/;
/** "1.5m". */
const DECIMAL_MINUTES = /^(\d+)[.,](\d)m$/;

/**
 * The seconds in a time as someone typed it. Null for anything else, and for
 * what could mean two things: "1.5" may be 1:05, 1:50 or a minute and a half.
 */
export function readTime(typed: string): number | null {
  if (typed.trim().length > LONGEST_TIME) return null;
  const text = tidy(typed);

  const decimal = DECIMAL_MINUTES.exec(text);
  if (decimal) return Number(decimal[1]) * 60 + Number(decimal[2]) * 6;

  const parts = ON_A_CLOCK.exec(text) ?? WITH_UNITS.exec(text);
  if (!parts || text === '') return null;
  const [, hours = 0, minutes = 0, seconds = 0] = parts;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** For a field: an empty one is 0. Null for what cannot be read, or is too much. */
export function readTimeUpTo(most: number, typed: string): number | null {
  const seconds = typed.trim() === '' ? 0 : readTime(typed);
  return seconds !== null && seconds <= most ? seconds : null;
}

/** Stands in a draft for a time that cannot be read. It cannot be saved. */
export const UNREAD_TIME = 0;

/** What a draft holds of a typed hold or length. Nothing, or zero, is none. */
export function readDraftTime(typed: string): number | null {
  const seconds = readTimeUpTo(MOST_SECONDS, typed);
  if (seconds === null) return UNREAD_TIME;
  return seconds === 0 ? null : seconds;
}

/** As a player shows it: "0:42" or "1:02:03". */
export function formatTime(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const rest = twoDigits(Math.floor(seconds) % 60);
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${rest}`
    : `${minutes}:${rest}`;
}

/** Turns each unit into its letter, and drops the spaces that mean nothing. */
function tidy(typed: string): string {
  return (
    withoutInvisibles(typed)
      .toLowerCase()
      .replace(/(\p{L}+)\.?/gu, (_, word: string) => unitOf(word))
      .replace(/["“”„″]|['‘’‚′´`]{2}/g, 's')
      .replace(/['‘’‚′´`]/g, 'm')
      .normalize('NFKC')
      .replace(/\s+/g, ' ')
      .replace(/ ?([^\d ]) ?/g, '$1')
      .trim()
      // "1h30" is an hour and a half.
      .replace(/h(\d+)$/, 'h$1m')
  );
}

function unitOf(word: string): string {
  const unit = Object.entries(UNIT_WORDS).find(([, words]) => words.test(word));
  return unit ? unit[0] : '?';
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
