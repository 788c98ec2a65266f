import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@/rules/limits';
import { Card } from '../Card';
import { Field } from '../Field';
import { Text } from '../Text';

const USUAL_STEPS = [
  'floorIntro',
  'spin',
  'transition',
  'drop',
  'floorWork',
  'bow',
  'wristCircles',
  'stretch',
  'rest',
] as const;

interface LabelFieldProps {
  label: string | null;
  error: string | undefined;
  onChange: (label: string | null) => void;
}

/** A text step's name. While it is empty, the usual ones are a tap away. */
export function LabelField({
  label,
  error,
  onChange,
}: LabelFieldProps): ReactElement {
  const { t } = useTranslation();
  const suggestions = USUAL_STEPS.map((step) => t(`editor.usual.${step}`));

  return (
    <View className="gap-2">
      <Field
        label={t('editor.label')}
        placeholder={t('editor.labelPlaceholder')}
        value={label ?? ''}
        onChangeText={(text) => onChange(text || null)}
        limit={LIMITS.stepLabel}
        error={error}
        enterKeyHint="done"
      />
      {!label && (
        <View className="flex-row flex-wrap gap-1">
          {suggestions.map((suggestion) => (
            <Card
              key={suggestion}
              onPress={() => onChange(suggestion)}
              className="min-h-11 max-w-full grow items-center justify-center px-3"
            >
              <Text variant="label">{suggestion}</Text>
            </Card>
          ))}
        </View>
      )}
    </View>
  );
}
