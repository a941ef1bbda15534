/** The limits that docs/limits.md states. Each is well above real use. */
export const LIMITS = {
  /** A request's body after decompression, unless its route allows more. */
  bodyBytes: 64 * 1024,
  /** Levels of arrays and objects in a JSON body. */
  nesting: 16,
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
