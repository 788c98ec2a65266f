import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import type { Language } from '@/rules/languages';

dayjs.extend(relativeTime);

/** "5 minutes ago". A time just ahead of `now` reads as a moment ago. */
export function formatAgo(time: string, now: number): string {
  return dayjs(Math.min(Date.parse(time), now)).from(now);
}

export function formatDate(time: string, language: Language): string {
  return new Intl.DateTimeFormat(language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  }).format(new Date(time));
}

/** A calendar day, such as 2027-01-08, with these of its parts. No time zone shifts it. */
export function formatDay(
  day: string,
  language: string,
  parts: Intl.DateTimeFormatOptions = {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  }
): string {
  return new Intl.DateTimeFormat(language, {
    ...parts,
    timeZone: 'UTC',
  }).format(new Date(day));
}

export function formatPercent(percent: number, language: Language): string {
  return new Intl.NumberFormat(language, { style: 'percent' }).format(
    percent / 100
  );
}

export function formatPrice(
  price: number,
  currency: string,
  language: Language
): string {
  return new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
  }).format(price);
}
