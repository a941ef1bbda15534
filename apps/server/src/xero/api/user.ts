import { type } from 'arktype';
import { SIGN_IN_AGAIN, XeroConnectionLost } from './errors';
import { bodyOf, callXero, unexpected, type XeroReply } from './http';

/** One Xero user, whose tokens span all the organisations that they have connected. */
export interface XeroUser {
  apiAddress: string;
  /** A live access token, and never the one that Xero has just `refused`. */
  accessToken(refused?: string): Promise<string>;
}

export type UserRequest = Pick<RequestInit, 'method' | 'body'> & {
  headers?: Record<string, string>;
};

const connectionSchema = type({
  id: 'string',
  tenantId: 'string',
  tenantType: 'string',
  'tenantName?': 'string | null',
  'authEventId?': 'string | null',
});
const connectionsSchema = connectionSchema.array();

export type Connection = typeof connectionSchema.infer;

/** Xero's documents have the word both as the standard spells it and with an i missing. */
function lacksScope({ status, headers, body }: XeroReply): boolean {
  const said = `${headers.get('www-authenticate') ?? ''} ${JSON.stringify(body)}`;
  return (status === 401 || status === 403) && /insuffici?ent_scope/.test(said);
}

/** Access tokens last 30 minutes, so one 401 is routine and only a second is a lost connection. */
export async function callAs(
  user: XeroUser,
  path: string,
  request: UserRequest = {},
): Promise<XeroReply> {
  const callWith = (token: string): Promise<XeroReply> =>
    callXero(user.apiAddress + path, {
      ...request,
      headers: { ...request.headers, accept: 'application/json', authorization: `Bearer ${token}` },
    });
  const token = await user.accessToken();
  let reply = await callWith(token);
  if (reply.status === 401) reply = await callWith(await user.accessToken(token));
  if (lacksScope(reply)) throw new XeroConnectionLost('Xero needs you to allow access again.');
  if (reply.status === 401) throw new XeroConnectionLost(SIGN_IN_AGAIN);
  return reply;
}

export async function listOrganisations(user: XeroUser): Promise<Connection[]> {
  const connections = bodyOf(await callAs(user, '/connections'), connectionsSchema);
  return connections.filter(({ tenantType }) => tenantType === 'ORGANISATION');
}

/** Disconnects one organisation, and leaves the user's others as they are. */
export async function dropOrganisation(user: XeroUser, tenantId: string): Promise<void> {
  const connection = (await listOrganisations(user)).find((each) => each.tenantId === tenantId);
  if (!connection) return;
  const reply = await callAs(user, `/connections/${connection.id}`, { method: 'DELETE' });
  if (reply.status !== 204 && reply.status !== 404) throw unexpected(reply);
}
