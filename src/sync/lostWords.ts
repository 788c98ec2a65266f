import type { EditList } from './editList';
import { describeEdit, subjectOf } from './edits';
import { isEqual } from './identity';
import type { Edit } from './topic';

/** What was written on steps that a flow has lost. It is listed under Not saved, and never sent. */
interface LostWords {
  keep: (words: Edit) => void;
  drop: (words: Edit) => void;
}

export function listLostWords(list: EditList, onListed: () => void): LostWords {
  // Rows that the user has dealt with stay here, since each try of an edit finds the same words.
  let listed = list.entries
    .getState()
    .filter(({ refusal }) => refusal === 'step_gone');

  return {
    keep(words) {
      if (listed.some(({ edit }) => readAlike(edit, words))) return;
      listed.push(list.addRefused(words, 'step_gone'));
      onListed();
    },
    drop(words) {
      const entry = listed.find(({ edit }) => readAlike(edit, words));
      if (!entry) return;
      listed = listed.filter((other) => other !== entry);
      void list.remove(entry.name);
    },
  };
}

function readAlike(a: Edit, b: Edit): boolean {
  return (
    subjectOf(a) === subjectOf(b) && isEqual(describeEdit(a), describeEdit(b))
  );
}
