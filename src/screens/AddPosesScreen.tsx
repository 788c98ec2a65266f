import { useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import {
  PoseBrowser,
  type PoseBrowserHandle,
} from '@/components/catalog/PoseBrowser';
import { NextPoses } from '@/components/editor/NextPoses';
import { PickTray } from '@/components/editor/PickTray';
import { Header } from '@/components/Header';
import { Type } from '@/components/icons';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useFlowDraft } from '@/hooks/editor/useFlowDraft';
import { usePosePicker, type PickTarget } from '@/hooks/editor/usePosePicker';

/** The Catalog in multi-select, writing to the flow's draft. To replace a step, it takes one pose. */
export default function AddPosesScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, ...target } = useLocalSearchParams<{ id: string } & PickTarget>();
  const browser = useRef<PoseBrowserHandle>(null);
  const onAdded = useCallback(() => browser.current?.readyForNextName(), []);
  const { picks, previousPoseId, pick, addTextStep, unpick } = usePosePicker(
    useFlowDraft(id),
    target,
    onAdded
  );
  const suggestions = <NextPoses afterPoseId={previousPoseId} onPick={pick} />;

  return (
    <Screen placement="modal">
      <Header
        exit="close"
        title={t(target.replace ? 'editor.replace' : 'editor.addPoses')}
      />
      <Loaded topics={['flows']} skeleton="grid">
        {target.replace ? (
          <PoseBrowser onPress={pick} suggestions={suggestions} />
        ) : (
          <>
            <PoseBrowser
              ref={browser}
              onPress={pick}
              picked={picks.map(({ pose_id }) => pose_id ?? '')}
              suggestions={suggestions}
              noMatchAction={(query) => (
                <Button
                  variant="secondary"
                  icon={Type}
                  label={t('editor.addAsText')}
                  onPress={() => addTextStep(query)}
                />
              )}
            />
            <PickTray picks={picks} onRemove={unpick} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
