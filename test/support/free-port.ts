import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

/** Above every port that `fetch` refuses, and below those that the system hands out. */
const FIRST_PORT = 11_000;
const PORTS = 21_000;

async function listenOn(port: number): Promise<Server> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/**
 * For a server that must know its own address before it listens. A port of the system's choosing
 * could go to another process meanwhile, so this process keeps that one, as its claim to a lower one.
 */
export async function freePort(): Promise<number> {
  const claim = (await listenOn(0)).unref();
  const port = FIRST_PORT + ((claim.address() as AddressInfo).port % PORTS);
  const probe = await listenOn(port).catch(() => undefined);
  if (!probe) return freePort();
  await once(probe.close(), 'close');
  return port;
}
