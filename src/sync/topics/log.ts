import * as z from 'zod';
import type { Api } from '@/api/client';
import { i18n } from '@/i18n';
import { formatDay } from '@/i18n/format';
import {
  ENTRY_FIELDS,
  logEntrySchema,
  type EntryContent,
  type LogDigests,
  type LogEntry,
} from '@/rules/schemas/log';
import {
  entriesWhere,
  findEntry,
  replaceEntries,
  type Log,
} from '@/rules/training/log';
import { isUnsentPhoto } from '@/rules/unsentPhotos';
import { format } from '@/storage/format';
import { cachedRow } from '../cachedRow';
import { laterStamp, without, withRow } from '../rows';
import type {
  ActionTools,
  Description,
  Edit,
  SendTools,
  Topic,
  Undoable,
} from '../topic';
import { passOverGone } from '../verdicts';

// Each edit carries the whole entry, with the edit's stamp, so that a refused one can be read.
const logEdit = z.object({
  kind: z.enum(['addEntry', 'changeEntry', 'deleteEntry']),
  entry: logEntrySchema,
  /** What it sends, besides its stamp. */
  fields: z.array(logEntrySchema.keyof()),
});

type LogEdit = z.output<typeof logEdit>;

// The photo is an edit of its own, so that a slow or refused one costs nothing else.
const WRITTEN_FIELDS = ENTRY_FIELDS.filter((field) => field !== 'photo_key');

interface LogActions {
  /** They keep this order within their day. */
  add: (entries: (EntryContent & { id: string })[]) => void;
  /** Sends only what differs from `opened`, so another phone's changes to the rest stay. */
  change: (opened: LogEntry, content: EntryContent) => void;
  remove: (entry: LogEntry) => Undoable;
  /** Puts a deleted entry back in its place. Its old id is gone for good. */
  restore: (entry: LogEntry, newId: string) => void;
}

export const log: Topic<Log, LogEdit, LogActions> = {
  empty: {},
  isLarge: true,
  format: format(z.record(z.string(), cachedRow<Log[string]>()), [addDigests]),
  fetch,
  edits: {
    formats: {
      addEntry: format(logEdit),
      changeEntry: format(logEdit),
      deleteEntry: format(logEdit),
    },
    show,
    send,
    subjectOf: ({ entry }) => entry.id,
    describe,
    deletion: 'deleteEntry',
    supersede: (newer, older) => (rewrites(newer, older) ? newer : undefined),
    buildsOn: (later, earlier) =>
      later.entry.id === earlier.entry.id &&
      later.kind === 'changeEntry' &&
      earlier.kind === 'addEntry',
    laneOf: (edit) => (unsentPhotoOf(edit) ? 'photos' : 'edits'),
  },
  actions,
};

/** Version 2 has each month's digest. With none, the next fetch brings the month. */
function addDigests(months: Record<string, object[]>): object {
  return Object.fromEntries(
    Object.entries(months).map(([month, entries]) => [
      month,
      { entries, digest: null },
    ])
  );
}

/** Downloads only the months that differ from the server's. */
async function fetch(api: Api, known: Log): Promise<Log> {
  const { digests } = await api.getList<LogDigests>('/log/digests');
  const current = Object.fromEntries(
    Object.entries(known).filter(
      ([month, { digest }]) => digest === digests[month]
    )
  );
  const missing = Object.keys(digests)
    .filter((month) => !current[month])
    .sort();
  const [from, to] = [missing[0], missing.at(-1)];
  if (!from || !to) return current;

  const { months } = await api.logMonths({ from, to });
  // Asks again, since an entry may have moved to another month meanwhile.
  return fetch(api, { ...months, ...current });
}

function actions({
  add,
  addUndoable,
  shown,
  clock,
}: ActionTools<Log, LogEdit>): LogActions {
  function restamped(entry: LogEntry): LogEntry {
    const current = findEntry(shown(), entry.id) ?? entry;
    return { ...entry, updated_at: clock.stampAfter(current.updated_at) };
  }

  return {
    add(entries) {
      let stamp: string | undefined;
      const stamped = entries.map((entry) => {
        stamp = clock.stampAfter(stamp);
        return { ...entry, created_at: stamp, updated_at: stamp };
      });
      add(...stamped.flatMap(adding));
    },
    change(opened, content) {
      const entry = restamped({ ...opened, ...content });
      const fields = WRITTEN_FIELDS.filter(
        (field) => entry[field] !== opened[field]
      );
      if (fields.length > 0) add({ kind: 'changeEntry', entry, fields });
      if (entry.photo_key !== opened.photo_key) add(changingPhoto(entry));
    },
    remove: (entry) =>
      addUndoable({ kind: 'deleteEntry', entry: restamped(entry), fields: [] }),
    restore: (entry, id) => add(...adding(restamped({ ...entry, id }))),
  };
}

function adding(entry: LogEntry): LogEdit[] {
  const written: LogEdit = {
    kind: 'addEntry',
    entry: { ...entry, photo_key: null },
    fields: [...WRITTEN_FIELDS, 'created_at'],
  };
  return entry.photo_key ? [written, changingPhoto(entry)] : [written];
}

function changingPhoto(entry: LogEntry): LogEdit {
  return { kind: 'changeEntry', entry, fields: ['photo_key'] };
}

function show(cached: Log, waiting: LogEdit[]): Log {
  if (waiting.length === 0) return cached;
  const ids = new Set(waiting.map(({ entry }) => entry.id));
  const touched = entriesWhere(cached, ({ id }) => ids.has(id));
  return replaceEntries(cached, touched, waiting.reduce(withEdit, touched));
}

function withEdit(entries: LogEntry[], edit: LogEdit): LogEntry[] {
  const { kind, entry } = edit;
  if (kind === 'deleteEntry') return without(entries, entry.id);
  const before = entries.find(({ id }) => id === entry.id);
  if (!before) return kind === 'addEntry' ? [...entries, entry] : entries;
  const updated_at = laterStamp(before.updated_at, entry.updated_at);
  return withRow(entries, { ...before, ...sentBy(edit), updated_at });
}

async function send(
  edit: LogEdit,
  { api, keep, upload }: SendTools<Log>
): Promise<LogEdit | void> {
  const { kind, entry } = edit;
  const { id, updated_at } = entry;
  const photo = unsentPhotoOf(edit);
  if (photo)
    return { ...edit, entry: { ...entry, photo_key: await upload(photo) } };

  const withAnswer = (cached: Log, saved: LogEntry | void): Log =>
    replaceEntries(
      cached,
      entriesWhere(cached, (old) => old.id === id),
      saved ? [saved] : []
    );

  if (kind === 'deleteEntry') {
    const deleting = api.remove(`/log/${id}?updated_at=${updated_at}`);
    return keep(deleting.catch(passOverGone), (cached) => withAnswer(cached));
  }
  const saving = api.put<LogEntry>(`/log/${id}`, {
    ...sentBy(edit),
    updated_at,
  });
  // A new entry is gone only if its first reply was lost, and another phone has deleted it since.
  return keep(
    kind === 'addEntry' ? saving.catch(passOverGone) : saving,
    withAnswer
  );
}

function describe({ kind, entry, fields }: LogEdit): Description {
  const { t } = i18n;
  const day = formatDay(entry.day, i18n.language);
  const lines: string[] = [t(`log.notSaved.${kind}`, { day })];
  if (fields.includes('note') && entry.note)
    lines.push(t('notSaved.note', { note: entry.note }));
  if (fields.includes('photo_key')) lines.push(t('log.photo.title'));
  return entry.pose_id
    ? { poseId: entry.pose_id, lines }
    : { title: entry.label ?? '', lines };
}

function rewrites(newer: LogEdit, older: LogEdit): boolean {
  if (older.kind !== 'changeEntry' || older.entry.id !== newer.entry.id)
    return false;
  return (
    newer.kind === 'deleteEntry' ||
    older.fields.every((field) => newer.fields.includes(field))
  );
}

function sentBy({ entry, fields }: LogEdit): Partial<LogEntry> {
  return Object.fromEntries(fields.map((field) => [field, entry[field]]));
}

function unsentPhotoOf({ entry, fields }: LogEdit): string | undefined {
  const key = fields.includes('photo_key') && entry.photo_key;
  return key && isUnsentPhoto(key) ? key : undefined;
}

/** The entry as the last of these edits left it. */
export function entryAfter(unsaved: Edit[]): LogEntry | undefined {
  return logEdit.safeParse(unsaved.at(-1)).data?.entry;
}
