import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/Header';
import { LevelBars } from '@/components/home/LevelBars';
import { PracticeNext } from '@/components/home/PracticeNext';
import { RecentChanges } from '@/components/home/RecentChanges';
import { StatusCounts } from '@/components/home/StatusCounts';
import { UpdateBanner } from '@/components/home/UpdateBanner';
import { UpgradeCard } from '@/components/home/UpgradeCard';
import { Loaded } from '@/components/Loaded';
import { LastPracticed } from '@/components/log/LastPracticed';
import { LogCard } from '@/components/log/LogCard';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { PushPrompt } from '@/components/sharing/PushPrompt';
import { UnreadShare } from '@/components/sharing/UnreadShare';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useProfile, useTier } from '@/hooks/useShown';
import { canSeeProgress } from '@/rules/plans';

/** A free user gets the upgrade card in place of the counts. A lapsed member gets both. */
export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const name = useProfile().display_name;
  const tier = useTier();
  const refreshControl = usePullToRefresh();

  return (
    <Screen placement="tab">
      <TabHeader title={name ? t('home.greeting', { name }) : t('tabs.home')} />
      <Loaded topics={['me', 'catalog', 'progress']} skeleton="grid">
        <ScrollBody refreshControl={refreshControl}>
          <UpdateBanner />
          <UnreadShare />
          {tier !== 'premium' && <UpgradeCard tier={tier} />}
          {canSeeProgress(tier) && <StatusCounts />}
          <LogCard />
          <LastPracticed />
          <PracticeNext />
          <PushPrompt />
          {canSeeProgress(tier) && <LevelBars />}
          {canSeeProgress(tier) && <RecentChanges />}
        </ScrollBody>
      </Loaded>
    </Screen>
  );
}
