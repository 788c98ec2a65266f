import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useKeptText } from '@/hooks/useKeptText';
import type { ShareResult, Sharing } from '@/hooks/useSharing';
import { readAddresses } from '@/rules/addresses';
import { Button } from '../Button';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Mail, Plus, Send } from '../icons';
import { Text } from '../Text';
import { ShareResults } from './ShareResults';

const RECENT_SHOWN = 4;

export function ShareForm({
  flowId,
  sharing: { current, share, busy },
}: {
  flowId: string;
  sharing: Sharing;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useKeptText(`addresses-${flowId}`);
  const [results, setResults] = useState<ShareResult[]>();

  const taken = [
    ...readAddresses(text).map(({ email }) => email),
    ...(current.data?.shares ?? []).map((sent) => sent.recipient_email),
  ];
  const recent = (current.data?.recent ?? [])
    .filter((address) => !taken.includes(address))
    .slice(0, RECENT_SHOWN);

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
      setText((typed) => (typed === text ? failed.join(', ') : typed));
    });
  }

  return (
    <View className="gap-3">
      <Field
        labelHidden
        label={t('share.addresses')}
        placeholder={t('share.addresses')}
        icon={Mail}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={
          results?.length === 0 && text === ''
            ? t('refusals.invalid_email')
            : undefined
        }
        inputMode="email"
        enterKeyHint="send"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {recent.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="small" tone="muted">
            {t('share.recent')}
          </Text>
          {recent.map((address) => (
            <Pressable
              key={address}
              role="button"
              aria-label={t('share.addRecent', { address })}
              onPress={() =>
                setText(text.trim() ? `${text.trim()}, ${address}` : address)
              }
              className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded border-2 border-line px-3 active:opacity-60"
            >
              <Icon of={Plus} tone="muted" size={14} />
              <Text variant="small" tone="muted" className="shrink">
                {address}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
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
