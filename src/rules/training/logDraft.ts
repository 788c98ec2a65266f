import * as z from 'zod';
import type { FlowItem } from '../schemas/flowItem';
import {
  checkedEntrySchema,
  entryContentSchema,
  logEntrySchema,
} from '../schemas/log';
import { STATUSES } from '../schemas/progress';

/** The id of the draft of "Log a class". An entry's draft goes by the entry's id. */
export const NEW_CLASS = 'new';

export const draftEntrySchema = entryContentSchema.omit({ day: true }).extend({
  id: z.string(),
  /** Absent while the pose's status is to stay as it is. */
  status: z.enum(STATUSES).optional(),
});

export const logDraftSchema = z.object({
  day: z.string(),
  entries: z.array(draftEntrySchema),
  /** The entry that is being edited, as it was. Only what differs from it is sent. */
  opened: logEntrySchema.optional(),
});

export type DraftEntry = z.output<typeof draftEntrySchema>;
export type LogDraft = z.output<typeof logDraftSchema>;

/** What an entry is about: a pose, or a typed line. */
export type Subject = Partial<Pick<DraftEntry, 'pose_id' | 'label' | 'side'>>;

interface EntryProblems {
  label?: 'lineRequired' | 'lineTooLong';
  note?: 'entry_note_too_long';
}

const BLANK_ENTRY = {
  pose_id: null,
  label: null,
  side: null,
  note: '',
  photo_key: null,
};

/** Adds an entry for each subject that has none yet. */
export function withSubjects(
  entries: readonly DraftEntry[],
  subjects: readonly Subject[],
  newId: () => string
): DraftEntry[] {
  const nameOf = ({ pose_id, label }: Subject): string =>
    pose_id ?? label ?? '';
  const known = new Set(entries.map(nameOf));
  const added = subjects
    .filter((subject) => !known.has(nameOf(subject)))
    .map((subject) => ({ ...BLANK_ENTRY, ...subject, id: newId() }));
  return [...entries, ...added];
}

export function withChange(
  entries: readonly DraftEntry[],
  id: string,
  fields: Partial<DraftEntry>
): DraftEntry[] {
  return entries.map((entry) =>
    entry.id === id ? { ...entry, ...fields } : entry
  );
}

/** Each pose of the steps once. It has a side only if all its steps have that side. */
export function posesOfSteps(steps: readonly FlowItem[]): Subject[] {
  const sides = new Map<string, FlowItem['side']>();
  for (const { pose_id, side } of steps) {
    if (!pose_id) continue;
    const differs = sides.has(pose_id) && sides.get(pose_id) !== side;
    sides.set(pose_id, differs ? null : side);
  }
  return [...sides].map(([pose_id, side]) => ({ pose_id, side }));
}

/** A typed line that was never filled in. Saving leaves it out. */
export function isBlankLine({
  pose_id,
  label,
  note,
  photo_key,
}: DraftEntry): boolean {
  return !pose_id && !label?.trim() && !note.trim() && !photo_key;
}

export function problemsOf({
  pose_id,
  label,
  note,
}: DraftEntry): EntryProblems {
  const { shape } = checkedEntrySchema;
  const line = shape.label.safeParse(label);
  const problems: EntryProblems = {};
  if (!pose_id && !line.data)
    problems.label = line.success ? 'lineRequired' : 'lineTooLong';
  if (!shape.note.safeParse(note).success)
    problems.note = 'entry_note_too_long';
  return problems;
}
