import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountContext';
import { usePaywall } from '@/navigation/paywall';
import { editedContent } from '@/rules/flows/drafts';
import { flowFieldSchema, pickFlowFields } from '@/rules/flows/edits';
import type { Flow } from '@/rules/schemas/flow';
import { subjectOf } from '@/sync/edits';
import type { NotSaved } from '@/sync/outbox';
import { classAfter } from '@/sync/topics/classes';
import { flowAfter } from '@/sync/topics/flows';
import { entryAfter } from '@/sync/topics/log';
import { needsPremium } from '@/sync/verdicts';
import { openDraft } from '../editor/useFlowDraft';
import { useWithRoomForFlow } from '../flows/useFlows';
import { whenOnline } from '../useOnline';
import { useShown, useTier } from '../useShown';

interface NotSavedActions {
  /** The way to get it saved after all, if there is one. */
  remedy: { label: string; run: () => void } | undefined;
  discard: () => void;
}

export function useNotSaved(row: NotSaved): NotSavedActions {
  const { t } = useTranslation();
  const account = useAccount();
  const { actions, drafts, outbox } = account;
  const { whenAllowed } = usePaywall();
  const withRoomForFlow = useWithRoomForFlow();
  const { reason, edits } = row;
  const isLocked = useTier() !== 'premium' && needsPremium(reason);
  const isReplyToGoneShare = useShown(
    ({ inbox }) =>
      reason === 'share_gone' &&
      edits.some(
        (edit) =>
          edit.kind === 'reply' &&
          !inbox.shares.some(({ id }) => id === subjectOf(edit))
      )
  );
  const discard = (): void => outbox.discard(row);
  const resend = (): void => whenOnline(() => outbox.retry(row));

  function saveAsNew(flow: Flow): void {
    const id = randomUUID();
    actions.flows.create(id, flow);
    discard();
    router.navigate(`/flow/${id}`);
  }

  /** There it can be read, and changed until the plan takes it. A later draft stays on top. */
  function moveToEditor({ id }: Flow): void {
    const draft = openDraft(account, id);
    const refused = flowAfter(edits, draft.saved());
    const content = editedContent(refused, drafts.flows.state.getState()[id]);
    draft.change(pickFlowFields(content, flowFieldSchema.options));
    discard();
    router.navigate(`/flow/${id}/edit`);
  }

  /** Under a new id, since a deleted one stays deleted. */
  function recreate(): void {
    const [deletedClass, entry] = [classAfter(edits), entryAfter(edits)];
    if (deletedClass) actions.classes.create(randomUUID(), deletedClass);
    if (entry) actions.log.restore(entry, randomUUID());
    discard();
  }

  function retry(): void {
    if (reason === 'flow_limit') withRoomForFlow(resend);
    else whenAllowed(!isLocked, {}, resend);
  }

  function remedy(): NotSavedActions['remedy'] {
    const flow = flowAfter(edits);
    // Any plan may copy a shared flow's Premium poses, which no draft may hold.
    const isCopy = edits.some(({ kind }) => kind === 'copyShare');

    if (flow && reason === 'flow_gone')
      return {
        label: t('notSaved.saveAsNew'),
        run: () => withRoomForFlow(() => saveAsNew(flow)),
      };
    if (reason === 'class_gone' || reason === 'entry_gone')
      return { label: t('notSaved.recreate'), run: recreate };
    if (flow && (reason === 'step_gone' || (isLocked && !isCopy)))
      return { label: t('drafts.resume'), run: () => moveToEditor(flow) };
    if (isReplyToGoneShare) return undefined;
    return { label: t('common.retry'), run: retry };
  }

  return { remedy: remedy(), discard };
}
