import dayjs from 'dayjs';

/** The day on the phone's calendar, as 2027-01-08. Such days sort as text. */
export function dayOf(moment: dayjs.ConfigType): string {
  return dayjs(moment).format('YYYY-MM-DD');
}

/** As 2027-01. */
export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function addDays(day: string, days: number): string {
  return dayOf(dayjs(day).add(days, 'day'));
}

export function addMonths(month: string, months: number): string {
  return monthOf(dayOf(dayjs(`${month}-01`).add(months, 'month')));
}

/** A week starts on the day that is usual in the app's language. */
export function startOfWeek(day: string): string {
  return dayOf(dayjs(day).startOf('week'));
}

/** The six weeks of a month's page in a calendar. They reach into its neighbours. */
export function weeksOfMonth(month: string): string[][] {
  const first = startOfWeek(`${month}-01`);
  return Array.from({ length: 6 }, (_week, week) =>
    Array.from({ length: 7 }, (_day, day) => addDays(first, week * 7 + day))
  );
}
