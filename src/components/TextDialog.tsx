import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { FormField } from './FormField';
import { formResolver } from './formResolver';

interface TextDialogProps extends DialogProps {
  label: string;
  placeholder?: string;
  initialText: string;
  schema: z.ZodType<string, string>;
  limit: number;
  /** Lets a long line wrap in its field. */
  multiline?: boolean;
  inputMode?: 'email';
  onSave: (text: string) => void;
}

/** Asks for one line of text. */
export function TextDialog({
  label,
  placeholder,
  initialText,
  schema,
  limit,
  multiline,
  inputMode,
  onSave,
  ...dialog
}: TextDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: formResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const [leaving, setLeaving] = useState(false);

  function close(): void {
    if (getValues('text') === initialText) dialog.onClose();
    else setLeaving(true);
  }

  function submit(): void {
    void handleSubmit(({ text }) => {
      onSave(text);
      dialog.onClose();
    })();
  }

  // The same Dialog, so that its modal stays up: iOS presents none while one is leaving.
  if (leaving) {
    return (
      <Dialog
        title={t('common.unsavedTitle')}
        body={t('common.unsavedBody')}
        cancelLabel={t('common.keepEditing')}
        onClose={() => setLeaving(false)}
      >
        <Button
          variant="danger"
          label={t('common.discard')}
          onPress={dialog.onClose}
        />
      </Dialog>
    );
  }
  return (
    // Android shows no keyboard for a field that is focused before its window is up.
    <Dialog {...dialog} onClose={close} onShow={() => setFocus('text')}>
      <FormField
        control={control}
        name="text"
        label={label}
        placeholder={placeholder}
        limit={limit}
        multiline={multiline}
        inputMode={inputMode}
        submitBehavior="submit"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={t('common.done')} onPress={submit} />
    </Dialog>
  );
}
