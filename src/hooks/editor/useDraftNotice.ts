import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFlow, useHasDraft } from '../flows/useFlows';

interface DraftStanding {
  /** Saving makes a flow, instead of changing one. */
  isNew: boolean;
  notice?: string;
}

/** Says when the editor shows something other than the saved flow that the user may expect. */
export function useDraftNotice(
  flowId: string,
  isFresh: boolean
): DraftStanding {
  const { t } = useTranslation();
  const isNew = useFlow(flowId) === undefined;
  const hasDraft = useHasDraft(flowId);
  const [opened] = useState({ isNew, hasDraft });

  if (isNew && !opened.isNew) return { isNew, notice: t('editor.deleted') };
  if (opened.hasDraft && !isFresh)
    return { isNew, notice: t('editor.resumed') };
  return { isNew };
}
