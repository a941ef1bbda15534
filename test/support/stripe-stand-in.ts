import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** The few calls of Stripe's API that the server makes, on loopback, in the shapes of its SDK. */
export async function startStripeStandIn() {
  const state = { down: false, customers: new Map(), sessions: [], subscriptions: [] };
  let serial = 0;
  const list = (data) => ({ object: 'list', has_more: false, data });

  function answer(call, id, fields) {
    switch (call) {
      case 'GET /v1/prices/:id':
        return {
          currency: 'nzd',
          unit_amount: 1500,
          ...state.price,
          recurring: { interval: 'month', interval_count: 1 },
          product: fields['expand[0]'] === 'product' ? { name: 'Stock Book Plus' } : 'prod_1',
        };
      case 'POST /v1/customers':
        state.customers.set(`cus_${++serial}`, fields);
        return { id: `cus_${serial}` };
      case 'GET /v1/customers':
        return list(
          [...state.customers]
            .filter(([, { email }]) => email === fields.email)
            .map(([id, made]) => ({
              id,
              metadata: { stockbookUserId: made['metadata[stockbookUserId]'] },
            }))
            .reverse(),
        );
      case 'DELETE /v1/customers/:id':
        return state.customers.delete(id) && { id, deleted: true };
      case 'POST /v1/checkout/sessions':
        state.sessions.push({ ...fields, id: `cs_${++serial}`, status: 'open' });
        return { url: `https://checkout.example.com/cs_${serial}` };
      case 'GET /v1/checkout/sessions':
        return list(
          state.sessions.filter(
            ({ customer, status }) => customer === fields.customer && status === fields.status,
          ),
        );
      case 'POST /v1/checkout/sessions/:id/expire':
        return Object.assign(
          state.sessions.find((session) => session.id === id),
          { status: 'expired' },
        );
      case 'POST /v1/billing_portal/sessions':
        return { url: `https://billing.example.com/${fields.customer}` };
      case 'GET /v1/subscriptions':
        return list(
          state.subscriptions.filter(
            ({ customer, status }) =>
              customer === fields.customer && (fields.status === 'all' || status !== 'canceled'),
          ),
        );
    }
  }

  const server = createServer(async (request, response) => {
    const [path, query] = request.url.split('?');
    const [id] = path.match(/\b(cus|cs|price)_\w+/) ?? [];
    const fields = Object.fromEntries(new URLSearchParams(query ?? (await text(request))));
    const body = !state.down && answer(`${request.method} ${path.replace(id, ':id')}`, id, fields);
    const error = state.down
      ? { type: 'api_error' }
      : { type: 'invalid_request_error', code: 'resource_missing' };
    response.writeHead(body ? 200 : state.down ? 500 : 404, { 'stripe-should-retry': 'false' });
    response.end(JSON.stringify(body || { error }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = { host: '127.0.0.1', port: server.address().port, protocol: 'http' };
  return { state, address, close: () => server.close().closeAllConnections() };
}
