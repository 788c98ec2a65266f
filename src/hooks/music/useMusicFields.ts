import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explainField } from '@/i18n/explain';
import { formatTime, readTime, readTimeUpTo } from '@/rules/flows/times';
import { LIMITS } from '@/rules/limits';
import type { MusicLink } from '@/rules/music';
import { startingAt, type Music } from '@/rules/music/song';
import { LATEST_START } from '@/rules/music/startTime';
import { checkedContentSchema } from '@/rules/schemas/flow';

/** Stands in a draft for a typed length that makes no sense. It cannot be saved. */
const BAD_LENGTH = 0;

interface FieldState {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface MusicFields {
  name: FieldState;
  length: FieldState;
  start: FieldState;
  /** Tidies the times that can be read, and finds fault with the others. */
  endTyping: () => void;
}

/** The music's name, length and start. Each key counts at once, and a time that cannot be read stays as typed. */
export function useMusicFields(
  music: Music,
  link: MusicLink,
  onChange: (change: Partial<Music>) => void
): MusicFields {
  const { t } = useTranslation();
  const [length, setLength] = useState<string>();
  const [start, setStart] = useState<{ text: string; urlBefore: string }>();
  // "1:3" is on its way to "1:30".
  const [typingIn, setTypingIn] = useState<'length' | 'start'>();
  const isLengthBad = music.music_seconds === BAD_LENGTH;
  const isStartBad = readTimeUpTo(LATEST_START, start?.text ?? '') === null;

  function nameError(): string | undefined {
    const { shape } = checkedContentSchema;
    const { error } = shape.music_title.safeParse(music.music_title);
    return explainField(error?.issues[0]);
  }

  function lengthError(): string | undefined {
    if (!isLengthBad) return undefined;
    if (length && readTime(length)) return t('refusals.invalid_music_length');
    return typingIn === 'length' ? undefined : t('music.unreadLength');
  }

  return {
    name: {
      value: music.music_title ?? '',
      error: nameError(),
      onChangeText: (text) => onChange({ music_title: text || null }),
    },
    length: {
      value: length ?? showTime(music.music_seconds),
      error: lengthError(),
      onChangeText(text) {
        const seconds = readTimeUpTo(LIMITS.musicSeconds, text);
        setLength(text);
        setTypingIn('length');
        onChange({
          music_seconds: seconds === null ? BAD_LENGTH : seconds || null,
        });
      },
    },
    start: {
      value: start?.text ?? showTime(link.startSeconds),
      error:
        isStartBad && typingIn !== 'start' ? t('music.unreadStart') : undefined,
      onChangeText(text) {
        const seconds = readTimeUpTo(LATEST_START, text);
        const urlBefore = start?.urlBefore ?? link.url;
        setStart({ text, urlBefore });
        setTypingIn('start');
        onChange({
          music_url: seconds === null ? urlBefore : startingAt(link, seconds),
        });
      },
    },
    endTyping() {
      setTypingIn(undefined);
      if (!isLengthBad) setLength(undefined);
      if (!isStartBad) setStart(undefined);
    },
  };
}

function showTime(seconds: number | null): string {
  return seconds ? formatTime(seconds) : '';
}
