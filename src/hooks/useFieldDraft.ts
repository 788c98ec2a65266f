import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';

/** A field's text, kept on the phone until it is emptied. */
export function useFieldDraft(name: string): [string, (text: string) => void] {
  const { fields } = useAccount().drafts;
  const text = useStore(fields.state, (drafts) => drafts[name] ?? '');
  const keep = useCallback(
    (next: string) =>
      next ? void fields.keep(name, next) : fields.discard(name),
    [fields, name]
  );
  return [text, keep];
}
