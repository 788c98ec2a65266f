import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { explainField } from '@/i18n/explain';
import { noteSchema } from '@/rules/schemas/progress';
import { discardWithUndo } from '../discardWithUndo';
import { useShown } from '../useShown';

const AUTOSAVE_MS = 1000;

interface Note {
  text: string;
  /** `draft` is text that only this phone holds: it was refused, or is too long. */
  state: 'untouched' | 'typing' | 'saved' | 'draft';
  error: string | undefined;
  focus: () => void;
  type: (text: string) => void;
  blur: () => void;
  saveDraft: () => void;
  discardDraft: () => void;
}

/** A pose's note. It saves a second after the last key, and on leaving or backgrounding. */
export function useNote(poseId: string): Note {
  const { actions, noteDrafts } = useAccount();
  const stored = useShown(({ progress }) => progress[poseId]?.note ?? '');
  const draft = useStore(noteDrafts.state, (drafts) => drafts[poseId]);
  // Held while the field has focus, so that a sync never changes text under the fingers.
  const [held, setHeld] = useState<string>();
  const [state, setState] = useState<Note['state']>('untouched');
  const unsaved = useRef<string>(undefined);
  const text = held ?? draft ?? stored;

  const save = useCallback(() => {
    const typed = unsaved.current;
    if (typed === undefined) return;
    unsaved.current = undefined;

    const note = noteSchema.safeParse(typed);
    if (note.success) {
      actions.changeProgress(poseId, { note: note.data });
      noteDrafts.discard(poseId);
      setState('saved');
    } else {
      void noteDrafts.keep(poseId, typed);
    }
  }, [actions, noteDrafts, poseId]);

  useEffect(() => {
    const timer = setTimeout(save, AUTOSAVE_MS);
    return () => clearTimeout(timer);
  }, [held, save]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', save);
    return () => {
      listener.remove();
      save();
    };
  }, [save]);

  return {
    text,
    state: draft === undefined ? state : 'draft',
    error: explainField(noteSchema.safeParse(text).error?.issues[0]),
    focus: () => setHeld(text),
    type(typed) {
      unsaved.current = typed;
      setHeld(typed);
      setState('typing');
    },
    blur() {
      save();
      setHeld(undefined);
    },
    saveDraft() {
      unsaved.current = text;
      save();
    },
    discardDraft() {
      unsaved.current = undefined;
      setHeld(undefined);
      setState('untouched');
      discardWithUndo(noteDrafts, poseId, text);
    },
  };
}
