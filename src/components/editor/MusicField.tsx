import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { showToast } from '@/session/toast';
import { parseMusicLink } from '@/rules/music';
import type { FlowContent } from '@/rules/schemas/flow';
import { insertedLength } from '@/rules/text';
import { Announcement } from '../Announcement';
import { Field } from '../Field';
import { describeMusic } from '../flows/describeMusic';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Check, ClipboardPaste, X } from '../icons';

type Music = Pick<FlowContent, 'music_url' | 'music_title' | 'music_seconds'>;

interface MusicFieldProps {
  music: Music;
  onChange: (change: Partial<Music>) => void;
  /** How often Save has been tapped. */
  triedToSave: number;
}

/** Says what it recognised at once, but finds fault only after a paste, on leaving, or on Save. */
export function MusicField({
  music,
  onChange,
  triedToSave,
}: MusicFieldProps): ReactElement {
  const { t } = useTranslation();
  // Which try at saving the typing came after. The next try ends the typing too.
  const [typedAfterSubmit, setTypedAfterSubmit] = useState<number>();
  const text = music.music_url ?? '';
  const link = parseMusicLink(text);
  const isRefused =
    !link && text.trim() !== '' && typedAfterSubmit !== triedToSave;

  function change(next: string): void {
    const isPaste = insertedLength(text, next) > 'https://'.length;
    setTypedAfterSubmit(isPaste ? undefined : triedToSave);
    onChange({ music_url: next || null });
    // The verdict shows under the field, where the keyboard would hide it.
    if (isPaste && Keyboard.isVisible()) Keyboard.dismiss();
  }

  /** Shows the link as it will be stored. */
  function settle(next: string): void {
    setTypedAfterSubmit(undefined);
    onChange({ music_url: parseMusicLink(next)?.url ?? (next.trim() || null) });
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
        label={t('music.label')}
        placeholder={t('music.placeholder')}
        value={text}
        onChangeText={change}
        onBlur={() => settle(text)}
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
