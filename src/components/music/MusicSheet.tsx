import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import type { MusicFields } from '@/hooks/music/useMusicFields';
import { LIMITS } from '@/rules/limits';
import type { MusicLink } from '@/rules/music';
import { BottomSheet } from '../BottomSheet';
import { Field } from '../Field';
import { ExternalLink, Play, Replace, Trash } from '../icons';
import { Row, Rows } from '../Rows';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';

const TIME_FIELD = {
  selectTextOnFocus: true,
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
  enterKeyHint: 'done',
} satisfies TextInputProps;

interface MusicSheetProps {
  link: MusicLink;
  fields: MusicFields;
  onTest: () => void;
  onReplace: () => void;
  onRemove: () => void;
  onClose: () => void;
}

/** It has no Save: each change is in the draft at once. */
export function MusicSheet({
  link,
  fields,
  onTest,
  onReplace,
  onRemove,
  onClose,
}: MusicSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={t('music.title')}
      subtitle={link.url.replace('https://', '')}
      onClose={onClose}
    >
      <Field
        {...fields.name}
        label={t('music.name')}
        placeholder={t('music.namePlaceholder')}
        limit={LIMITS.musicTitle}
        enterKeyHint="done"
      />
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-3">
          {link.takesStart && (
            <TextColumn width={120}>
              <Field
                {...TIME_FIELD}
                {...fields.start}
                label={t('music.start')}
                placeholder="0:00"
                onBlur={fields.endTyping}
              />
            </TextColumn>
          )}
          <TextColumn width={120}>
            <Field
              {...TIME_FIELD}
              {...fields.length}
              label={t('music.length')}
              placeholder="0:00"
              onBlur={fields.endTyping}
            />
          </TextColumn>
        </View>
        <Text variant="small" tone="muted">
          {t('music.lengthHint')}
        </Text>
      </View>
      <Rows>
        <Row
          icon={Play}
          hint={ExternalLink}
          label={t('music.test')}
          onPress={onTest}
        />
        <Row
          icon={Replace}
          hint={null}
          label={t('music.replace')}
          onPress={onReplace}
        />
        <Row
          icon={Trash}
          hint={null}
          tone="danger"
          label={t('music.remove')}
          onPress={onRemove}
        />
      </Rows>
    </BottomSheet>
  );
}
