/** Limits that only the server applies. Those that forms share are in src/rules. */
export const SERVER_LIMITS = {
  bodyBytes: 1024 * 1024,
  bodyDepth: 10,
  requestSeconds: 120,
  coverPixels: 16_000_000,
  photosWaiting: 40,
  photoWaitSeconds: 30,
  pictureBytesPerAccount: 500 * 1024 * 1024,
  unusedCovers: 200,
  unusedCoverDays: 30,
  flowsPerAccount: 2000,
  itemsPerAccount: 20_000,
  sharesPerDay: 1000,
  sharesToOneAddressPerDay: 30,
  inboxItemsPerSender: 5000,
  inboxItems: 20_000,
  inboxRepliesPerWriter: 100,
  inboxReplies: 500,
  recentRecipients: 20,
  endedShareDays: 30,
  unseenShareMinutes: 10,
  mailsToOneAddressPerDay: 3,
  invitationsPerDay: 200,
  daysBetweenInvitations: 7,
  sessionDays: 180,
  sessionsPerAccount: 50,
  pushHoldSeconds: 25,
  pushDays: 30,
} as const;

/** A client may be a whole class on one studio's Wi-Fi. */
export const RATES = {
  linksPerAddress: { times: 5, minutes: 15 },
  linksPerClient: { times: 200, minutes: 15 },
  signInsPerClient: { times: 400, minutes: 15 },
  /** Longer than any identity token lives, so none can be replayed. */
  signInsPerNonce: { times: 1, minutes: 48 * 60 },
  uploadsPerUser: { times: 60, minutes: 15 },
  newEntriesPerUser: { times: 25_000, minutes: 24 * 60 },
  exportsPerUser: { times: 30, minutes: 15 },
  /** Each may use up some of Google's quota. */
  receiptsPerUser: { times: 60, minutes: 15 },
  newFlowsPerUser: { times: 600, minutes: 15 },
  newClassesPerUser: { times: 600, minutes: 15 },
} as const;

/** How long the server waits for others. */
export const TIME_LIMITS = {
  /** To get a database connection. */
  connectionMs: 5000,
  /** PostgreSQL ends a statement that runs, or waits for a lock, this long. */
  statementMs: 8000,
  /** Either end drops a database connection on which the other has gone silent. */
  silenceMs: 9000,
  /** To hand a mail over, its turn in the pool included. */
  mailMs: 12_000,
  /** All of a request's waits together. The app itself waits 20 seconds. */
  answerMs: 14_000,
  /** A phone that neither sends nor reads is cut off. It outlasts a wait for pushes. */
  stalledPhoneMs: 45_000,
};

export type TimeLimits = typeof TIME_LIMITS;
