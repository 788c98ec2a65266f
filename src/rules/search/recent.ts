import { toSingleLine } from '../text';
import { fold } from './fold';

const MOST_RECENT_SEARCHES = 8;

/** The recent searches, newest first, once this one has been made. */
export function withSearch(recent: readonly string[], text: string): string[] {
  const query = toSingleLine(text);
  const others = recent.filter((other) => fold(other) !== fold(query));
  return [query, ...others].filter(Boolean).slice(0, MOST_RECENT_SEARCHES);
}
