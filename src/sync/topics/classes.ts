import * as z from 'zod';
import { i18n } from '@/i18n';
import type { ClassList } from '@/rules/schemas/answers';
import { classSchema, type Class } from '@/rules/schemas/class';
import { changedAddresses, mergeAddresses } from '@/rules/sharing/classes';
import { format } from '@/storage/format';
import { cachedRow } from '../cachedRow';
import { laterStamp, without, withRow } from '../rows';
import type { Edit, EditRules, Topic, Undoable } from '../topic';
import { passOverGone } from '../verdicts';

const contentSchema = classSchema.pick({ name: true, emails: true });

const createEdit = z.object({
  kind: z.literal('createClass'),
  saved: classSchema,
});
const changeEdit = z.object({
  kind: z.literal('changeClass'),
  saved: classSchema,
  /** Only this is sent, so another phone's change to the other field stays. */
  change: contentSchema.partial(),
  /** The list that the change started from. An edit that 1.1.0 stored has none. */
  base_emails: z.array(z.string()).optional(),
});
const deleteEdit = z.object({
  kind: z.literal('deleteClass'),
  saved: classSchema,
});

type ClassContent = z.output<typeof contentSchema>;
type ClassEdit = z.output<
  typeof createEdit | typeof changeEdit | typeof deleteEdit
>;

interface ClassActions {
  create: (id: string, content: ClassContent) => void;
  change: (opened: Class, change: Partial<ClassContent>) => void;
  remove: (saved: Class) => Undoable;
}

/** A new class goes last, as the server lists them. */
function withClass(rows: Class[], row: Class): Class[] {
  const isListed = rows.some(({ id }) => id === row.id);
  return isListed ? withRow(rows, row) : [...rows, row];
}

function withEdit(rows: Class[], edit: ClassEdit): Class[] {
  const { saved } = edit;
  if (edit.kind === 'deleteClass') return without(rows, saved.id);
  const row = rows.find(({ id }) => id === saved.id);
  if (!row) return edit.kind === 'createClass' ? [...rows, saved] : rows;
  const updated_at = laterStamp(row.updated_at, saved.updated_at);
  if (edit.kind === 'createClass') return withRow(rows, { ...row, updated_at });
  const base = edit.base_emails ?? row.emails;
  const edited = edit.change.emails ?? base;
  const emails = mergeAddresses(row.emails, { base, edited });
  return withRow(rows, { ...row, ...edit.change, emails, updated_at });
}

/** A change lists only the addresses that it adds and removes. */
function linesOf(edit: ClassEdit): string[] {
  const edited = edit.saved.emails;
  if (edit.kind !== 'changeClass' || !edit.base_emails) return edited;
  return changedAddresses({ base: edit.base_emails, edited }).map(
    (email) => `${edited.includes(email) ? '+' : '−'} ${email}`
  );
}

const edits: EditRules<Class[], ClassEdit> = {
  formats: {
    createClass: format(createEdit),
    changeClass: format(changeEdit),
    deleteClass: format(deleteEdit),
  },
  show: (rows, waiting) => waiting.reduce(withEdit, rows),
  send(edit, { api, keep }) {
    const { id, name, emails, updated_at } = edit.saved;
    const url = `/classes/${id}`;
    if (edit.kind === 'deleteClass') {
      const deleting = api.remove(url).catch(passOverGone);
      return keep(deleting, (rows) => without(rows, id));
    }
    const fields =
      edit.kind === 'changeClass'
        ? { ...edit.change, base_emails: edit.base_emails }
        : { name, emails };
    return keep(api.put<Class>(url, { ...fields, updated_at }), withClass);
  },
  subjectOf: ({ saved }) => saved.id,
  describe: (edit) => ({
    title: i18n.t('classes.named', { name: edit.saved.name }),
    lines: linesOf(edit),
  }),
  deletion: 'deleteClass',
  buildsOn: (later, earlier) =>
    later.kind === 'changeClass' &&
    earlier.kind === 'createClass' &&
    later.saved.id === earlier.saved.id,
};

export const classes: Topic<Class[], ClassEdit, ClassActions> = {
  empty: [],
  format: format(z.array(cachedRow<Class>())),
  fetch: async (api) => (await api.getList<ClassList>('/classes')).classes,
  edits,
  actions: ({ add, addUndoable, shown, clock }) => ({
    create(id, { name, emails }) {
      const now = clock.stampAfter(undefined);
      const saved = { id, name, emails, created_at: now, updated_at: now };
      add({ kind: 'createClass', saved });
    },
    change(opened, change) {
      const current = shown().find(({ id }) => id === opened.id) ?? opened;
      const updated_at = clock.stampAfter(current.updated_at);
      const saved = { ...opened, ...change, updated_at };
      add({ kind: 'changeClass', saved, change, base_emails: opened.emails });
    },
    remove: (saved) => addUndoable({ kind: 'deleteClass', saved }),
  }),
};

/** The class as the last of these edits left it. */
export function classAfter(unsaved: Edit[]): Class | undefined {
  return createEdit.or(changeEdit).safeParse(unsaved.at(-1)).data?.saved;
}
