import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { explainField } from '@/i18n/explain';
import { noteSchema } from '@/rules/schemas/progress';
import type { OutboxState } from '@/sync/outbox';
import { noteAfter } from '@/sync/topics/progress';
import { discardWithUndo } from '../discardWithUndo';
import { useOutbox } from '../shell/useOutbox';
import { useShown } from '../useShown';

const AUTOSAVE_MS = 1000;

interface Note {
  text: string;
  /** `draft` is text that only this phone holds: it is too long, or the app was killed mid-word. */
  state: 'untouched' | 'typing' | 'saved' | 'draft' | 'refused';
  /** The saved note, where a draft stands in front of it. Another phone may have written it since. */
  covered: string | undefined;
  error: string | undefined;
  type: (text: string) => void;
  save: () => void;
  discardDraft: () => void;
}

/**
 * A pose's note. Each key goes into a draft, which no sync changes. The draft is
 * saved a second after the last key, and on leaving or backgrounding.
 */
export function useNote(poseId: string): Note {
  const { actions, drafts } = useAccount();
  const stored = useShown(({ progress }) => progress[poseId]?.note ?? '');
  const draft = useStore(drafts.notes.state, (notes) => notes[poseId]);
  // It may be accepted later, so further typing has to build on it.
  const refused = useOutbox((outbox) => refusedNote(outbox, poseId));
  const [isTyping, setTyping] = useState(false);
  const [lastSaved, setLastSaved] = useState<string>();
  const text = draft ?? refused ?? stored;

  const save = useCallback(() => {
    setTyping(false);
    const note = noteSchema.safeParse(drafts.notes.state.getState()[poseId]);
    if (!note.success) return;
    actions.progress.change(poseId, { note: note.data });
    drafts.notes.discard(poseId);
    setLastSaved(note.data);
  }, [actions, drafts, poseId]);

  useEffect(() => {
    if (!isTyping) return undefined;
    const timer = setTimeout(save, AUTOSAVE_MS);
    return () => clearTimeout(timer);
  }, [isTyping, draft, save]);

  useEffect(() => {
    if (!isTyping) return undefined;
    const listener = AppState.addEventListener('change', save);
    return () => {
      listener.remove();
      save();
    };
  }, [isTyping, save]);

  function stateOf(): Note['state'] {
    if (isTyping) return 'typing';
    if (draft !== undefined) return 'draft';
    if (refused !== undefined) return 'refused';
    return lastSaved === stored ? 'saved' : 'untouched';
  }

  return {
    text,
    state: stateOf(),
    covered:
      stateOf() === 'draft' && !text.includes(stored) ? stored : undefined,
    error: explainField(noteSchema.safeParse(text).error?.issues[0]),
    type(typed) {
      void drafts.notes.keep(poseId, typed);
      setTyping(true);
    },
    save,
    discardDraft: () => discardWithUndo(drafts.notes, poseId, text),
  };
}

/** The user's latest note, if the server has refused it. */
function refusedNote(
  { waiting, notSaved }: OutboxState,
  poseId: string
): string | undefined {
  if (noteAfter(waiting, poseId) !== undefined) return undefined;
  const refused = notSaved.flatMap(({ edits }) => edits);
  return noteAfter(refused, poseId);
}
