/** This product as it is registered with Xero. */
export interface XeroApp {
  clientId: string;
  clientSecret: string;
  addresses: { login: string; identity: string; api: string };
}

export interface XeroService {
  app: XeroApp;
  /** pg-boss keeps a small pool of its own. */
  databaseUrl: string;
  /** How often each process looks for work that has come due. */
  pollSeconds?: number;
}
