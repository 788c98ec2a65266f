/** An edit of a class's addresses. */
export interface ListEdit {
  /** The list that it started from. */
  base: readonly string[];
  edited: readonly string[];
}

/** The addresses that the edit adds or removes. */
export function changedAddresses({ base, edited }: ListEdit): string[] {
  return [...base, ...edited].filter(
    (email) => base.includes(email) !== edited.includes(email)
  );
}

/** Makes the edit's changes in today's list, so that another phone's stay. */
export function mergeAddresses(
  current: readonly string[],
  edit: ListEdit,
  changed: readonly string[] = changedAddresses(edit)
): string[] {
  const stays = (email: string): boolean =>
    changed.includes(email)
      ? edit.edited.includes(email)
      : current.includes(email);
  return [...new Set([...edit.edited, ...current])].filter(stays);
}
