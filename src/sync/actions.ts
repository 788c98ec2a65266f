import { changedFlowFields, pickFlowFields } from '@/rules/flows/edits';
import { parseMusicLink } from '@/rules/music';
import type { Settings } from '@/rules/schemas/account';
import type { Flow, FlowContent } from '@/rules/schemas/flow';
import type { ProgressChange } from '@/rules/schemas/progress';
import type { ReceivedShare } from '@/rules/schemas/share';
import type { AccountData } from './accountData';
import type { Clock } from './clock';
import type { Edit } from './edit';

/** What a user can do with no connection. Each shows at once and is sent later. */
export interface Actions {
  changeProgress: (
    poseId: string,
    fields: Omit<ProgressChange, 'pose_id' | 'updated_at'>
  ) => void;
  changeSettings: (fields: Partial<Settings>) => void;
  createFlow: (id: string, content: FlowContent) => void;
  /** Sends only what differs from `opened`, so another phone's changes to the rest stay. */
  changeFlow: (opened: Flow, content: FlowContent) => void;
  deleteFlow: (flowId: string) => void;
  copyShare: (share: ReceivedShare, flowId: string) => void;
  seeShares: (shareIds: string[]) => void;
  leaveShare: (shareId: string) => void;
  reportReceipt: (receipt: string) => void;
}

export function createActions(
  add: (edit: Edit) => void,
  shown: () => AccountData,
  clock: Clock
): Actions {
  function newFlow(id: string, content: FlowContent): Flow {
    const now = clock.stampAfter(undefined);
    return {
      ...content,
      id,
      music_kind: musicKind(content),
      share_count: 0,
      created_at: now,
      updated_at: now,
    };
  }

  return {
    changeProgress(poseId, fields) {
      const updated_at = clock.stampAfter(shown().progress[poseId]?.updated_at);
      add({
        kind: 'progress',
        change: { ...fields, pose_id: poseId, updated_at },
      });
    },
    changeSettings(fields) {
      const updated_at = clock.stampAfter(shown().me.profile.updated_at);
      add({ kind: 'profile', change: { ...fields, updated_at } });
    },
    createFlow: (id, content) =>
      add({ kind: 'createFlow', flow: newFlow(id, content) }),
    changeFlow(opened, content) {
      const fields = changedFlowFields(opened, content);
      if (fields.length === 0) return;

      const current =
        shown().flows.find(({ id }) => id === opened.id) ?? opened;
      const saved = { ...current, ...pickFlowFields(content, fields) };
      const updated_at = clock.stampAfter(current.updated_at);
      add({
        kind: 'changeFlow',
        flow: { ...saved, music_kind: musicKind(saved), updated_at },
        fields,
      });
    },
    deleteFlow: (flowId) => add({ kind: 'deleteFlow', flowId }),
    copyShare: (share, flowId) =>
      add({
        kind: 'copyShare',
        shareId: share.id,
        flow: newFlow(flowId, share.flow),
      }),
    seeShares: (shareIds) => add({ kind: 'seeShares', shareIds }),
    leaveShare: (shareId) => add({ kind: 'leaveShare', shareId }),
    reportReceipt: (receipt) => add({ kind: 'receipt', receipt }),
  };
}

function musicKind({ music_url }: FlowContent): Flow['music_kind'] {
  return parseMusicLink(music_url ?? '')?.kind ?? null;
}
