import type { Class } from '@/rules/schemas/class';
import { NO_CHIPS, type Chips } from '@/rules/sharing/chips';
import { mergeAddresses } from '@/rules/sharing/classes';
import { useFormDraft, type FormDraft } from './useFormDraft';

interface ClassForm extends Chips {
  name: string;
  /** The list that the chips started from, once they differ from it. */
  base?: string[];
}

/** A class's form. Its chips are today's list with the draft's changes, so another phone's stay. */
export function useClassForm(
  draftName: string,
  current: Class | undefined
): Omit<FormDraft<ClassForm>, 'read'> {
  const { name = '', emails = [] } = current ?? {};
  const draft = useFormDraft<ClassForm>(draftName, {
    ...NO_CHIPS,
    name,
    chips: emails,
  });

  function upToDate(form: ClassForm): ClassForm {
    const { base = emails, chips: edited } = form;
    return { ...form, chips: mergeAddresses(emails, { base, edited }) };
  }

  return {
    ...draft,
    form: upToDate(draft.form),
    change: (update) =>
      draft.change((kept) => {
        const before = upToDate(kept);
        const form = { ...before, ...update(before) };
        const differs = form.chips.join() !== emails.join();
        return { ...form, base: differs ? emails : undefined };
      }),
  };
}
