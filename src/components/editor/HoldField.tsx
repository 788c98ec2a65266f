import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimeField } from '@/hooks/editor/useTimeField';
import { nudgeHold } from '@/rules/flows/steps';
import { LIMITS } from '@/rules/limits';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Field } from '../Field';
import { describeHold } from '../flows/describeSteps';
import { IconButton } from '../IconButton';
import { Minus, Plus } from '../icons';
import { Section } from '../Section';

const CENTERED = { textAlign: 'center', minHeight: 40 } as const;

interface HoldFieldProps {
  item: FlowItem;
  onChange: (seconds: number | null) => void;
}

/** A hold, typed or stepped. Each key counts at once, so closing the sheet loses nothing. */
export function HoldField({ item, onChange }: HoldFieldProps): ReactElement {
  const { t } = useTranslation();
  const { id, seconds } = item;
  const field = useTimeField(id, seconds, onChange);

  function nudge(by: 1 | -1): void {
    field.endTyping();
    onChange(nudgeHold(seconds, by));
  }

  function problem(): string | undefined {
    if (field.isUnread) return t('editor.unreadableTime');
    return seconds && seconds > LIMITS.holdSeconds
      ? t('refusals.invalid_hold')
      : undefined;
  }

  return (
    <Section title={t('editor.hold')}>
      <View className={clsx('flex-row gap-2', !problem() && 'items-center')}>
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
          value={field.typed ?? (seconds ? describeHold(seconds, t) : '')}
          onChangeText={field.type}
          onBlur={field.endTyping}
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
