import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ChevronLeft, ListPlus, Lock, ShieldAlert } from '@/components/icons';
import { FavoriteButton } from '@/components/poses/FavoriteButton';
import { NoteEditor } from '@/components/poses/NoteEditor';
import { PoseGone } from '@/components/poses/PoseGone';
import { PoseMedia } from '@/components/poses/PoseMedia';
import { LevelTag } from '@/components/poses/PoseTags';
import { StatusPicker } from '@/components/poses/StatusPicker';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { Themed } from '@/components/Themed';
import { goBack } from '@/navigation/routes';
import { usePaywall } from '@/navigation/paywall';
import { useLanguage } from '@/hooks/useLanguage';
import { useIsLocked, usePose } from '@/hooks/poses/usePoses';
import { otherNames, poseDescription, poseName } from '@/rules/catalog';

/** A locked pose opens here only so that a lapsed member can read their status and note. */
export default function PoseScreen(): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const { id } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  const pose = usePose(id);
  const locked = useIsLocked(pose);
  if (!pose) return <PoseGone />;

  const names = otherNames(pose, language).join(', ');
  const action = locked ? (
    <Button
      icon={Lock}
      label={t('pose.unlock')}
      onPress={() => openPaywall({ pose: id })}
      className="flex-1"
    />
  ) : (
    <Button
      icon={ListPlus}
      label={t('pose.addToFlow')}
      onPress={() => router.navigate(`/pose/${id}/add`)}
      className="flex-1"
    />
  );

  return (
    <Screen onStage footer={action}>
      <ScrollBody
        key={id}
        hero={
          <Themed scheme="dark" className="bg-stage">
            <View className="absolute left-4 top-3 z-10">
              <IconButton
                icon={ChevronLeft}
                label={t('common.back')}
                onPress={goBack}
              />
            </View>
            <PoseMedia pose={pose} />
            <View className="absolute right-4 top-3">
              <FavoriteButton framed pose={pose} />
            </View>
          </Themed>
        }
      >
        <View className="gap-1 pt-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text role="heading" variant="title" className="shrink">
              {poseName(pose, language)}
            </Text>
            <LevelTag difficulty={pose.difficulty} />
          </View>
          {names !== '' && (
            <Text variant="small" tone="muted">
              {t('pose.alsoCalled', { names })}
            </Text>
          )}
          {!locked && (
            <Text className="pt-1">{poseDescription(pose, language)}</Text>
          )}
        </View>
        <StatusPicker poseId={id} />
        <NoteEditor poseId={id} />
        <Pressable
          role="link"
          onPress={() => router.navigate('/safety')}
          className="min-h-11 flex-row items-center gap-2 active:opacity-60"
        >
          <Icon of={ShieldAlert} tone="muted" size={16} />
          <Text variant="small" tone="muted" className="shrink underline">
            {t('safety.reminder')}
          </Text>
        </Pressable>
      </ScrollBody>
    </Screen>
  );
}
