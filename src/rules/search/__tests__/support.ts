/** The matches that are not near misses. */
export const byName = (matches) => matches.filter(({ close }) => !close);

export const atLevel = (level) => ({
  isWanted: ({ difficulty }) => difficulty === level,
});
