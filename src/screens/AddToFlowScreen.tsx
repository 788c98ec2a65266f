import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FlowRow } from '@/components/flows/FlowRow';
import { Icon } from '@/components/Icon';
import { Lock, Plus } from '@/components/icons';
import { NotLoaded } from '@/components/NotLoaded';
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/context/AccountContext';
import { showFailure, showToast } from '@/session/toast';
import { goBack } from '@/navigation/routes';
import { usePaywall } from '@/navigation/paywall';
import { useNewFlow } from '@/hooks/editor/useNewFlow';
import { newFlowItem } from '@/hooks/flows/useFlows';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { usePose, usePoseName } from '@/hooks/poses/usePoses';
import { useShown, useTier } from '@/hooks/useShown';
import { LIMITS } from '@/rules/limits';
import { canEditFlow } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { Flow } from '@/rules/schemas/flow';

/** The sheet closes before anything else opens: iOS would present that inside it. */
export default function AddToFlowScreen(): ReactElement {
  const { t } = useTranslation();
  const { whenAllowed } = usePaywall();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { actions } = useAccount();
  const name = usePoseName(usePose(id));
  const flows = useShown((data) => data.flows);
  const tier = useTier();
  const missing = useMissingTopic(['flows']);
  const newFlow = useNewFlow();

  function addTo(flow: Flow, editable: boolean): void {
    if (flow.items.length >= LIMITS.flowItems)
      return showFailure(new Refusal('too_many_items'));
    goBack();
    whenAllowed(editable, { lock: 'editing' }, () => {
      actions.flows.change(flow, {
        ...flow,
        items: [...flow.items, newFlowItem(id)],
      });
      showToast({
        kind: 'done',
        message: t('pose.added', { title: flow.title }),
      });
    });
  }

  function addToNewFlow(): void {
    goBack();
    newFlow(id);
  }

  if (missing)
    return (
      <Sheet title={t('pose.addToFlow')} subtitle={name}>
        <NotLoaded query={missing} skeleton="rows" />
      </Sheet>
    );

  return (
    <Sheet title={t('pose.addToFlow')} subtitle={name}>
      <Button
        variant={flows.length > 0 ? 'secondary' : 'primary'}
        icon={Plus}
        label={t('editor.newTitle')}
        onPress={addToNewFlow}
      />
      <View>
        {flows.map((flow) => {
          const editable = canEditFlow(tier, flow.id, flows);
          return (
            <FlowRow
              key={flow.id}
              flow={flow}
              remark={editable ? undefined : t('flows.viewOnly')}
              onPress={() => addTo(flow, editable)}
            >
              <Icon
                of={editable ? Plus : Lock}
                tone={editable ? 'accent' : 'muted'}
              />
            </FlowRow>
          );
        })}
      </View>
    </Sheet>
  );
}
