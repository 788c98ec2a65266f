import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountContext';
import { usePaywall } from '@/navigation/paywall';
import {
  readHolds,
  recordedHolds,
  withHolds,
  writeHolds,
  type Holds,
} from '@/rules/practice/recording';
import { showToast } from '@/session/toast';
import { discardWithUndo } from '../discardWithUndo';
import { useIsEditable } from '../flows/useFlows';
import { useFieldDraft } from '../useFieldDraft';
import type { Player } from './player';

interface Recording {
  /** Recorded and not yet saved. */
  holds: Holds;
  /** Keeps this run's holds on the phone from now on, tap by tap. */
  record: (player: Player) => void;
  save: (onSaved: () => void) => void;
  discard: () => void;
}

/** A flow's recorded timing. It is a draft, so it outlives the screen and the app. */
export function useRecording(flowId: string): Recording {
  const { t } = useTranslation();
  const { actions, shown, drafts } = useAccount();
  const { whenAllowed } = usePaywall();
  const isEditable = useIsEditable(flowId);
  const draftName = `timing/${flowId}`;
  const [text, keep] = useFieldDraft(draftName);
  const holds = readHolds(text);

  function saveHolds(): void {
    // Onto the flow as it is now, so that the edit holds nothing but the holds.
    const flow = shown.getState().flows.find(({ id }) => id === flowId);
    if (!flow) return;
    actions.flows.change(flow, {
      ...flow,
      items: withHolds(flow.items, holds),
    });
    keep('');
    showToast({ kind: 'done', message: t('timing.saved') });
  }

  return {
    holds,
    record(player) {
      player.moment.subscribe(({ run }, before) => {
        if (run.turn !== before.run.turn) keep(writeHolds(recordedHolds(run)));
      });
    },
    // The plan may have ended since the recording began.
    save: (onSaved) =>
      whenAllowed(isEditable, { lock: 'editing' }, () => {
        saveHolds();
        onSaved();
      }),
    discard: () => discardWithUndo(drafts.fields, draftName, text),
  };
}
