import type { Format } from '@/storage/format';
import type { Description, Edit, EditRules, LaneName } from './topic';
import { TOPIC_NAMES, topicNamed, type TopicName } from './topics';

interface Kind {
  topic: TopicName;
  rules: EditRules<unknown, Edit>;
  format: Format<Edit>;
}

const KINDS = new Map<string, Kind>();
for (const topic of TOPIC_NAMES) {
  const rules = topicNamed(topic).edits;
  if (!rules) continue;
  for (const [kind, format] of Object.entries(rules.formats))
    KINDS.set(kind, { topic, rules, format });
}

/** Which topic an edit belongs to, and that topic's rules for it. */
export function kindOf(edit: Edit): Kind {
  const kind = KINDS.get(edit.kind);
  if (!kind) throw new Error('No topic has this kind of edit');
  return kind;
}

/** Each kind of edit has a version of its own. */
export const EDIT_FORMAT: Format<Edit> = {
  versionOf: (edit) => kindOf(edit).format.versionOf(edit),
  open: (stored, version) =>
    kindOf(stored as Edit).format.open(stored, version),
};

export function laneOf(edit: Edit): LaneName {
  return kindOf(edit).rules.laneOf?.(edit) ?? 'edits';
}

export function subjectOf(edit: Edit): string {
  return kindOf(edit).rules.subjectOf(edit);
}

export function isDeletion(edit: Edit): boolean {
  return kindOf(edit).rules.deletion === edit.kind;
}

export function describeEdit(edit: Edit): Description {
  return kindOf(edit).rules.describe(edit);
}

export function supersede(newer: Edit, older: Edit): Edit | undefined {
  return sharedRules(newer, older)?.supersede?.(newer, older);
}

export function buildsOn(later: Edit, earlier: Edit): boolean {
  return sharedRules(later, earlier)?.buildsOn?.(later, earlier) ?? false;
}

function sharedRules(a: Edit, b: Edit): Kind['rules'] | undefined {
  const { rules } = kindOf(a);
  return rules === kindOf(b).rules ? rules : undefined;
}
