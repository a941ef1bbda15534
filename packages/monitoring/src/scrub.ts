export interface ErrorDescription {
  kind: string;
  message: string;
  stack?: string;
  cause?: ErrorDescription;
}

/** As V8 and Hermes write a frame, or as Firefox and Safari do. */
const STACK_FRAME = /^ {4}at .*$|^[^\s@]*@\w+:\/\/.*:\d+:\d+$/gm;
const QUERY_IN_FRAME = /(:\/\/[^\s?#]*)[?#]\S*(:\d+:\d+)/g;
const MOST_CAUSES = 5;

/**
 * Errors quote their input: PostgreSQL a value, SMTP an address, JSON.parse the text. So a report
 * gets an error's kind, codes and place in the source, and never its message.
 */
export function describeError(error: unknown, causesLeft = MOST_CAUSES): ErrorDescription {
  if (!(error instanceof Error)) return { kind: typeof error, message: `A thrown ${typeof error}` };
  const { code, table, column, constraint, responseCode, statusCode } = error as Error &
    Record<string, string | number | undefined>;
  // A minified class has lost its own name, and many a subclass never sets `name`.
  const kind = /^\w+Error$/.test(error.name) ? error.name : error.constructor.name;
  return {
    kind,
    message: [kind, code, table, column, constraint, responseCode, statusCode]
      .filter(Boolean)
      .join(' '),
    stack: error.stack
      ?.replace(error.message, '')
      .match(STACK_FRAME)
      ?.join('\n')
      .replace(QUERY_IN_FRAME, '$1$2'),
    cause: error.cause && causesLeft > 0 ? describeError(error.cause, causesLeft - 1) : undefined,
  };
}

const WEB_ADDRESS = /^(https?:\/\/)(?:[^/?#]*@)?([^/?#]*)([^?#]*)/;
const FIXED_WORD = /^[a-z_-]*$/;
const BUILT_FILE = /^[\w.-]+\.(js|css|wasm|ttf|woff2?)$/;

/**
 * Leaves the host and the words that the code wrote. A query may hold search text or a token, and
 * a map tile's numbers say where the farm is.
 */
export function scrubAddress(address: string): string {
  const [, scheme, host = '', path = ''] = WEB_ADDRESS.exec(address) ?? [];
  if (!scheme) return 'about:blank';
  const segments = path
    .split('/')
    .map((segment) => (FIXED_WORD.test(segment) || BUILT_FILE.test(segment) ? segment : '*'));
  return scheme + host + segments.join('/');
}
