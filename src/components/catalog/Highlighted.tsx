import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { highlightMatch } from '@/rules/search/highlight';

/** A name with the searched letters marked. It goes inside a Text, and takes its font. */
export function Highlighted({
  name,
  query,
}: {
  name: string;
  query: string;
}): ReactNode {
  return highlightMatch(name, query).map(({ text, matched }, index) =>
    matched ? (
      <Span key={index} className="text-accent underline">
        {text}
      </Span>
    ) : (
      text
    )
  );
}
