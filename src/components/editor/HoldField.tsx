import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BAD_HOLD, nudgeHold, readHold } from '@/rules/flows/steps';
import { readTime } from '@/rules/flows/times';
import { Field } from '../Field';
import { describeHold } from '../flows/describeSteps';
import { IconButton } from '../IconButton';
import { Minus, Plus } from '../icons';
import { Section } from '../Section';

const CENTERED = { textAlign: 'center', minHeight: 40 } as const;

interface HoldFieldProps {
  seconds: number | null;
  onChange: (seconds: number | null) => void;
}

/** A hold, typed or stepped. Each key counts at once, so closing the sheet loses nothing. */
export function HoldField({ seconds, onChange }: HoldFieldProps): ReactElement {
  const { t } = useTranslation();
  // Shown in place of the hold until it is read, and for good if it cannot be.
  const [typed, setTyped] = useState<string>();
  const [isTyping, setIsTyping] = useState(false);

  function type(text: string): void {
    setTyped(text);
    setIsTyping(true);
    onChange(readHold(text));
  }

  function endTyping(): void {
    setIsTyping(false);
    if (seconds !== BAD_HOLD) setTyped(undefined);
  }

  function nudge(by: 1 | -1): void {
    setTyped(undefined);
    onChange(nudgeHold(seconds, by));
  }

  function problem(): string | undefined {
    if (seconds !== BAD_HOLD) return undefined;
    if (typed === undefined || readTime(typed) !== null)
      return t('refusals.invalid_hold');
    // "1:3" is on its way to "1:30".
    return isTyping ? undefined : t('editor.unreadableTime');
  }

  return (
    <Section title={t('editor.hold')}>
      <View className="flex-row items-start gap-2">
        <IconButton
          repeats
          icon={Minus}
          label={t('editor.shorter')}
          onPress={() => nudge(-1)}
        />
        <Field
          labelHidden
          label={t('editor.hold')}
          placeholder={t('editor.noHold')}
          value={typed ?? (seconds ? describeHold(seconds, t) : '')}
          onChangeText={type}
          onBlur={endTyping}
          error={problem()}
          selectTextOnFocus
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          enterKeyHint="done"
          style={CENTERED}
          className="flex-1"
        />
        <IconButton
          repeats
          icon={Plus}
          label={t('editor.longer')}
          onPress={() => nudge(1)}
        />
      </View>
    </Section>
  );
}
