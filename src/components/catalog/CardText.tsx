import type { ReactElement } from 'react';
import { Text as Span } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import type { NamePart } from '@/rules/search/highlight';
import { Text, type TextProps } from '../Text';

/** The letters of a long word are at most this wide on average, as a share of the text's size. */
const LETTER_WIDTH = 0.65;
const SMALLEST_SIZE = 9;
const LEADING = 4;

interface CardTextProps extends TextProps {
  text: string | NamePart[];
  size: number;
  /** The width that it has. */
  room: number;
}

/** Text for a narrow card. It shrinks a little sooner than break a word, and marks what matched. */
export function CardText({
  text,
  size,
  room,
  ...props
}: CardTextProps): ReactElement {
  const parts = typeof text === 'string' ? [{ text, matched: false }] : text;
  const words = parts
    .map((part) => part.text)
    .join('')
    .split(/[ -]/);
  const longest = Math.max(...words.map((word) => word.length));
  const scale = useTextScale();
  const fitting = room / (longest * LETTER_WIDTH);
  const fontSize = Math.min(size, Math.max(fitting, SMALLEST_SIZE) / scale);

  return (
    <Text style={{ fontSize, lineHeight: size + LEADING }} {...props}>
      {parts.map((part, index) =>
        part.matched ? (
          <Span key={index} className="font-strong text-accent">
            {part.text}
          </Span>
        ) : (
          part.text
        )
      )}
    </Text>
  );
}
