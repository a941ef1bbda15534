import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { serverForFile } from '../backup/support';
import { simulate } from './simulate';

const server = serverForFile();

// In 10 a fetch is cut at a conflict, in 343 tags are scanned during a restore, and 350 merges a count.
test.each([1, 2, 3, 10, 343, 350])(
  'three phones lose nothing, whatever befalls them: seed %i',
  async (seed) => {
    const { failure, witness } = await simulate(server, seed);
    if (failure) throw failure;
    expect(witness.saved.size).toBeGreaterThan(15);
  },
);

test('a seed replays exactly', async () => {
  const { trace, rows } = await simulate(server, 7);
  expect(trace.length).toBeGreaterThan(100);
  const [again] = await Promise.all([simulate(server, 7), simulate(server, 8)]);
  expect([again.trace, again.rows]).toEqual([trace, rows]);
});

test.each([
  [
    'forgets conflicts',
    'revisions',
    `IF NEW.outcome = 'conflict' THEN RETURN NULL; END IF`,
    /Lost|Replaced unseen|Untrue status/,
  ],
  [
    'gives every change one token',
    'farm_changes',
    'NEW.token := NEW.farm_id',
    /Not converged|Untrue status/,
  ],
  ['drops a field', 'transactions', 'NEW.reference := NULL', /Not converged|Altered/],
])('the checks catch a server that %s', async (_, table, fault, complaint) => {
  const run = (script) => sql.raw(script).execute(server.db);
  await run(`
    CREATE FUNCTION fault() RETURNS trigger LANGUAGE plpgsql AS $$BEGIN ${fault}; RETURN NEW; END$$;
    CREATE TRIGGER fault BEFORE INSERT ON ${table} FOR EACH ROW EXECUTE FUNCTION fault()`);
  onTestFinished(() => run('DROP FUNCTION fault CASCADE'));
  let failure;
  for (let seed = 1; seed <= 10 && !failure; seed++) ({ failure } = await simulate(server, seed));
  expect(failure?.message).toMatch(complaint);
});
