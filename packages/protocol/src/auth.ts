import { checked } from '@stockbook/domain/values/checked';
import { type } from 'arktype';
import { subscriptionSchema } from './billing';
import { LIMITS } from './limits';
import { route } from './route';

// Nothing that could name a second recipient or start a mail header gets through.
const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

/** Phone keyboards add a capital letter and a closing space. */
export const emailField = type('string')
  .pipe((typed) => typed.trim().toLowerCase())
  .to(type(EMAIL).atMostLength(LIMITS.emailLength))
  .message('Enter your email address, like name@example.com.');

export const codeField = type('string')
  .pipe((typed) => typed.replace(/[\s-]/g, ''))
  .to(type(/^\d+$/).exactlyLength(LIMITS.codeDigits))
  .message(`Enter the ${LIMITS.codeDigits} digits from the email.`);

const tooLong = `Keep the password to ${LIMITS.mostPasswordLength} characters.`;

export const passwordField = type.string
  .atLeastLength(1, 'Enter your password.')
  .atMostLength(LIMITS.mostPasswordLength, tooLong);

export const newPasswordField = type.string
  .atLeastLength(
    LIMITS.leastPasswordLength,
    `Use ${LIMITS.leastPasswordLength} or more characters. A few words work well.`,
  )
  .atMostLength(LIMITS.mostPasswordLength, tooLong);

const credentialsSchema = type({
  email: emailField,
  'code?': codeField,
  'password?': passwordField,
  /** With a code that was sent for the purpose `password`. */
  'newPassword?': newPasswordField,
});

/** An email with the code that was sent to it, or with its password. */
export type Credentials = typeof credentialsSchema.infer;

/** What a sign-in form sends at each of its steps. */
export function credentialsOf(
  step: 'code' | 'password' | 'reset',
  { email, code, password, newPassword }: Required<Credentials>,
): Credentials {
  const proofs = { code: { code }, password: { password }, reset: { code, newPassword } };
  return checked(credentialsSchema, { email, ...proofs[step] });
}

const profileSchema = type({
  email: 'string',
  hasPassword: 'boolean',
  subscription: subscriptionSchema,
});

export type Profile = typeof profileSchema.infer;

const tokensSchema = type({ accessToken: 'string', refreshToken: 'string' });

export type Tokens = typeof tokensSchema.infer;

export const sendCode = route({
  method: 'POST',
  path: '/auth/code',
  summary: 'Email a code, whether or not the address has an account',
  access: 'public',
  body: type({ email: emailField, 'purpose?': "'signIn' | 'password'" }),
});

export const signIn = route({
  method: 'POST',
  path: '/auth/sign-in',
  summary: 'Sign a phone in. A code also makes the account, the first time',
  access: 'public',
  body: credentialsSchema,
  reply: type({ profile: profileSchema, tokens: tokensSchema }),
});

export const signInToWebsite = route({
  method: 'POST',
  path: '/auth/website-sign-in',
  summary: 'Sign a browser in, with a cookie that scripts cannot read',
  access: 'public',
  body: credentialsSchema,
  reply: profileSchema,
});

export const signInFromWebsite = route({
  method: 'POST',
  path: '/auth/from-website',
  summary: "Sign the app in with the website's cookie. Signing out of the website ends both",
  access: 'public',
  reply: signIn.reply,
});

export const refreshTokens = route({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  access: 'public',
  body: type({ refreshToken: 'string <= 1000' }),
  reply: tokensSchema,
});

export const signOut = route({
  method: 'POST',
  path: '/auth/sign-out',
  summary: "End this session, or all of the account's",
  access: 'user',
  body: type({ everywhere: 'boolean' }),
});

const confirmationSchema = type({ purpose: "'password' | 'deletion'" });

export type Confirmation = (typeof confirmationSchema.infer)['purpose'];

export const sendConfirmationCode = route({
  method: 'POST',
  path: '/auth/confirmation-code',
  summary: 'Email the account a code for setting its password, or for deleting it',
  access: 'user',
  body: confirmationSchema,
});

export const setPassword = route({
  method: 'POST',
  path: '/auth/password',
  summary:
    "Set or reset the password with an emailed code. A reset ends the account's other sessions",
  access: 'user',
  body: type({ code: codeField, password: newPasswordField }),
  reply: profileSchema,
});

export const getProfile = route({
  method: 'GET',
  path: '/account',
  summary: 'Who is signed in, and their subscription',
  access: 'user',
  reply: profileSchema,
});

export const deleteAccount = route({
  method: 'POST',
  path: '/account/delete',
  summary: 'Delete the account and all its data, with an emailed code',
  access: 'user',
  body: type({ code: codeField }),
  timeoutMs: 300_000,
});
