import { expect } from 'vitest';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { inProcessFetch } from '../support/in-process-fetch';
import { openPhone } from './phone';

const unharmed = (part) => part;

/**
 * Runs the operation from the same start again and again, failing its first step, then its second,
 * and so on to its last. `check` gets each phone, and the error if the operation gave one.
 */
export async function sweep(scene, { operation, fault }, check) {
  let stepsToFault = 0;
  const { sqlite = unharmed, fetch = unharmed } = fault(() => --stepsToFault === 0);
  const client = scene.account.clientWith(fetch(inProcessFetch(scene.server)));
  let [step, errors] = [1, 0];
  for (let struck = true; struck; step++) {
    const disk = openNodeSqlite(scene.image);
    const phone = await openPhone(sqlite(disk), client, scene.facts);
    stepsToFault = step;
    const error = await phone.attempt(operation).then(() => undefined, unharmed);
    struck = stepsToFault <= 0;
    stepsToFault = 0;
    if (error) errors++;
    await check(phone, error).catch((failure) => {
      throw Object.assign(failure, { message: `With step ${step} failed: ${failure.message}` });
    });
    await disk.close();
  }
  expect(step).toBeGreaterThan(5);
  expect(errors).toBeGreaterThan(0);
}
