import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { showToast } from '@/session/toast';
import type { FlowForm } from '@/hooks/editor/useFlowForm';
import { parseMusicLink } from '@/rules/music';
import { insertedLength } from '@/rules/text';
import { Announcement } from '../Announcement';
import { Field } from '../Field';
import { describeMusic } from '../flows/describeMusic';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Check, ClipboardPaste, X } from '../icons';

/** Says what it recognised at once, but finds fault only after a paste, on leaving, or on Save. */
export function MusicField({ form }: { form: FlowForm }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    formState: { submitCount },
  } = useController({ control: form.control, name: 'music_url' });
  // Which try at saving the typing came after. The next try ends the typing too.
  const [typedAfterSubmit, setTypedAfterSubmit] = useState<number>();
  const text = value ?? '';
  const link = parseMusicLink(text);
  const isRefused =
    !link && text.trim() !== '' && typedAfterSubmit !== submitCount;

  function change(next: string): void {
    const isPaste = insertedLength(text, next) > 'https://'.length;
    setTypedAfterSubmit(isPaste ? undefined : submitCount);
    onChange(next || null);
    // The verdict shows under the field, where the keyboard would hide it.
    if (isPaste && Keyboard.isVisible()) Keyboard.dismiss();
  }

  /** Shows the link as it will be stored. */
  function settle(next: string): void {
    setTypedAfterSubmit(undefined);
    onChange(parseMusicLink(next)?.url ?? (next.trim() || null));
  }

  async function paste(): Promise<void> {
    // A clipboard that may not be read has nothing to give.
    const copied = await getStringAsync().catch(() => '');
    if (copied.trim()) settle(copied);
    else showToast({ kind: 'problem', message: t('music.nothingToPaste') });
  }

  return (
    <View className="gap-2">
      <Field
        ref={ref}
        label={t('music.label')}
        placeholder={t('music.placeholder')}
        value={text}
        onChangeText={change}
        onBlur={() => settle(form.getValues('music_url') ?? '')}
        error={isRefused ? t('refusals.invalid_music_link') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          text === '' ? (
            <IconButton
              bare
              icon={ClipboardPaste}
              tone="accent"
              label={t('music.paste')}
              onPress={() => void paste()}
            />
          ) : (
            <IconButton
              bare
              icon={X}
              label={t('common.clear')}
              onPress={() => settle('')}
            />
          )
        }
      />
      {link && (
        <View className="flex-row items-center gap-2">
          <Icon of={Check} tone="competent" size={16} />
          <Announcement variant="small" tone="competent" className="shrink">
            {describeMusic(link, t)}
          </Announcement>
        </View>
      )}
    </View>
  );
}
