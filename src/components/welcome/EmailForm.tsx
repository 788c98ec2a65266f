import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { whenOnline } from '@/hooks/useOnline';
import { useMagicLink } from '@/hooks/welcome/useSignIn';
import { explainFailure } from '@/i18n/explain';
import { pastedEmail } from '@/rules/sharing/addresses';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Mail } from '../icons';

const resolver = zodResolver(z.object({ email: pastedEmail }));

export function EmailForm({
  onSent,
}: {
  onSent: (address: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { email: '' },
  });
  const { mutate, isPending, error } = useMagicLink();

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
        error={error ? explainFailure(error) : undefined}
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
