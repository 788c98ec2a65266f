import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePaywall } from '@/navigation/paywall';
import { useNote } from '@/hooks/poses/useNote';
import { useTier } from '@/hooks/useShown';
import { LIMITS } from '@/rules/limits';
import { canTrackProgress } from '@/rules/plans';
import { Card } from '../Card';
import { Field } from '../Field';
import { Section } from '../Section';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

export function NoteEditor({ poseId }: { poseId: string }): ReactElement {
  const { t } = useTranslation();
  const { openPaywall, whenAllowed } = usePaywall();
  const note = useNote(poseId);
  const allowed = canTrackProgress(useTier());

  return (
    <View className="gap-1">
      {allowed ? (
        <Field
          multiline
          label={t('pose.note')}
          aside={
            note.state === 'saved' && (
              <Text variant="small" tone="muted">
                {t('pose.noteSaved')}
              </Text>
            )
          }
          placeholder={t('pose.notePlaceholder')}
          value={note.text}
          limit={LIMITS.note}
          error={note.error}
          onChangeText={note.type}
          onBlur={note.state === 'typing' ? note.save : undefined}
        />
      ) : (
        <Section title={t('pose.note')} locked>
          <Card
            onPress={() => openPaywall({ lock: 'progress' })}
            className="min-h-20 p-3"
          >
            <Text tone={note.text ? 'ink' : 'muted'}>
              {note.text || t('pose.notePlaceholder')}
            </Text>
          </Card>
        </Section>
      )}
      {note.state === 'draft' && (
        <View className="flex-row flex-wrap items-center gap-x-4">
          <Text variant="small" tone="muted" className="grow">
            {t('drafts.note')}
          </Text>
          {note.error === undefined && (
            <TextButton
              label={t('drafts.saveAgain')}
              onPress={() =>
                whenAllowed(allowed, { lock: 'progress' }, note.save)
              }
            />
          )}
          <TextButton
            tone="danger"
            label={t('common.discard')}
            onPress={note.discardDraft}
          />
        </View>
      )}
      {note.state === 'refused' && (
        <Text variant="small" tone="muted">
          {t('drafts.note')}
        </Text>
      )}
      {note.covered !== undefined && (
        <Text selectable tone="muted">
          {t('drafts.savedNote', { note: note.covered })}
        </Text>
      )}
    </View>
  );
}
