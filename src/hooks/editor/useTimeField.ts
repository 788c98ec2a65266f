import { useState } from 'react';
import { readDraftTime, UNREAD_TIME } from '@/rules/flows/times';
import { useFieldDraft } from '../useFieldDraft';

interface TimeField {
  /** To show in place of the time: while it is typed, and for good if it cannot be read. */
  typed: string | undefined;
  /** False while it is typed, since "1:3" is on its way to "1:30". */
  isUnread: boolean;
  type: (text: string) => void;
  endTyping: () => void;
}

/** A time in a flow's draft, which each key changes at once. `subject` is what it times. */
export function useTimeField(
  subject: string,
  seconds: number | null,
  onChange: (seconds: number | null) => void
): TimeField {
  const [typing, setTyping] = useState<string>();
  const [unread, keepUnread] = useFieldDraft(`time/${subject}`);
  const isUnread = seconds === UNREAD_TIME && typing === undefined;

  return {
    typed: isUnread ? unread : typing,
    isUnread,
    type(text) {
      const read = readDraftTime(text);
      setTyping(text);
      keepUnread(read === UNREAD_TIME ? text : '');
      onChange(read);
    },
    endTyping: () => setTyping(undefined),
  };
}
