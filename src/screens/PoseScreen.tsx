import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListPlus, Lock, ShieldAlert } from '@/components/icons';
import { LogButton } from '@/components/log/LogButton';
import { PoseRecord } from '@/components/log/PoseRecord';
import { HeldBy } from '@/components/poses/HeldBy';
import { LinkedPoses } from '@/components/poses/LinkedPoses';
import { OwnName } from '@/components/poses/OwnName';
import { PoseDescription } from '@/components/poses/PoseDescription';
import { PoseGone } from '@/components/poses/PoseGone';
import { PoseHeader } from '@/components/poses/PoseHeader';
import { PoseMedia } from '@/components/poses/PoseMedia';
import { PoseProgress } from '@/components/poses/PoseProgress';
import { KindAndNeeds } from '@/components/poses/PoseTags';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { useIsLocked, usePose } from '@/hooks/poses/usePoses';
import { useLanguage } from '@/hooks/useLanguage';
import { useOneTap } from '@/hooks/useOneTap';
import { useShown } from '@/hooks/useShown';
import { useIsCramped } from '@/hooks/useTextScale';
import { usePaywall } from '@/navigation/paywall';
import { leadsTo, learnFirst, otherNames } from '@/rules/catalog';

/** A locked pose opens here only so that a lapsed member can read what they wrote on it. */
export default function PoseScreen(): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const { id } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  const poses = useShown(({ catalog }) => catalog.poses);
  const pose = usePose(id);
  const locked = useIsLocked(pose);
  const cramped = useIsCramped();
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
    <>
      <LogButton
        iconOnly={cramped}
        label={t('log.logIt')}
        subjects={[{ pose_id: id }]}
      />
      <Button
        icon={ListPlus}
        label={t('pose.addToFlow')}
        onPress={() => router.navigate(`/pose/${id}/add`)}
        className="flex-1"
      />
    </>
  );

  return (
    <Screen footer={action}>
      <PoseHeader pose={pose} />
      <ScrollBody key={id} hero={<PoseMedia pose={pose} />}>
        <View className="gap-3 pt-3">
          <PoseProgress poseId={id} />
          <KindAndNeeds pose={pose} />
          {!locked && <HeldBy pose={pose} />}
        </View>
        <LinkedPoses
          title={t('pose.learnFirst')}
          poses={learnFirst(pose, poses)}
        />
        {!locked && <PoseDescription pose={pose} />}
        <PoseRecord poseId={id} />
        <LinkedPoses title={t('pose.leadsTo')} poses={leadsTo(pose, poses)} />
        <View className="gap-2">
          {names !== '' && (
            <Text variant="small" tone="muted">
              {t('pose.alsoCalled', { names })}
            </Text>
          )}
          <OwnName pose={pose} />
          <SafetyLink />
        </View>
      </ScrollBody>
    </Screen>
  );
}

function SafetyLink(): ReactElement {
  const { t } = useTranslation();
  const open = useOneTap(() => router.navigate('/safety'));
  return (
    <Pressable
      role="link"
      onPress={open}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <Icon of={ShieldAlert} tone="muted" size={16} />
      <Text variant="small" tone="muted" className="shrink underline">
        {t('safety.reminder')}
      </Text>
    </Pressable>
  );
}
