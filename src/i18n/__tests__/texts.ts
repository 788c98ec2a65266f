import { readFileSync } from 'node:fs';

export const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

export function readJson(file: string) {
  return JSON.parse(
    readFileSync(new URL(`../../../${file}`, import.meta.url), 'utf8')
  );
}

function flatten(value: unknown, path: string[] = []): [string, string][] {
  if (typeof value === 'string') return [[path.join('.'), value]];
  return Object.entries(value ?? {}).flatMap(([key, inner]) =>
    flatten(inner, [...path, key])
  );
}

/** The app's strings in a language, by dotted key. */
export function stringsOf(language: string) {
  return new Map(flatten(readJson(`src/i18n/locales/${language}.json`)));
}

export function legalTextsOf(language: string) {
  return new Map(flatten(readJson(`server/src/pages/legal/${language}.json`)));
}
