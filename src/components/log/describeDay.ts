import type { i18n as I18n } from 'i18next';
import { formatDay } from '@/i18n/format';
import { addDays } from '@/rules/training/days';

/** "Today", "Yesterday" or "Monday, January 4", with the year if it is another. */
export function describeDay(day: string, today: string, i18n: I18n): string {
  if (day === today) return i18n.t('log.today');
  if (day === addDays(today, -1)) return i18n.t('log.yesterday');
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, i18n.language, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    ...(!isThisYear && { year: 'numeric' }),
  });
}
