import { useMutation, useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { joinFacts } from '@/components/flows/describeSteps';
import { Link, Unlink } from '@/components/icons';
import { NotLoaded } from '@/components/NotLoaded';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { useAccount } from '@/context/AccountContext';
import { whenOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useShown';
import { explainFailure } from '@/i18n/explain';
import { showFailure } from '@/session/toast';
import { isFinal } from '@/sync/verdicts';

/** Asks before a link becomes a share, since the owner then sees the user's address. */
export default function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  return (
    <Page title={t('link.joinTitle')}>
      <Invitation key={token} token={token} />
    </Page>
  );
}

function Invitation({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const address = useProfile().email;
  const preview = useQuery({
    queryKey: ['link-preview', token],
    queryFn: () => api.previewLink(token),
    gcTime: 0,
  });
  const joining = useMutation({
    mutationFn: () => api.joinLink(token),
    onError(error) {
      if (!isFinal(error)) showFailure(error);
    },
  });

  const refusal = [preview.error, joining.error].find(isFinal);
  if (refusal)
    return (
      <EmptyState
        icon={Unlink}
        title={t('link.cannotJoin')}
        body={explainFailure(refusal)}
      />
    );
  if (!preview.data) return <NotLoaded query={preview} skeleton="rows" />;

  const {
    owner_name: name,
    flow_title,
    step_count,
    own_flow_id,
  } = preview.data;
  const shareId = joining.data?.id ?? preview.data.share_id;
  if (own_flow_id) return <Redirect href={`/flow/${own_flow_id}`} />;
  if (shareId) return <Redirect href={`/shared/${shareId}`} />;

  return (
    <EmptyState
      icon={Link}
      title={flow_title}
      body={joinFacts(
        t('shared.from', { name }),
        t('steps.count', { count: step_count })
      )}
    >
      <Text className="pb-2 text-center">
        {t('link.joinBody', { name, address })}
      </Text>
      <Button
        label={t('link.join')}
        busy={joining.isPending}
        onPress={() => whenOnline(joining.mutate)}
      />
    </EmptyState>
  );
}
