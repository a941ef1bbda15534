import { parseArgs } from 'node:util';
import { startTestServer } from '../support/test-server';
import { simulate } from './simulate';

/** Each has a farm of its own, so they cannot affect each other. */
const RUNS_AT_ONCE = 4;

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '20' },
    from: { type: 'string', default: '1' },
    seed: { type: 'string' },
  },
});
if (!Object.values(values).every((value) => /^[1-9]\d{0,6}$/.test(value))) {
  console.error('Usage: npm run simulate -- [--seeds COUNT] [--from FIRST] | --seed N');
  process.exit(1);
}
const seeds = values.seed
  ? [Number(values.seed)]
  : Array.from({ length: Number(values.seeds) }, (_, index) => Number(values.from) + index);

const server = await startTestServer();
const totals = new Map();
const count = (what, more) => totals.set(what, (totals.get(what) ?? 0) + more);
const failed = [];

async function runEach(queue) {
  for (const seed of queue) {
    const { trace, witness, rows, failure } = await simulate(server, seed);
    if (values.seed) console.log(trace.map((line) => line.join(': ')).join('\n'));
    for (const [event] of trace) count(event, 1);
    count('versions saved', witness.saved.size);
    count('versions given up, or lost with their only phone', witness.forfeited.size);
    const conflicts = rows?.revisions.filter(({ outcome }) => outcome === 'conflict') ?? [];
    count('versions kept as a conflict', conflicts.length);
    if (!failure) continue;
    failed.push(seed);
    console.error(`Seed ${seed} failed:`, values.seed ? failure : failure.message.split('\n')[0]);
  }
}

const queue = seeds.values();
await Promise.all(Array.from({ length: RUNS_AT_ONCE }, () => runEach(queue))).finally(server.close);

for (const what of [...totals.keys()].sort(Intl.Collator().compare)) {
  console.log(String(totals.get(what)).padStart(8), what);
}
console.log(`${seeds.length - failed.length} of ${seeds.length} seeds passed.`);
if (failed.length > 0) {
  console.log(`Replay one, with its trace: npm run simulate -- --seed ${failed[0]}`);
  process.exitCode = 1;
}
