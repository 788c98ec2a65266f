import { useCallback } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useFieldDraft } from '../useFieldDraft';

export interface FormDraft<Form> {
  form: Form;
  /** The form as it is by then. This and `change` still work once the screen has closed. */
  read: () => Form;
  change: (update: (form: Form) => Partial<Form>) => void;
  discard: () => void;
  /** It differs from how it started. */
  isChanged: boolean;
}

/** A form that a stray swipe or a force-quit does not empty. Only what differs from `start` is kept. */
export function useFormDraft<Form extends object>(
  name: string,
  start: Form
): FormDraft<Form> {
  const { fields } = useAccount().drafts;
  const [kept, keep] = useFieldDraft(name);
  const read = useCallback(
    () => withChanges(start, fields.state.getState()[name]),
    [start, fields, name]
  );
  const change = useCallback(
    (update: (form: Form) => Partial<Form>) => {
      const before = read();
      const changes = Object.entries({ ...before, ...update(before) }).filter(
        ([field, value]) =>
          JSON.stringify(value) !== JSON.stringify(start[field as keyof Form])
      );
      keep(
        changes.length > 0 ? JSON.stringify(Object.fromEntries(changes)) : ''
      );
    },
    [read, keep, start]
  );

  return {
    form: withChanges(start, kept),
    read,
    change,
    discard: () => keep(''),
    isChanged: Boolean(kept),
  };
}

function withChanges<Form>(start: Form, json: string | undefined): Form {
  return json ? { ...start, ...JSON.parse(json) } : start;
}
