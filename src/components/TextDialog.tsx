import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { FormField } from './FormField';

interface TextDialogProps extends DialogProps {
  label: string;
  placeholder?: string;
  initialText: string;
  schema: z.ZodType<string, string>;
  limit: number;
  onSave: (text: string) => void;
}

/** Asks for one line of text. */
export function TextDialog({
  label,
  placeholder,
  initialText,
  schema,
  limit,
  onSave,
  ...dialog
}: TextDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });

  function submit(): void {
    void handleSubmit(({ text }) => {
      onSave(text);
      dialog.onClose();
    })();
  }

  return (
    <Dialog {...dialog}>
      <FormField
        autoFocus
        control={control}
        name="text"
        label={label}
        placeholder={placeholder}
        limit={limit}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={t('common.done')} onPress={submit} />
    </Dialog>
  );
}
