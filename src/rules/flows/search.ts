import type { FlowContent } from '../schemas/flow';
import { bareWords, fold } from '../search/fold';

/** What a flow is found by: its title, its description, its music's name and its sender. */
export function searchableText(flow: FlowContent, sender = ''): string {
  const text = [flow.title, flow.description, flow.music_title, sender].join(
    ' '
  );
  return bareWords(fold(text)).join(' ');
}

/** Tells whether a searchable text holds every word of the query, in any order. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = bareWords(fold(query));
  return (text) => words.every((word) => text.includes(word));
}
