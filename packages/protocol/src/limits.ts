/** The limits that docs/limits.md states. Each is well above real use. */
export const LIMITS = {
  /** A request's body after decompression, unless its route allows more. */
  bodyBytes: 64 * 1024,
  /** Levels of arrays and objects in a JSON body. */
  nesting: 16,
  /** An account's reports and pages, and its files, that are waiting, being made or being sent. */
  readsAtOnce: 10,
  filesAtOnce: 5,
  emailLength: 254,
  leastPasswordLength: 10,
  mostPasswordLength: 200,
  codeDigits: 6,
  codeMinutes: 10,
  /** Guesses at one code, after which it is spent. */
  codeAttempts: 5,
  accessTokenMinutes: 15,
  /** A phone stays signed in through a quiet season. */
  idlePhoneDays: 365,
  websiteSessionDays: 30,
} as const;

/** How often each thing may be done, counted across all server processes. */
export const RATES = {
  codesPerEmail: { most: 6, minutes: 15 },
  /** A saleyard's Wi-Fi or a mobile carrier puts many people behind one address. */
  codesPerAddress: { most: 100, minutes: 15 },
  /** This one also counts codes that could not be sent. */
  codeRequestsPerAddress: { most: 120, minutes: 1 },
  signInsPerAddress: { most: 300, minutes: 15 },
  /** Without this, asking for new codes would give thousands of guesses a day. */
  wrongCodesPerEmail: { most: 20, minutes: 12 * 60 },
  wrongPasswordsPerEmail: { most: 10, minutes: 15 },
  billingCallsPerUser: { most: 60, minutes: 5 },
};

export type Rates = typeof RATES;
