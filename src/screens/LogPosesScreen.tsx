import { router } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import {
  PoseBrowser,
  type PoseBrowserHandle,
} from '@/components/catalog/PoseBrowser';
import { PickTray } from '@/components/editor/PickTray';
import { Header } from '@/components/Header';
import { PenLine } from '@/components/icons';
import { OtherSources } from '@/components/log/OtherSources';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { addToClass, classDraft, removeFromClass } from '@/hooks/log/logDrafts';
import { useLogDraft } from '@/hooks/log/useLog';
import type { Pose } from '@/rules/schemas/pose';
import { NEW_CLASS, type Subject } from '@/rules/training/logDraft';

/** The Catalog in multi-select, writing to the class's draft. A second tap takes a pose out, and Enter never does. */
export default function LogPosesScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const browser = useRef<PoseBrowserHandle>(null);
  const entries = useLogDraft(NEW_CLASS)?.entries ?? [];

  const toggle = useCallback(
    (pose: Pose) => {
      const picked = classDraft(account).entries.find(
        ({ pose_id }) => pose_id === pose.id
      );
      if (picked) removeFromClass(account, picked.id);
      else addToClass(account, [{ pose_id: pose.id }]);
      browser.current?.readyForNextName();
    },
    [account]
  );

  function add(subject: Subject): void {
    addToClass(account, [subject]);
    browser.current?.readyForNextName();
  }

  return (
    <Screen>
      <Header title={t('log.pick')} />
      <PoseBrowser
        ref={browser}
        onPress={toggle}
        onEnter={({ id }) => add({ pose_id: id })}
        picked={entries.map(({ pose_id }) => pose_id ?? '')}
        suggestions={<OtherSources inPicker />}
        noMatchAction={(words) => (
          <Button
            variant="secondary"
            icon={PenLine}
            label={t('log.logWords', { words })}
            onPress={() => add({ label: words })}
          />
        )}
      />
      <PickTray
        picks={entries}
        onRemove={(id) => removeFromClass(account, id)}
        onDone={() => router.dismissTo('/log/new')}
      />
    </Screen>
  );
}
