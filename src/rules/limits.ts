/** Limits that the forms, the API and the database all apply. Text is in characters. */
export const LIMITS = {
  displayName: 40,
  email: 254,
  note: 2000,
  flowTitle: 80,
  flowDescription: 1000,
  cue: 200,
  musicLink: 2000,
  flowItems: 200,
  freeFlows: 1,
  recipientsPerFlow: 50,
  coverBytes: 5 * 1024 * 1024,
  signInCodeMinutes: 15,
} as const;
