import type { LoadReport } from './loadCatalog';

/** What `catalog:load` prints: three counts, each followed by its poses. */
export function describeLoad({
  added,
  corrections,
  taken,
}: LoadReport): string {
  const fieldsThatWere = (outcome: 'changed' | 'kept'): string[] =>
    corrections
      .filter((correction) => correction[outcome].length > 0)
      .map(
        (correction) =>
          `${correction.pose.slug}: ${correction[outcome].join(', ')}`
      );

  return [
    ...section(
      'Poses added',
      added.map(({ slug }) => slug)
    ),
    ...section('Poses changed', fieldsThatWere('changed')),
    ...section('Poses with staff edits kept', [
      ...fieldsThatWere('kept'),
      ...taken.map((slug) => `${slug}: all, since staff added this pose`),
    ]),
  ].join('\n');
}

function section(title: string, lines: string[]): string[] {
  return [`${title}: ${lines.length}`, ...lines.map((line) => `  ${line}`)];
}
