import { useEffect } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useFieldDraft } from '../useFieldDraft';

const LAST_PRACTICED = 'last-practiced';

/** The id of the flow that the user last practiced on this phone, or an empty one. */
export function useLastPracticedId(): string {
  return useFieldDraft(LAST_PRACTICED)[0];
}

export function useRememberPractice(flowId: string, isPractice: boolean): void {
  const { fields } = useAccount().drafts;
  useEffect(() => {
    if (isPractice) void fields.keep(LAST_PRACTICED, flowId);
  }, [fields, flowId, isPractice]);
}
