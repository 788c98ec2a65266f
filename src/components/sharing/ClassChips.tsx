import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useChosenLook } from '@/hooks/useChosenLook';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import type { Class } from '@/rules/schemas/class';
import { joinFacts } from '../flows/describeSteps';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Check, Plus } from '../icons';
import { Section } from '../Section';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

const FIRST_FEW = 8;

interface ClassChipsProps {
  classes: Class[];
  chosenIds: string[];
  onToggle: (id: string) => void;
  onNew: () => void;
}

export function describeClass({ name, emails }: Class): string {
  return joinFacts(name, String(emails.length));
}

/** The user's classes, each of which one tap adds to a share. */
export function ClassChips({
  classes,
  chosenIds,
  onToggle,
  onNew,
}: ClassChipsProps): ReactElement {
  const { t } = useTranslation();
  const chosen = useChosenLook();
  const missing = useMissingTopic(['classes']);
  const [shown, setShown] = useState(FIRST_FEW);
  const notLoaded = missing?.error ? 'problems.loadTitle' : 'common.loading';

  return (
    <Section title={t('classes.title')}>
      <View className="flex-row flex-wrap items-center gap-2">
        {classes.slice(0, shown).map((saved) => {
          const checked = chosenIds.includes(saved.id);
          return (
            <Pressable
              key={saved.id}
              role="checkbox"
              aria-checked={checked}
              onPress={() => onToggle(saved.id)}
              className={clsx(
                'min-h-11 max-w-full flex-row items-center gap-1.5 rounded border-2 px-3 py-1 active:opacity-60',
                checked ? chosen.frame : 'border-line'
              )}
            >
              {checked && <Icon of={Check} tone={chosen.ink} size={14} />}
              <Text
                variant="label"
                tone={checked ? chosen.ink : 'muted'}
                className="shrink"
              >
                {describeClass(saved)}
              </Text>
            </Pressable>
          );
        })}
        {classes.length > shown && (
          <TextButton
            label={t('flows.showAll')}
            onPress={() => setShown(Infinity)}
          />
        )}
        <IconButton icon={Plus} label={t('classes.new')} onPress={onNew} />
        {classes.length === 0 && (
          <Text variant="small" tone="muted" className="flex-1">
            {t(missing ? notLoaded : 'classes.emptyBody')}
          </Text>
        )}
      </View>
    </Section>
  );
}
