import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { whenOnline } from '@/hooks/useOnline';
import { useFailureFor } from '@/hooks/welcome/useFailureFor';
import { useMagicLink } from '@/hooks/welcome/useSignIn';
import { pastedEmail } from '@/rules/sharing/addresses';
import { signInAttempt } from '@/session/signInAttempt';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { formResolver } from '../formResolver';
import { Mail } from '../icons';

const resolver = formResolver(z.object({ email: pastedEmail }));

interface EmailFormProps {
  onEdit?: (text: string) => void;
  onSent: (address: string) => void;
}

export function EmailForm({ onEdit, onSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { email: signInAttempt.getState().address },
  });
  const text = useWatch({ control, name: 'email' });
  const magicLink = useMagicLink();
  const { mutate, isPending } = magicLink;
  const failure = useFailureFor(pastedEmail.safeParse(text).data, magicLink);
  useEffect(() => onEdit?.(text), [onEdit, text]);

  function submit(): void {
    if (isPending) return;
    void handleSubmit(({ email }) =>
      whenOnline(() => mutate(email, { onSuccess: () => onSent(email) }))
    )();
  }

  return (
    <>
      <FormField
        labelHidden
        control={control}
        name="email"
        label={t('welcome.email')}
        placeholder={t('welcome.email')}
        icon={Mail}
        error={failure}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label={t('welcome.sendLink')} busy={isPending} onPress={submit} />
    </>
  );
}
