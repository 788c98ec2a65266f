import * as z from 'zod';
import { i18n } from '@/i18n';
import {
  progressChangeSchema,
  type Progress,
  type ProgressByPose,
  type ProgressChange,
} from '@/rules/schemas/progress';
import { historyOf } from '@/rules/training/history';
import { format } from '@/storage/format';
import { cachedRow } from '../cachedRow';
import { hasFieldsOf, laterStamp } from '../rows';
import type { Edit, EditRules, Topic } from '../topic';

const progressEdit = z.object({
  kind: z.literal('progress'),
  change: progressChangeSchema,
});

type ProgressEdit = z.output<typeof progressEdit>;

interface ProgressActions {
  change: (
    poseId: string,
    fields: Omit<ProgressChange, 'pose_id' | 'updated_at'>
  ) => void;
}

const UNSTARTED: Omit<Progress, 'pose_id'> = {
  status: null,
  is_favorite: false,
  note: '',
  own_name: null,
  weak_side: null,
  history: [],
  status_changed_at: null,
  updated_at: '',
};

/** Version 2 has the user's own name for a pose. */
function addOwnNames(rows: Record<string, object>): Record<string, object> {
  return Object.fromEntries(
    Object.entries(rows).map(([id, row]) => [id, { own_name: null, ...row }])
  );
}

interface RowOfVersion2 {
  status: string | null;
  status_changed_at: string | null;
}

/** Version 3 has a weaker side, and a history that starts with the one change known. */
function addHistories(rows: Record<string, RowOfVersion2>): object {
  const upgraded = Object.entries(rows).map(([id, row]) => {
    const { status, status_changed_at: at } = row;
    const history = status && at ? [{ status, at }] : [];
    return [id, { ...row, weak_side: null, history }];
  });
  return Object.fromEntries(upgraded);
}

const edits: EditRules<ProgressByPose, ProgressEdit> = {
  formats: { progress: format(progressEdit) },
  show(rows, waiting) {
    const shown = { ...rows };
    for (const { change } of waiting)
      shown[change.pose_id] = changedRow(shown[change.pose_id], change);
    return shown;
  },
  send: ({ change }, { api, keep }) =>
    keep(api.put<Progress>('/progress', change), (rows, row) => ({
      ...rows,
      [row.pose_id]: row,
    })),
  subjectOf: ({ change }) => change.pose_id,
  describe: ({ change }) => ({
    poseId: change.pose_id,
    lines: linesOf(change),
  }),
  // Every status goes to the server, for the history.
  supersede: (newer, older) =>
    older.change.status === undefined &&
    newer.change.pose_id === older.change.pose_id &&
    hasFieldsOf(newer.change, older.change)
      ? newer
      : undefined,
};

export const progress: Topic<ProgressByPose, ProgressEdit, ProgressActions> = {
  empty: {},
  format: format(z.record(z.string(), cachedRow<Progress>()), [
    addOwnNames,
    addHistories,
  ]),
  async fetch(api) {
    const answer = await api.getList<{ progress: Progress[] }>('/progress');
    return Object.fromEntries(answer.progress.map((row) => [row.pose_id, row]));
  },
  edits,
  actions: ({ add, shown, clock }) => ({
    change(pose_id, fields) {
      const updated_at = clock.stampAfter(shown()[pose_id]?.updated_at);
      add({ kind: 'progress', change: { ...fields, pose_id, updated_at } });
    },
  }),
};

function changedRow(
  row: Progress | undefined,
  change: ProgressChange
): Progress {
  const before = row ?? UNSTARTED;
  const { status, updated_at: at } = change;
  const statusMoves = status !== undefined && status !== before.status;
  return {
    ...before,
    ...change,
    history:
      status === undefined
        ? before.history
        : historyOf([...before.history, { status, at }]),
    status_changed_at: statusMoves ? at : before.status_changed_at,
    updated_at: laterStamp(before.updated_at, at),
  };
}

function linesOf(change: ProgressChange): string[] {
  const { status, is_favorite, note, own_name, weak_side } = change;
  const { t } = i18n;
  const lines: string[] = [];
  if (status !== undefined)
    lines.push(
      t('notSaved.status', { status: t(`status.${status ?? 'none'}`) })
    );
  if (is_favorite !== undefined)
    lines.push(t(is_favorite ? 'notSaved.favorite' : 'notSaved.noFavorite'));
  if (own_name !== undefined)
    lines.push(t('notSaved.ownName', { name: own_name || t('status.none') }));
  if (weak_side !== undefined)
    lines.push(t(`log.weaker.${weak_side ?? 'none'}`));
  if (note !== undefined)
    lines.push(note ? t('notSaved.note', { note }) : t('notSaved.noNote'));
  return lines;
}

/** The note that the last of these edits gives the pose, if any gives it one. */
export function noteAfter(unsaved: Edit[], poseId: string): string | undefined {
  return unsaved
    .filter((edit): edit is ProgressEdit => edit.kind === 'progress')
    .map(({ change }) => change)
    .findLast(({ pose_id, note }) => pose_id === poseId && note !== undefined)
    ?.note;
}
