import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';
import { createOrganisation } from './organisation';
import { startXero, type XeroStandIn } from './start-xero';

/** Keeps its books in a file, so that a restart disconnects no farm and loses no invoice. */
export async function startLastingXero(file: string): Promise<XeroStandIn> {
  const xero = await startXero();
  if (existsSync(file)) Object.assign(xero.world, deserialize(readFileSync(file)));
  // Books that an earlier version saved lack whatever an organisation has gained since.
  for (const books of xero.world.organisations) {
    Object.assign(books, { ...createOrganisation(books.name, books.currencies), ...books });
  }
  process.once('exit', () => {
    const { organisations, connections, refreshTokens } = xero.world;
    writeFileSync(file, serialize({ organisations, connections, refreshTokens }));
  });
  return xero;
}
