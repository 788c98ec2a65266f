import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explainField } from '@/i18n/explain';
import { formatTime, readTimeUpTo } from '@/rules/flows/times';
import { LIMITS } from '@/rules/limits';
import type { MusicLink } from '@/rules/music';
import { startingAt, type Music } from '@/rules/music/song';
import { LATEST_START } from '@/rules/music/startTime';
import { checkedContentSchema } from '@/rules/schemas/flow';
import { useTimeField } from '../editor/useTimeField';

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
  const length = useTimeField(
    startingAt(link, 0),
    music.music_seconds,
    (music_seconds) => onChange({ music_seconds })
  );
  const [start, setStart] = useState<{ text: string; urlBefore: string }>();
  // "1:3" is on its way to "1:30".
  const [isTypingStart, setIsTypingStart] = useState(false);
  const isStartBad = readTimeUpTo(LATEST_START, start?.text ?? '') === null;

  function nameError(): string | undefined {
    const { shape } = checkedContentSchema;
    const { error } = shape.music_title.safeParse(music.music_title);
    return explainField(error?.issues[0]);
  }

  function lengthError(): string | undefined {
    if (length.isUnread) return t('music.unreadLength');
    const isTooLong = (music.music_seconds ?? 0) > LIMITS.musicSeconds;
    return isTooLong ? t('refusals.invalid_music_length') : undefined;
  }

  return {
    name: {
      value: music.music_title ?? '',
      error: nameError(),
      onChangeText: (text) => onChange({ music_title: text || null }),
    },
    length: {
      value: length.typed ?? showTime(music.music_seconds),
      error: lengthError(),
      onChangeText: length.type,
    },
    start: {
      value: start?.text ?? showTime(link.startSeconds),
      error: isStartBad && !isTypingStart ? t('music.unreadStart') : undefined,
      onChangeText(text) {
        const seconds = readTimeUpTo(LATEST_START, text);
        const urlBefore = start?.urlBefore ?? link.url;
        setStart({ text, urlBefore });
        setIsTypingStart(true);
        onChange({
          music_url: seconds === null ? urlBefore : startingAt(link, seconds),
        });
      },
    },
    endTyping() {
      length.endTyping();
      setIsTypingStart(false);
      if (!isStartBad) setStart(undefined);
    },
  };
}

function showTime(seconds: number | null): string {
  return seconds ? formatTime(seconds) : '';
}
