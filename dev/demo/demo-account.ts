import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { createClient } from '@stockbook/protocol/client';
import { storePassword } from '@stockbook/server/auth/passwords';
import { findCaller, startPhoneSession } from '@stockbook/server/auth/sessions';
import { findOrCreateUser, readProfile } from '@stockbook/server/auth/users';
import { findOrCreateCustomer } from '@stockbook/server/billing/subscriptions';
import type { DevServer } from '../dev-server';
import { openNodeDevice } from '../node-device/node-device';
import { buildDemoFarm } from './demo-farm';

export const DEMO_ACCOUNT = { email: 'demo@example.com', password: 'kowhai downs' };

/** A subscribed account whose farm reaches the server as any other does: by backup from a device. */
export async function ensureDemoAccount({
  parts,
  billing,
}: Pick<DevServer, 'parts' | 'billing'>): Promise<void> {
  const user = await findOrCreateUser(parts, DEMO_ACCOUNT.email);
  // The password is set last, so without one an earlier attempt was cut short.
  if ((await readProfile(parts, user.id)).hasPassword) return;
  await parts.db.deleteFrom('farms').where('owner_id', '=', user.id).execute();
  await billing.change(await findOrCreateCustomer(parts.db, billing, user.id), 'active');

  const { accessToken } = await startPhoneSession(parts, user.id);
  const tokens = { token: () => accessToken };
  const client = createClient({ serverUrl: parts.publicUrl, fetch, tokens });
  const device = await openNodeDevice();
  const { farmId } = await buildDemoFarm(device);
  const run = await backUpFarm(device, client, farmId);
  if (run.status !== 'ok')
    throw new Error(`The demo farm was not backed up: ${run.error?.message ?? ''}`);
  await device.store.close();

  await storePassword(parts, await findCaller(parts, 'access', accessToken), DEMO_ACCOUNT.password);
}
