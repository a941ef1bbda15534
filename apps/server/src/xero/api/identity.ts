import { type } from 'arktype';
import { decodeJwt } from 'jose';
import type { XeroApp } from '../../services/xero';
import { bodyOf, callXero, unexpected, type XeroReply } from './http';

export const XERO_ADDRESSES: XeroApp['addresses'] = {
  login: 'https://login.xero.com',
  identity: 'https://identity.xero.com',
  api: 'https://api.xero.com',
};

const SCOPES = [
  'openid',
  'profile',
  'offline_access',
  'accounting.invoices',
  // Xero does not say whether an invoice that names a new contact needs this.
  'accounting.contacts',
  'accounting.settings.read',
  'accounting.attachments',
];

export interface TokenSet {
  accessToken: string;
  refreshToken: string;
  lastsMs: number;
}

const tokenSchema = type({ access_token: 'string', refresh_token: 'string', expires_in: 'number' });
const deadGrantSchema = type({ error: "'invalid_grant'" });
const claimsSchema = type({ xero_userid: 'string', 'authentication_event_id?': 'string' });

/** Without PKCE, which Xero's reference promises only to apps that have no secret. */
export function consentUrl(app: XeroApp, state: string, redirectUri: string): string {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: app.clientId,
    redirect_uri: redirectUri,
    scope: SCOPES.join(' '),
    state,
  });
  return `${app.addresses.login}/identity/connect/authorize?${query.toString()}`;
}

function postForm(app: XeroApp, path: string, form: Record<string, string>): Promise<XeroReply> {
  return callXero(`${app.addresses.identity}/connect/${path}`, {
    method: 'POST',
    headers: { authorization: `Basic ${btoa(`${app.clientId}:${app.clientSecret}`)}` },
    body: new URLSearchParams(form),
  });
}

/** Gives undefined when the code or refresh token is dead. */
async function requestTokens(
  app: XeroApp,
  grant: Record<string, string>,
): Promise<TokenSet | undefined> {
  const reply = await postForm(app, 'token', grant);
  if (deadGrantSchema.allows(reply.body)) return undefined;
  const tokens = bodyOf(reply, tokenSchema);
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    lastsMs: tokens.expires_in * 1000,
  };
}

export function exchangeCode(
  app: XeroApp,
  code: string,
  redirectUri: string,
): Promise<TokenSet | undefined> {
  return requestTokens(app, { grant_type: 'authorization_code', code, redirect_uri: redirectUri });
}

export function refreshTokens(app: XeroApp, refreshToken: string): Promise<TokenSet | undefined> {
  return requestTokens(app, { grant_type: 'refresh_token', refresh_token: refreshToken });
}

/** Ends every connection that this Xero user has given the app. */
export async function revokeTokens(app: XeroApp, refreshToken: string): Promise<void> {
  const reply = await postForm(app, 'revocation', { token: refreshToken });
  if (reply.status !== 200 && !deadGrantSchema.allows(reply.body)) throw unexpected(reply);
}

/** The token came straight from Xero over TLS, so its signature needs no check. */
export function claimsOf(accessToken: string): typeof claimsSchema.infer {
  return claimsSchema.assert(decodeJwt(accessToken));
}
