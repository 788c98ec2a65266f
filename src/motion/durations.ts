/** In milliseconds. Reanimated skips them all under the system's Reduce Motion. */
export const DURATION = { quick: 120, settle: 180, burst: 260 } as const;
