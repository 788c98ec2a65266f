import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { ShareResult, Sharing } from '@/hooks/useSharing';
import { explainFailure } from '@/i18n/explain';
import { readAddresses } from '@/rules/addresses';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Check, CircleAlert, Mail, Plus, Send } from '../icons';
import { Text } from '../Text';

const RECENT_SHOWN = 4;

export function ShareForm({
  sharing: { current, share, busy },
}: {
  sharing: Sharing;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [results, setResults] = useState<ShareResult[]>();

  const taken = [
    ...readAddresses(text).map(({ email }) => email),
    ...(current.data?.shares ?? []).map((sent) => sent.recipient_email),
  ];
  const recent = (current.data?.recent ?? [])
    .filter((address) => !taken.includes(address))
    .slice(0, RECENT_SHOWN);

  function submit(): void {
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
      {results?.map((result) => (
        <Result key={result.address} {...result} />
      ))}
    </View>
  );
}

function Result({ address, failure }: ShareResult): ReactElement {
  const { t } = useTranslation();
  const tone = failure ? 'danger' : 'competent';
  return (
    <View className="flex-row gap-2">
      <Icon of={failure ? CircleAlert : Check} tone={tone} size={18} />
      <Announcement variant="small" tone={tone} className="flex-1">
        {failure
          ? t('share.failed', { address, reason: explainFailure(failure) })
          : t('share.done', { address })}
      </Announcement>
    </View>
  );
}
