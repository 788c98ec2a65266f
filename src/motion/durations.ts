/** Reanimated skips them all under the system's Reduce Motion. */
export const MOTION_MS = { toast: 180, burst: 260 } as const;
