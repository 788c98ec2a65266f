import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useHasLargeText } from '@/hooks/useTextScale';
import { musicLinksIn, parseMusicLink } from '@/rules/music';
import { afterPaste } from '@/rules/music/song';
import { insertedLength } from '@/rules/text';
import { reportError } from '@/services/reportError';
import { showToast } from '@/session/toast';
import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { ClipboardPaste, Music, X } from '../icons';
import { TextButton } from '../TextButton';
import { LinkVerdict } from './LinkVerdict';

interface LinkFieldProps {
  text: string;
  triedToSave: number;
  onWrite: (text: string) => void;
  /** No more of the link is coming. */
  onFinish: (text: string) => void;
  /** Given while the field stands in for a link that is being replaced. */
  onKeepOld?: () => void;
}

/** Says what it recognised at once, but finds fault only after a paste, on leaving, or on Save. */
export function LinkField({
  text,
  triedToSave,
  onWrite,
  onFinish,
  onKeepOld,
}: LinkFieldProps): ReactElement {
  const { t } = useTranslation();
  // Which try at saving the typing came after. The next try ends the typing too.
  const [typedAfterTry, setTypedAfterTry] = useState<number>();
  const isTyping = typedAfterTry === triedToSave;
  const hasLargeText = useHasLargeText();
  const link = parseMusicLink(text);

  function refusal(): string | undefined {
    if (link || isTyping || text.trim() === '') return undefined;
    const hasSeveral = musicLinksIn(text).length > 1;
    return t(hasSeveral ? 'music.severalLinks' : 'refusals.invalid_music_link');
  }

  function change(next: string): void {
    const isPaste = insertedLength(text, next) > 'https://'.length;
    setTypedAfterTry(isPaste ? undefined : triedToSave);
    if (!isPaste) return onWrite(next);

    const pasted = afterPaste(text, next);
    // A keyboard's suggestion, such as "youtube.com", arrives as a paste does.
    if (parseMusicLink(pasted)?.fault) return onWrite(pasted);
    // The verdict shows under the field, where the keyboard would hide it.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    onFinish(pasted);
  }

  function finish(next: string): void {
    setTypedAfterTry(undefined);
    onFinish(next);
  }

  async function paste(): Promise<void> {
    try {
      const copied = await getStringAsync();
      if (copied.trim()) finish(copied);
      else showToast({ kind: 'problem', message: t('music.nothingToPaste') });
    } catch (error) {
      reportError(error, 'reading the clipboard');
      showToast({ kind: 'problem', message: t('music.cannotPaste') });
    }
  }

  return (
    <View className="gap-2">
      <Field
        labelHidden
        icon={Music}
        label={t('music.label')}
        placeholder={t(hasLargeText ? 'music.label' : 'music.placeholder')}
        value={text}
        onChangeText={change}
        onBlur={() => finish(text)}
        error={refusal()}
        inputMode="url"
        enterKeyHint="done"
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
              onPress={() => finish('')}
            />
          )
        }
      />
      {link && !(isTyping && link.fault) && <LinkVerdict link={link} />}
      {onKeepOld && (
        <TextButton label={t('music.keepOld')} onPress={onKeepOld} />
      )}
    </View>
  );
}
