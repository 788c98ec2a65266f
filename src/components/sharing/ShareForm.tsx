import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useFieldDraft } from '@/hooks/useFieldDraft';
import type { ShareResult, Sharing } from '@/hooks/sharing/useSharing';
import { readAddresses } from '@/rules/sharing/addresses';
import { Button } from '../Button';
import { Field } from '../Field';
import { Send } from '../icons';
import { RecentAddresses } from './RecentAddresses';
import { ShareResults } from './ShareResults';

export function ShareForm({
  flowId,
  sharing: { current, share, busy },
}: {
  flowId: string;
  sharing: Sharing;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useFieldDraft(`addresses-${flowId}`);
  const [results, setResults] = useState<ShareResult[]>();

  const taken = [
    ...readAddresses(text).map(({ email }) => email),
    ...(current.data?.shares ?? []).map((sent) => sent.recipient_email),
  ];
  const recent = (current.data?.recent ?? []).filter(
    (address) => !taken.includes(address)
  );

  function submit(): void {
    if (busy) return;
    // The results appear where the keyboard is.
    Keyboard.dismiss();
    share(text, (outcome) => {
      setResults(outcome);
      // What failed stays in the field, to mend or to send again.
      const failed = outcome
        .filter(({ failure }) => failure)
        .map(({ address }) => address);
      setText(failed.join(', '));
    });
  }

  return (
    <View className="gap-3">
      <Field
        labelHidden
        multiline
        label={t('share.addresses')}
        placeholder={t('share.addresses')}
        value={text}
        readOnly={busy}
        onChangeText={(typed) => {
          setText(typed);
          setResults(undefined);
        }}
        error={
          results?.length === 0 && text === ''
            ? t('refusals.invalid_email')
            : undefined
        }
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RecentAddresses
        addresses={recent}
        onAdd={(added) =>
          setText([text.trim(), ...added].filter(Boolean).join('\n'))
        }
      />
      <Button
        icon={Send}
        label={t('share.action')}
        busy={busy}
        onPress={submit}
      />
      {results && results.length > 0 && <ShareResults results={results} />}
    </View>
  );
}
